import { memoize } from '../../functions/memoize';
import type { Circle } from '../../geo/circle';
import { distanceToPathKm } from '../../geo/distance';
import type { TornadoQuery } from '../tornadoQuery';
import type { Shard } from './readShard';
import type { Cells, TrackedTornado } from './row';
import { selectRows } from './selectRows';

export interface RowAddress {
  shard: Shard;
  row: number;
}

/**
 * What a search found, in no useful order. Each array has one entry a match. A match becomes an
 * object only through `tornadoAt`, so a search of the whole archive makes a screenful, not 77,000.
 */
export interface Matches {
  count: number;
  column: <Name extends keyof Cells>(name: Name) => Cells[Name][];
  encodedPaths: () => string[];
  /** From the circle's centre to each path. Infinity for a path that stays outside it. */
  distancesKm: (circle: Circle) => number[];
  addressOf: (index: number) => RowAddress;
  tornadoAt: (index: number) => TrackedTornado;
}

export function findMatches(shards: Shard[], query: TornadoQuery): Matches {
  const hits = shards
    .map(shard => ({ shard, rows: selectRows(shard, query) }))
    .filter(({ rows }) => rows.length > 0);

  function gather<Value>(readerOf: (shard: Shard) => (row: number) => Value): Value[] {
    return ([] as Value[]).concat(...hits.map(({ shard, rows }) => rows.map(readerOf(shard))));
  }

  function addressOf(index: number): RowAddress {
    let skipped = 0;
    for (const { shard, rows } of hits) {
      const row = rows[index - skipped];
      if (row !== undefined) return { shard, row };
      skipped += rows.length;
    }
    throw new RangeError(`There is no match ${index}`);
  }

  return {
    count: hits.reduce((count, { rows }) => count + rows.length, 0),
    column: memoize((name: keyof Cells) => gather(shard => shard.column(name))) as Matches['column'],
    encodedPaths: () => gather(shard => shard.encodedPath),
    distancesKm: near =>
      gather(shard => {
        const inside = new Set(selectRows(shard, { near }));
        return row => (inside.has(row) ? distanceToPathKm(near.centre, shard.path(row)) : Infinity);
      }),
    addressOf,
    tornadoAt: index => {
      const { shard, row } = addressOf(index);
      return shard.tornado(row);
    },
  };
}
