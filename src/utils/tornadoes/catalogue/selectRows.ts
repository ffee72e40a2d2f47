import { circleTests } from '../../geo/circle';
import { toDayNumber } from '../../time/dayNumber';
import type { TornadoQuery } from '../tornadoQuery';
import { facetTests } from './facets';
import { ROWS_PER_BLOCK, type ShardEntry } from './layout';
import type { Shard } from './readShard';

/** The shards that can hold a match, going by the index alone. */
export function selectShards(shards: ShardEntry[], query: TornadoQuery): ShardEntry[] {
  const circle = query.near && circleTests(query.near);
  const tests = facetTests(query);
  return shards.filter(
    ({ bounds, facets }) =>
      (circle?.mayTouch(bounds) ?? true) && tests.every(({ facet, passes }) => facets[facet].some(passes)),
  );
}

/** Bisects a run of rows that is in order of date. */
function firstRowSince(day: number, dayAt: (row: number) => number, low: number, high: number): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (dayAt(middle) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

function rowsInPlaceAndTime(shard: Shard, { near, from, to }: TornadoQuery): number[] {
  const circle = near && circleTests(near);
  const [firstDay, lastDay] = [from, to].map(day => (day === undefined ? undefined : toDayNumber(day)));
  const dayAt = shard.column('day');
  const rows: number[] = [];

  for (let start = 0; start < shard.rowCount; start += ROWS_PER_BLOCK) {
    const bounds = circle && shard.blockBounds()[start / ROWS_PER_BLOCK];
    if (bounds && !circle.mayTouch(bounds)) continue;
    const isOnEdge = bounds && !circle.surrounds(bounds);
    const end = Math.min(start + ROWS_PER_BLOCK, shard.rowCount);
    const first = firstDay === undefined ? start : firstRowSince(firstDay, dayAt, start, end);
    for (let row = first; row < end && (lastDay === undefined || dayAt(row) <= lastDay); row++) {
      if (!isOnEdge || circle.isCrossedBy(shard.path(row))) rows.push(row);
    }
  }
  return rows;
}

export function selectRows(shard: Shard, query: TornadoQuery): number[] {
  return facetTests(query)
    .filter(({ facet, passes }) => !shard.facets[facet].every(passes))
    .reduce(
      (rows, { facet, passes }) => {
        const valueAt = shard.column(facet);
        return rows.filter(row => passes(valueAt(row)));
      },
      rowsInPlaceAndTime(shard, query),
    );
}
