import { nextClockTimeMs } from '../../../utils/outlooks/stormDay';
import type { ReportKind, StormReport } from '../../../utils/outlooks/stormReport';

const KIND_BY_COLUMN: Partial<Record<string, ReportKind>> = {
  F_Scale: 'tornado',
  Speed: 'wind',
  Size: 'hail',
};

const HEADER = /^Time,(F_Scale|Speed|Size),/;

/**
 * Commas are never quoted, not even in a location, so a CSV parser would shift the columns. A row
 * is anchored on its first state code that is followed by two numbers.
 */
const ROW =
  /^((?:[01]\d|2[0-3])[0-5]\d),([^,]*),(.*?),[^,]*,([A-Z]{2}),([1-7]?\d(?:\.\d+)?),(-1?\d\d(?:\.\d+)?),(.*)$/;

function readRow(line: string, kind: ReportKind, dayStartMs: number): Omit<StormReport, 'id'> | null {
  const [, time, magnitude = '', location, state, lat, lon, comment = ''] = ROW.exec(line) ?? [];
  if (time === undefined) return null;
  const size = /^\d{1,3}$/.test(magnitude) ? Number(magnitude) : null;
  return {
    kind,
    timeMs: nextClockTimeMs(dayStartMs, time),
    point: { lat: Number(lat), lon: Number(lon) },
    location: `${location}, ${state}`,
    windMph: kind === 'wind' ? size : null,
    hailInches: kind === 'hail' && size !== null ? size / 100 : null,
    comment,
  };
}

/** A storm day's reports. Throws unless all three sections are there, so that no other text reads as a quiet day. */
export function parseReports(csv: string, dayStartMs: number): StormReport[] {
  const sections: ReportKind[] = [];
  const reports: StormReport[] = [];
  for (const line of csv.trim().split(/\r?\n/)) {
    const opened = KIND_BY_COLUMN[HEADER.exec(line)?.[1] ?? ''];
    if (opened) sections.push(opened);
    const kind = sections.at(-1);
    const report = kind && readRow(line, kind, dayStartMs);
    if (report) reports.push({ id: `${kind}-${report.timeMs}-${reports.length}`, ...report });
  }
  if (new Set(sections).size < 3) throw new RangeError('The storm reports lack a section');
  return reports;
}
