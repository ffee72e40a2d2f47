export const home = {
  firstRun: {
    title: 'Start with a place',
    detail: 'See its weather, official alerts and the tornadoes on record nearby. No account, no tracking.',
    useLocation: 'Use my location',
    search: 'Search a city',
    outbreaks: 'Or study a famous outbreak',
    allOutbreaks: 'See all',
  },
  weatherFailed: 'Weather not updated',
  noValue: '–',
  noTemperature: 'Temperature not reported',
  wind: 'Wind {{wind}}',
  calm: 'Calm',
  humidity: '{{percent}}% humidity',
  nextHours_one: 'Next hour',
  nextHours_other: 'Next {{count}} hours',
  highLow: 'High {{high}} · Low {{low}}',
} as const;
