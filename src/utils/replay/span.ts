export interface Span {
  startMs: number;
  endMs: number;
}

export function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

/** How much of a span has passed, from 0 to 1. One with no length passes all at once. */
export function progressAt({ startMs, endMs }: Span, timeMs: number): number {
  return timeMs >= endMs ? 1 : clampFraction((timeMs - startMs) / (endMs - startMs));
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
