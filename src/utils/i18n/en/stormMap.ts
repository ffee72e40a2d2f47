export const stormMap = {} as const;
