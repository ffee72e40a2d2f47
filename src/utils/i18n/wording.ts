import type { ZoneSpan } from '../time/zoneSpans';
import type { Units } from '../units/units';
import type { Translate } from './createI18n';
import { createMeasureFormat, type MeasureFormat } from './measureFormat';
import { createTimeFormat, type TimeFormat } from './timeFormat';

/** All that is needed to put data into words, on a screen, in a widget or by voice. */
export interface Wording {
  t: Translate;
  format: MeasureFormat & TimeFormat;
}

export function createWording(
  t: Translate,
  units: Units,
  uses24HourClock: boolean,
  zoneSpans: ZoneSpan[] = [],
): Wording {
  return {
    t,
    format: { ...createMeasureFormat(t, units), ...createTimeFormat(t, uses24HourClock, zoneSpans) },
  };
}

/** Joins the facts of a caption with middle dots, leaving out those that are missing. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
