import { circleTests } from '../../utils/geo/circle';
import { DAY_MS } from '../../utils/time/durations';
import type { RowAddress } from '../../utils/tornadoes/catalogue/matches';
import { parseTornadoId } from '../../utils/tornadoes/tornadoId';
import type { ArchiveFiles } from './archiveFiles';

/** Needs no table of ids: an id spells out a point, and the bounds of its row's block take that point in. */
export async function lookUpId(files: ArchiveFiles, id: string): Promise<RowAddress | null> {
  const touchdown = parseTornadoId(id);
  if (touchdown === null) return null;
  const near = { centre: touchdown.start, radiusKm: 0 };
  const utcDay = Math.floor(touchdown.startTimeMs / DAY_MS);

  for (const shard of await files.shards({ near })) {
    const irregularIdAt = shard.column('irregularId');
    const dayAt = shard.column('day');
    const hasId = (row: number): boolean =>
      irregularIdAt(row) === id || (Math.abs(dayAt(row) - utcDay) <= 1 && shard.tornado(row).id === id);
    const row = shard.rowsInBlocks(circleTests(near).mayTouch).find(hasId);
    if (row !== undefined) return { shard, row };
  }
  return null;
}
