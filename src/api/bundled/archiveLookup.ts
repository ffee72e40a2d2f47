import { DAY_MS } from '../../utils/time/durations';
import type { RowAddress } from '../../utils/tornadoes/catalogue/matches';
import { parseTornadoId } from '../../utils/tornadoes/tornadoId';
import type { ArchiveFiles } from './archiveFiles';

/** Needs no table of ids: an id spells out a point, and the bounds of its row's shard take that point in. */
export async function lookUpId(files: ArchiveFiles, id: string): Promise<RowAddress | null> {
  const touchdown = parseTornadoId(id);
  if (touchdown === null) return null;
  const utcDay = Math.floor(touchdown.startTimeMs / DAY_MS);

  for (const shard of await files.shards({ near: { centre: touchdown.start, radiusKm: 0 } })) {
    const irregularIdAt = shard.column('irregularId');
    const dayAt = shard.column('day');
    for (let row = 0; row < shard.rowCount; row++) {
      const isCandidate = Math.abs(dayAt(row) - utcDay) <= 1 || irregularIdAt(row) === id;
      if (isCandidate && shard.tornado(row).id === id) return { shard, row };
    }
  }
  return null;
}
