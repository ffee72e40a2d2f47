import { ramp } from '../numbers/interpolation';

export interface Span {
  startMs: number;
  endMs: number;
}

/** How much of a span has passed, from 0 to 1. One with no length passes all at once. */
export function progressAt({ startMs, endMs }: Span, timeMs: number): number {
  return timeMs >= endMs ? 1 : ramp(timeMs, startMs, endMs);
}

/** The same time in order and without overlaps. Gaps of up to `bridgedMs` are closed. */
export function mergeSpans(spans: Span[], bridgedMs = 0): Span[] {
  const merged: Span[] = [];
  for (const { startMs, endMs } of [...spans].sort((a, b) => a.startMs - b.startMs)) {
    const last = merged.at(-1);
    if (last !== undefined && startMs - last.endMs <= bridgedMs) last.endMs = Math.max(last.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}
