import type { TornadoRecord } from './tornado';

export type Touchdown = Pick<TornadoRecord, 'country' | 'startTimeMs' | 'start'>;

const ID = /^(us|ca)-(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)-(\d{4})n(\d{4,5})w(?:-\d+)?$/;
const STEPS_PER_DEGREE = 100;

/**
 * "us-20130520-1956-3528n9763w": the country, the UTC minute and the point in hundredths of a degree.
 * The second tornado to share all of these ends in "-2". Agencies renumber their rows between
 * editions, so their own numbers would break saved links.
 */
export function tornadoId({ country, startTimeMs, start }: Touchdown, ordinal = 1): string {
  const minute = new Date(startTimeMs).toISOString().slice(0, 16).replace(/[-:]/g, '').replace('T', '-');
  const point = `${Math.round(start.lat * STEPS_PER_DEGREE)}n${Math.round(-start.lon * STEPS_PER_DEGREE)}w`;
  return `${country.toLowerCase()}-${minute}-${point}${ordinal === 1 ? '' : `-${ordinal}`}`;
}

export function ordinalOf(id: string): number {
  return Number(/w-(\d+)$/.exec(id)?.[1] ?? 1);
}

/** The touchdown as its source gave it, before any correction. Null for text that is no tornado's id. */
export function parseTornadoId(id: string): Touchdown | null {
  const [, country, ...digits] = ID.exec(id) ?? [];
  if (country === undefined) return null;
  const [year = 0, month = 1, day, hour, minute, north = 0, west = 0] = digits.map(Number);
  return {
    country: country === 'us' ? 'US' : 'CA',
    startTimeMs: Date.UTC(year, month - 1, day, hour, minute),
    start: { lat: north / STEPS_PER_DEGREE, lon: -west / STEPS_PER_DEGREE },
  };
}
