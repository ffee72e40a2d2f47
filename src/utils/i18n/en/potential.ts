export const potential = {} as const;
