export const weather = {
  condition: {
    clear: 'Clear',
    partlyCloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    wind: 'Windy',
    rain: 'Rain',
    thunderstorm: 'Thunderstorms',
    violentStorm: 'Violent storm',
    snow: 'Snow',
    ice: 'Ice or wintry mix',
    fog: 'Fog or haze',
  },
  moon: {
    new: 'New moon',
    waxingCrescent: 'Waxing crescent',
    firstQuarter: 'First quarter',
    waxingGibbous: 'Waxing gibbous',
    full: 'Full moon',
    waningGibbous: 'Waning gibbous',
    lastQuarter: 'Last quarter',
    waningCrescent: 'Waning crescent',
  },
} as const;
