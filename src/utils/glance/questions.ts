/** Each question under the last part of its `/ask/…` link. */
export const QUESTION_LINKS = {
  'nearest-tornado': 'nearestTornado',
  outlook: 'outlook',
  alerts: 'alerts',
} as const;

export type Question = (typeof QUESTION_LINKS)[keyof typeof QUESTION_LINKS];
