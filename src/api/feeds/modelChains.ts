export type ModelName = 'hrrr' | 'rdps' | 'gfs' | 'gdps';

/** The weather models to try, in order, for each kind of place. */
export type ModelChains = Record<'contiguousUs' | 'canada' | 'outlyingUs', ModelName[]>;

/** Each first fallback is on the other host, so that one outage does not end a chain. */
export const PHONE_MODEL_CHAINS: ModelChains = {
  contiguousUs: ['hrrr', 'rdps', 'gfs'],
  canada: ['rdps', 'gfs'],
  outlyingUs: ['gfs', 'gdps'],
};
