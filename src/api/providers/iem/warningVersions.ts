import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { pageUrl } from './iemAddresses';
import type { PolygonRow } from './polygonRows';

const KINDS = { TO: 'tornado', SV: 'severe' } as const;

/** Without the year, since a warning that runs past New Year is filed under two. */
function warningKey({ wfo, phenomena, eventid }: PolygonRow): string {
  return `${wfo}-${phenomena}-${eventid}`;
}

function versionId(row: PolygonRow): string {
  return `${warningKey(row)}-${row.product_id ?? row.polygon_begin}`;
}

/** A cancellation has no duration either, but it cuts the warning's expiry short too. */
function isUntimed({ polygon_begin, polygon_end, expire }: PolygonRow): boolean {
  return polygon_end <= polygon_begin && polygon_begin < expire;
}

function toVersion(row: PolygonRow, siblings: PolygonRow[], eventId: string): HistoricWarning {
  const [first = row] = siblings;
  const next = siblings[siblings.indexOf(row) + 1];
  const endsUntimed = next !== undefined && next === siblings.at(-1) && isUntimed(next);
  const tornadoThreat = row.phenomena === 'TO' ? row.damagetag : null;
  return {
    id: versionId(row),
    eventId,
    kind: KINDS[row.phenomena],
    office: row.wfo,
    number: row.eventid,
    productId: row.product_id,
    issuedMs: row.polygon_begin,
    // A row's own end can overlap its successor, fall short of it, or be a month late.
    expiresMs: Math.min(next?.polygon_begin ?? row.polygon_end, row.expire),
    polygon: row.area,
    ...(endsUntimed && { untimedUpdate: { expiresMs: next.expire, polygon: next.area } }),
    pds: row.is_pds === true || tornadoThreat === 'CONSIDERABLE',
    emergency: row.is_emergency === true || tornadoThreat === 'CATASTROPHIC',
    text: null,
    archiveUrl: pageUrl(row, first.vtec_year),
  };
}

/** Turns rows, which may repeat from leg to leg, into versions that each have their own time. Oldest first. */
export function warningVersions(rows: PolygonRow[], eventId: string): HistoricWarning[] {
  const inOrder = [...rows].sort(
    (a, b) => a.polygon_begin - b.polygon_begin || a.polygon_end - b.polygon_end,
  );
  // A statement that releases one county and keeps another has two rows. The one that lasts is kept.
  const lastingRows = new Set(new Map(inOrder.map(row => [versionId(row), row])).values());
  const distinct = inOrder.filter(row => lastingRows.has(row));
  return distinct
    .map(row =>
      toVersion(
        row,
        distinct.filter(other => warningKey(other) === warningKey(row)),
        eventId,
      ),
    )
    .filter(({ issuedMs, expiresMs }) => expiresMs > issuedMs);
}
