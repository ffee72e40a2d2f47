import type { Locality } from '../places/place';

const OUTLYING_REGIONS = ['AK', 'HI', 'PR', 'VI', 'GU', 'AS', 'MP'];

/** Where the Storm Prediction Center forecasts. Its polygons cannot tell: they spill over the borders. */
export function isContiguousUs({ country, region }: Locality): boolean {
  return country === 'US' && !OUTLYING_REGIONS.includes(region);
}
