export const BANDS = ['low', 'elevated', 'high'] as const;

export type Band = (typeof BANDS)[number];

export const HIGHEST_SCORE_IN: Record<Band, number> = { low: 3, elevated: 6, high: 10 };

export function bandOf(score: number): Band {
  return BANDS.find(band => score <= HIGHEST_SCORE_IN[band]) ?? 'high';
}
