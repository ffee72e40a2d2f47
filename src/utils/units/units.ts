export const TEMP_UNITS = ['F', 'C'] as const;
export const WIND_UNITS = ['mph', 'kmh'] as const;

export interface Units {
  tempUnit: (typeof TEMP_UNITS)[number];
  /** Distances follow it: miles and yards with mph, kilometres and metres with km/h. */
  windUnit: (typeof WIND_UNITS)[number];
}

export const KM_PER_MILE = 1.609344;
export const METRES_PER_YARD = 0.9144;
export const KMH_PER_METRE_PER_SECOND = 3.6;

const CUSTOMARY_REGIONS = ['US', 'PR', 'VI', 'GU', 'AS', 'MP'];

export function celsiusToFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function fahrenheitToCelsius(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

export function kmhToMetresPerSecond(kmh: number): number {
  return kmh / KMH_PER_METRE_PER_SECOND;
}

export function mphToMetresPerSecond(mph: number): number {
  return kmhToMetresPerSecond(mph * KM_PER_MILE);
}

/** First-run units for a device's ISO 3166 region. */
export function unitsForRegion(region: string): Units {
  return CUSTOMARY_REGIONS.includes(region)
    ? { tempUnit: 'F', windUnit: 'mph' }
    : { tempUnit: 'C', windUnit: 'kmh' };
}
