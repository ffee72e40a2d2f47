export type Trend =
  | { direction: 'rising' | 'falling'; /** The first hour at the peak, or at the low. */ index: number }
  | { direction: 'steady' };

/** Any rise ahead outweighs a fall. Null while no later hour is known. */
export function trendOf(hourly: (number | null)[]): Trend | null {
  const [now, ...later] = hourly.filter(score => score !== null);
  if (now === undefined || later.length === 0) return null;
  const peak = Math.max(...later);
  const low = Math.min(...later);
  if (peak > now) return { direction: 'rising', index: hourly.indexOf(peak) };
  return low < now ? { direction: 'falling', index: hourly.indexOf(low) } : { direction: 'steady' };
}
