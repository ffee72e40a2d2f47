import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { ArchivePart } from '../../src/utils/tornadoes/archiveManifest';
import { FIRST_YEAR } from '../../src/utils/tornadoes/recordCoverage';
import { MIRROR_OTHER_SURVEY_FILES, SURVEY_LAYERS } from './surveys/surveyFiles';

export const MIRROR_FOLDERS = {
  spc: 'data/spc',
  ncei: 'data/ncei/details-tornado-only',
  eccc: 'data/eccc',
  ntp: 'data/ntp',
};

/** Of two editions, the newer one's name sorts last. */
const FILE_NAMES = {
  spc: /^1950-(\d{4})_actual_tornadoes\.csv(\.gz)?$/,
  ncei: /^StormEvents_details-ftp_v1\.0_d(\d{4})_c\d{8}\.csv(\.gz)?$/,
  eccc: /^events-1980-2009\.csv(\.gz)?$/,
  ntp: /^event-summaries[\d-]*\.csv(\.gz)?$/,
};

/** The files that a folder has for each part of the archive. A part that is not all there has none. */
export type MirrorFiles = Record<ArchivePart, string[]>;

export const NO_FILES: MirrorFiles = { spc: [], ncei: [], eccc: [], ntp: [], surveys: [], narratives: [] };

export function missingParts(files: MirrorFiles): ArchivePart[] {
  return (Object.keys(files) as ArchivePart[]).filter(part => files[part].length === 0);
}

/** The newest edition of each year in a list of NCEI's files, from the first year up to the first gap. */
export function nceiEditions(names: string[], firstYear: number, lastYear = Infinity): string[] {
  const newest = new Map(names.toSorted().map(name => [Number(FILE_NAMES.ncei.exec(name)?.[1]), name]));
  const editions: string[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    const name = newest.get(year);
    if (name === undefined) break;
    editions.push(name);
  }
  return editions;
}

function namesIn(mirror: string, source: keyof typeof MIRROR_FOLDERS): string[] {
  const folder = join(mirror, MIRROR_FOLDERS[source]);
  return (existsSync(folder) ? readdirSync(folder) : []).filter(name => FILE_NAMES[source].test(name)).sort();
}

/** The last year of the newest SPC edition in the folder. Null if it has none. */
export function lastSpcYear(mirror: string): number | null {
  return Number(FILE_NAMES.spc.exec(namesIn(mirror, 'spc').at(-1) ?? '')?.[1]) || null;
}

/** NCEI's years after SPC's last add tornadoes, and the others add detail. Without SPC, neither is of use. */
function nceiNames(mirror: string): { recent: string[]; older: string[] } {
  const lastYear = lastSpcYear(mirror);
  if (lastYear === null) return { recent: [], older: [] };
  const names = namesIn(mirror, 'ncei');
  const older = nceiEditions(names, FIRST_YEAR, lastYear);
  return {
    recent: nceiEditions(names, lastYear + 1),
    older: older.length > lastYear - FIRST_YEAR ? older : [],
  };
}

export function findMirrorFiles(mirror: string): MirrorFiles {
  const paths = (source: keyof typeof MIRROR_FOLDERS, names = namesIn(mirror, source).slice(-1)): string[] =>
    names.map(name => join(mirror, MIRROR_FOLDERS[source], name));
  const existing = (files: string[]): string[] => files.map(file => join(mirror, file)).filter(existsSync);
  const spc = paths('spc');
  const { recent, older } = nceiNames(mirror);
  const layers = existing(SURVEY_LAYERS.map(layer => layer.path));
  const hasSurveys = spc.length > 0 && layers.length === SURVEY_LAYERS.length;
  return {
    spc,
    ncei: paths('ncei', recent),
    eccc: paths('eccc'),
    ntp: paths('ntp'),
    surveys: hasSurveys ? [...layers, ...existing(MIRROR_OTHER_SURVEY_FILES)] : [],
    narratives: paths('ncei', older),
  };
}
