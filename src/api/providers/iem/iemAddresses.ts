import { roundPoint } from '../../../utils/geo/point';
import type { Span } from '../../../utils/replay/span';
import type { Leg } from '../../../utils/replay/warnings/warningSearch';
import { utcSecond } from '../../../utils/time/utcText';
import { withQuery } from '../../transport/withQuery';
import type { PolygonRow } from './polygonRows';

export const IEM_ORIGIN = 'https://mesonet.agron.iastate.edu';

const POSITION_DECIMALS = 4;

/** The service is not known to accept a line of no length. */
const NUDGE_DEG = 0.001;

/** Every other office's call sign begins with K. */
const CALL_SIGNS: Partial<Record<string, string>> = {
  AFC: 'PAFC',
  AFG: 'PAFG',
  AJK: 'PAJK',
  GUM: 'PGUM',
  HFO: 'PHFO',
  JSJ: 'TJSJ',
};

/** A warning's number as its VTEC code has it. */
export function vtecNumber(number: number): string {
  return String(number).padStart(4, '0');
}

export function polygonsUrl({ from, to }: Leg, { startMs, endMs }: Span): string {
  const start = roundPoint(from, POSITION_DECIMALS);
  const end = roundPoint(to, POSITION_DECIMALS);
  const isPoint = start.lat === end.lat && start.lon === end.lon;
  return withQuery(`${IEM_ORIGIN}/api/1/nws/sbw_by_line.geojson`, {
    start_lat: start.lat,
    start_lon: start.lon,
    end_lat: isPoint ? (end.lat + NUDGE_DEG).toFixed(POSITION_DECIMALS) : end.lat,
    end_lon: end.lon,
    begints: utcSecond(startMs),
    endts: utcSecond(endMs),
    include_svs: 'true',
  });
}

/** Without `nolimit`, only one of the products that share an id comes back. */
export function textUrl(productId: string): string {
  return `${IEM_ORIGIN}/api/1/nwstext/${encodeURIComponent(productId)}?nolimit=true`;
}

/** The archive's page for people, open at this version's text. `year` is the year the warning began. */
export function pageUrl({ wfo, phenomena, eventid, product_id }: PolygonRow, year: number): string {
  return withQuery(`${IEM_ORIGIN}/vtec/`, {
    year,
    wfo: CALL_SIGNS[wfo] ?? `K${wfo}`,
    phenomena,
    significance: 'W',
    eventid: vtecNumber(eventid),
    ...(product_id !== null && { tab: 'textdata', update: product_id.slice(0, 12) }),
  });
}
