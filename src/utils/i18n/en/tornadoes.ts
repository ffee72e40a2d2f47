export const tornadoes = {
  near: 'Near {{place}}',
  rated: 'Rated {{rating}}',
  unrated: 'Unrated',
} as const;
