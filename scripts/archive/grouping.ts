import { HOUR_MS } from '../../src/utils/time/durations';

/** `Map.groupBy`, which Node 20 lacks. An item with no key is left out. */
export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key | undefined): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== undefined) groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/** Makes a quick search for the items that start within a span of time. */
export function indexByStartTime<Item extends { startTimeMs: number }>(
  items: Item[],
): (earliestMs: number, latestMs: number) => Item[] {
  const hourOf = (timeMs: number): number => Math.floor(timeMs / HOUR_MS);
  const byHour = groupBy(items, item => hourOf(item.startTimeMs));
  return (earliestMs, latestMs) => {
    const found: Item[] = [];
    for (let hour = hourOf(earliestMs); hour <= hourOf(latestMs); hour++)
      found.push(...(byHour.get(hour) ?? []));
    return found.filter(({ startTimeMs }) => startTimeMs >= earliestMs && startTimeMs <= latestMs);
  };
}
