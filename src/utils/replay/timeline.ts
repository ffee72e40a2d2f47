import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { mergeSpans, progressAt, type Span } from './span';

const MIN_PLAY_MS = 10 * SECOND_MS;
const LONGEST_LULL_MS = HOUR_MS;

/** One clock for any number of tornadoes. A place on it is a fraction from 0 to 1, as in a link's `t`. */
export interface Timeline extends Span {
  /** The stretches that are played. The quiet hours between them are skipped. */
  spans: Span[];
  /** Their total length. */
  activeMs: number;
  /** How long it plays at 1×. */
  playMs: number;
}

function activeMsBefore(spans: Span[], timeMs: number): number {
  return spans.reduce((sum, span) => sum + (span.endMs - span.startMs) * progressAt(span, timeMs), 0);
}

export function timelineOf(passages: Span[]): Timeline {
  const spans = mergeSpans(passages, LONGEST_LULL_MS);
  const activeMs = activeMsBefore(spans, Infinity);
  return {
    startMs: Math.min(...spans.map(span => span.startMs)),
    endMs: Math.max(...spans.map(span => span.endMs)),
    spans,
    activeMs,
    playMs: Math.max(activeMs, MIN_PLAY_MS),
  };
}

export function timeAtFraction({ spans, activeMs, endMs }: Timeline, fraction: number): number {
  let remainingMs = Math.round(activeMs * fraction);
  for (const span of spans) {
    if (span.startMs + remainingMs <= span.endMs) return span.startMs + remainingMs;
    remainingMs -= span.endMs - span.startMs;
  }
  return endMs;
}

export function fractionAtTime({ spans, activeMs }: Timeline, timeMs: number): number {
  return activeMs === 0 ? 0 : activeMsBefore(spans, timeMs) / activeMs;
}

/** A replay counts in minutes, or in seconds when it is brief. */
export function clockStepMs({ activeMs }: Timeline): number {
  return activeMs < 3 * MINUTE_MS ? SECOND_MS : MINUTE_MS;
}
