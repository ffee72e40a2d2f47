import { parse } from 'valibot';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/time/durations';
import { instantSchema } from '../wireSchemas';

const TIME_DIMENSION = /<Dimension\b[^>]*\bname="time"[^>]*>([^<]+)<\/Dimension>/;
const PERIOD = /^PT(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/;
/** Far more than a loop needs, and a bound on the work that a wild interval can cause. */
const MAX_INTERVAL_STEPS = 200;

/** An instant, or "start/end/period". */
function timesIn(entry: string): number[] {
  const [start, end, period = ''] = entry.trim().split('/');
  const startMs = parse(instantSchema, start);
  if (end === undefined) return [startMs];

  const endMs = parse(instantSchema, end);
  const [, hours = 0, minutes = 0, seconds = 0] = PERIOD.exec(period) ?? [];
  const stepMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  if (stepMs === 0 || endMs < startMs) throw new Error(`"${entry}" is not an interval`);
  const lastStep = Math.floor((endMs - startMs) / stepMs);
  return Array.from(
    { length: Math.min(lastStep + 1, MAX_INTERVAL_STEPS) },
    (_, stepsBack) => startMs + (lastStep - stepsBack) * stepMs,
  );
}

/** The frame times in the WMS capabilities of one layer, newest first. There is always at least one. */
export function parseRadarTimes(capabilities: string): number[] {
  const listed = TIME_DIMENSION.exec(capabilities)?.[1];
  if (listed === undefined) throw new Error('The reply lists no radar frames');
  return listed
    .split(',')
    .flatMap(timesIn)
    .sort((a, b) => b - a);
}
