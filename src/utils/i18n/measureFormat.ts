import {
  celsiusToFahrenheit,
  KM_PER_MILE,
  KMH_PER_METRE_PER_SECOND,
  METRES_PER_YARD,
  type Units,
} from '../units/units';
import type { Translate } from './createI18n';
import type { units as unitWords } from './en/units';

/** A measurement, in parts for a stat ("13.9", "mi"), whole, and in words for a voice. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
  spoken: string;
}

export interface MeasureFormat {
  isMetric: boolean;
  /** "1,900" */
  number: (value: number, decimals?: number) => string;
  /** "78°" */
  temperature: (celsius: number) => string;
  speed: (metresPerSecond: number) => Quantity;
  /** Miles or kilometres. */
  distance: (km: number, decimals?: number) => Quantity;
  /** Yards or metres. */
  width: (metres: number) => Quantity;
}

/** Made without `Intl`, whose tables a widget has no memory for. */
function number(value: number, decimals = 0): string {
  // 13.85 miles comes back from kilometers as 13.8497, and must still round up.
  const rounded = Math.round(Number((value * 10 ** decimals).toFixed(2))) / 10 ** decimals;
  const digits = Math.abs(rounded).toFixed(decimals);
  return (rounded < 0 ? '−' : '') + digits.replace(/^\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function createMeasureFormat(t: Translate, { tempUnit, windUnit }: Units): MeasureFormat {
  const isMetric = windUnit === 'kmh';

  function quantity(amount: number, key: keyof typeof unitWords.symbol, decimals = 0): Quantity {
    const value = number(amount, decimals);
    const unit = t(`units:symbol.${key}`);
    // Given a count, i18next would turn to `Intl` for the plural.
    const spoken = t(`units:spoken.${key}_${value === '1' ? 'one' : 'other'}`, { value });
    return { value, unit, text: `${value} ${unit}`, spoken };
  }

  return {
    isMetric,
    number,
    temperature: celsius => `${number(tempUnit === 'C' ? celsius : celsiusToFahrenheit(celsius))}°`,
    speed: metresPerSecond => {
      const kmh = metresPerSecond * KMH_PER_METRE_PER_SECOND;
      return isMetric ? quantity(kmh, 'kmh') : quantity(kmh / KM_PER_MILE, 'mph');
    },
    distance: (km, decimals) =>
      isMetric ? quantity(km, 'km', decimals) : quantity(km / KM_PER_MILE, 'mi', decimals),
    width: metres => (isMetric ? quantity(metres, 'm') : quantity(metres / METRES_PER_YARD, 'yd')),
  };
}
