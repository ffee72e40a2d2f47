export const MATCH_ORDERS = ['rating', 'date', 'distance', 'deaths'] as const;

export type MatchOrder = (typeof MATCH_ORDERS)[number];
