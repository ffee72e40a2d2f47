export const SEARCH_RADIUS_KM = { min: 10, standard: 50, max: 200 } as const;
