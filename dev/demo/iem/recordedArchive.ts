import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { distanceToPathKm } from '../../../src/utils/geo/distance';
import { toPoint } from '../../../src/utils/geo/point';
import type { DemoReply } from '../scenario';
import { LINE_PATH, lineReply, NO_RECORD, readLineQuery, rowsOnLine, type LineQuery } from './lineQuery';
import { readPolygonTable, TABLE_YEARS } from './polygonTable';
import type { WarningFeature } from './warningFeature';

/** How far a surveyed track may stray from the straight line that a replay was recorded along. */
const REPLAY_REACH_KM = 15;

function isPartOf(query: LineQuery, { from, to, startMs }: LineQuery): boolean {
  return query.startMs === startMs && distanceToPathKm(toPoint(query.from), [from, to]) <= REPLAY_REACH_KM;
}

function keyOf({ properties }: WarningFeature): string {
  return [properties.product_id, properties.phenomena, properties.eventid].join();
}

export type RecordedArchive = (url: URL) => DemoReply;

/** Answers as the warning archive does, from a folder of recordings. */
export function createRecordedArchive(folder: string): RecordedArchive {
  const readJson = (file: string): unknown => JSON.parse(readFileSync(join(folder, file), 'utf8'));
  const replays = readJson('replays-index.json') as { file: string; request: string }[];
  const replayQueries = replays.map(({ request }) => readLineQuery(new URL(request, 'file:')));
  const replayRows = replays.flatMap(
    ({ file }) => (readJson(file) as { features: WarningFeature[] }).features,
  );
  const tableRowsDuring = readPolygonTable(join(folder, 'tornado-warning-polygons-2008-2023.tsv.gz'));

  function answerLine(query: LineQuery): DemoReply {
    const isInTable = query.startMs >= TABLE_YEARS.startMs && query.endMs < TABLE_YEARS.endMs;
    if (!isInTable && !replayQueries.some(replay => isPartOf(query, replay))) return NO_RECORD;
    // A replay's row takes the place of the table's, which has no tags.
    const rows = rowsOnLine([...tableRowsDuring(query), ...replayRows], query);
    return lineReply([...new Map(rows.map(row => [keyOf(row), row])).values()]);
  }

  function answerText(productId: string): DemoReply {
    const file = join(folder, 'nwstext', `${productId}.txt`);
    return existsSync(file)
      ? { status: 200, body: readFileSync(file, 'utf8') }
      : { status: 404, body: '{"detail":"Product not found."}' };
  }

  return url =>
    url.pathname === LINE_PATH ? answerLine(readLineQuery(url)) : answerText(basename(url.pathname));
}
