export const outlooks = {} as const;
