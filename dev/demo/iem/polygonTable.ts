import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import type { Span } from '../../../src/utils/replay/span';
import { warningFeature, type WarningFeature } from './warningFeature';

type Row = Record<
  'wfo' | 'vtec_year' | 'etn' | 'expired' | 'poly_beg' | 'poly_end' | 'product_id' | 'rings',
  string
>;

export const TABLE_YEARS: Span = { startMs: Date.UTC(2008, 0), endMs: Date.UTC(2024, 0) };

/** The table writes times as "2013-05-20 19:40", in UTC. */
const toIso = (time: string): string => `${time.replace(' ', 'T')}:00Z`;
const toTableTime = (timeMs: number): string => new Date(timeMs).toISOString().slice(0, 16).replace('T', ' ');

function toFeature(row: Row): WarningFeature {
  const properties = {
    wfo: row.wfo,
    vtec_year: Number(row.vtec_year),
    eventid: Number(row.etn),
    product_id: row.product_id,
    expire: toIso(row.expired),
    polygon_begin: toIso(row.poly_beg),
    polygon_end: toIso(row.poly_end),
  };
  return warningFeature(properties, row.rings);
}

/** Reads the recorded table of all tornado warnings, and returns a way to pick out those of one time. */
export function readPolygonTable(file: string): (span: Span) => WarningFeature[] {
  const text = gunzipSync(readFileSync(file)).toString();
  const rows = Papa.parse<Row>(text, { header: true, delimiter: '\t', skipEmptyLines: true }).data;
  return ({ startMs, endMs }) => {
    const [start, end] = [toTableTime(startMs), toTableTime(endMs)];
    return rows.filter(row => row.poly_beg <= end && row.poly_end >= start).map(toFeature);
  };
}
