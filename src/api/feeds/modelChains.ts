import { isContiguousUs } from '../../utils/outlooks/contiguousUs';
import type { Locality } from '../../utils/places/place';
import type { ModelName } from '../../utils/potential/modelHour';

/** The weather models to try, in order, for each kind of place. */
export type ModelChains = Record<'contiguousUs' | 'canada' | 'outlyingUs', ModelName[]>;

/** Each first fallback is on the other host, so that one outage does not end a chain. */
export const PHONE_MODEL_CHAINS: ModelChains = {
  contiguousUs: ['hrrr', 'rdps', 'gfs'],
  canada: ['rdps', 'gfs'],
  outlyingUs: ['gfs', 'gdps'],
};

export function chainFor(place: Locality, chains: ModelChains): ModelName[] {
  if (place.country === 'CA') return chains.canada;
  return isContiguousUs(place) ? chains.contiguousUs : chains.outlyingUs;
}
