export const OUTLOOK_DAYS = [1, 2, 3] as const;
export const OUTLOOK_LAYERS = ['categorical', 'tornado', 'wind', 'hail'] as const;
