export const tornadoes = {
  near: 'Near {{place}}',
  rated: 'Rated {{rating}}',
  unrated: 'Unrated',
  count_one: '{{value}} tornado',
  count_other: '{{value}} tornadoes',
  deaths_one: '{{value}} death',
  deaths_other: '{{value}} deaths',
  notableOnly: 'notable tornadoes only',
  incomplete: 'Records incomplete for this period',
  note: {
    preliminary: 'Preliminary',
    touchdownOnly: 'Touchdown only',
    estimatedStart: 'Estimated position',
    estimatedEnd: 'Estimated end',
  },
} as const;
