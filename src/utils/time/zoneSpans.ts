import { DAY_MS, floorToStep, MINUTE_MS } from './durations';
import { zoneRuleAt, type ZoneRule } from './zones';

/** A stretch of time through which a zone keeps one rule. */
export interface ZoneSpan extends ZoneRule {
  timeZone: string;
  fromMs: number;
  toMs: number;
}

/** Clocks change on the hour of UTC, or in Newfoundland on the half hour. */
const STEP_MS = 30 * MINUTE_MS;
/** 85 days: too short to step over a whole winter. */
const LONGEST_STRIDE_MS = 2 ** 12 * STEP_MS;
const YEAR_MS = 365 * DAY_MS;

function spanFrom(fromMs: number, timeZone: string): ZoneSpan {
  const rule = zoneRuleAt(fromMs, timeZone);
  let lastMs = fromMs;
  for (let strideMs = LONGEST_STRIDE_MS; strideMs >= STEP_MS; strideMs /= 2) {
    if (zoneRuleAt(lastMs + strideMs, timeZone).abbreviation === rule.abbreviation) lastMs += strideMs;
  }
  return { ...rule, timeZone, fromMs, toMs: lastMs + STEP_MS };
}

/** A zone's rules from yesterday until at least a year from now. */
export function zoneSpansAhead(timeZone: string, nowMs: number): ZoneSpan[] {
  const spans: ZoneSpan[] = [];
  for (let fromMs = floorToStep(nowMs, STEP_MS) - DAY_MS; fromMs < nowMs + YEAR_MS;) {
    const span = spanFrom(fromMs, timeZone);
    spans.push(span);
    fromMs = span.toMs;
  }
  return spans;
}
