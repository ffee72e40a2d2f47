import { circleTests } from '../../geo/circle';
import { toDayNumber } from '../../time/dayNumber';
import { RATING_LEVELS, ratingsAt } from '../rating';
import { ANY_OUTBREAK, type TornadoQuery } from '../tornadoQuery';
import type { ShardEntry } from './layout';
import type { Shard } from './readShard';
import type { Cells } from './row';

function outbreakTest(wantedId: string): (id: string | null) => boolean {
  return id => (wantedId === ANY_OUTBREAK ? id !== null : id === wantedId);
}

/** The shards that can hold a match, going by the index alone. */
export function selectShards(shards: ShardEntry[], { near, outbreakId }: TornadoQuery): ShardEntry[] {
  const circle = near && circleTests(near);
  return shards.filter(
    ({ bounds, outbreakIds }) =>
      (circle?.mayTouch(bounds) ?? true) &&
      (outbreakId === undefined || outbreakIds.some(outbreakTest(outbreakId))),
  );
}

export function selectRows(shard: Shard, query: TornadoQuery): number[] {
  const { near, from, to, min, max, country, outbreakId } = query;
  const circle = near && circleTests(near);
  let rows = shard.rowsInBlocks(bounds => circle?.mayTouch(bounds) ?? true);

  function keep<Name extends keyof Cells>(name: Name, test: (value: Cells[Name]) => boolean): void {
    const valueAt = shard.column(name);
    rows = rows.filter(row => test(valueAt(row)));
  }

  if (outbreakId !== undefined) keep('outbreakId', outbreakTest(outbreakId));
  if (min !== undefined || max !== undefined) {
    const levels = RATING_LEVELS.filter(level => level >= (min ?? level) && level <= (max ?? level));
    const ratings = new Set(levels.flatMap(ratingsAt));
    keep('rating', rating => ratings.has(rating));
  }
  if (from !== undefined || to !== undefined) {
    const firstDay = from === undefined ? -Infinity : toDayNumber(from);
    const lastDay = to === undefined ? Infinity : toDayNumber(to);
    keep('day', day => day >= firstDay && day <= lastDay);
  }
  if (country !== undefined) keep('country', value => value === country);
  return circle ? rows.filter(row => circle.isCrossedBy(shard.path(row))) : rows;
}
