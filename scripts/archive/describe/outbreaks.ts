import { COUNTRIES } from '../../../src/utils/places/place';
import { localDay } from '../../../src/utils/time/zones';
import type { Outbreak, TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import { sumOfKnown, topRating } from '../totals';

type OutbreakTotals = Omit<Outbreak, 'id' | 'name' | 'eventIds'>;

/** An outbreak is the tornadoes that touched down in its regions from `fromMs` until just before `toMs`. */
export interface OutbreakDefinition extends Pick<Outbreak, 'id' | 'name'> {
  fromMs: number;
  toMs: number;
  regions: string[];
  /** As counted in a complete archive. */
  totals: OutbreakTotals;
}

export function outbreakIdOf(
  startTimeMs: number,
  region: string,
  outbreaks: OutbreakDefinition[],
): string | null {
  const own = outbreaks.find(
    ({ fromMs, toMs, regions }) => startTimeMs >= fromMs && startTimeMs < toMs && regions.includes(region),
  );
  return own?.id ?? null;
}

function countTotals(members: TornadoEvent[]): OutbreakTotals {
  const days = members.map(member => localDay(member.startTimeMs, member.timeZone));
  return {
    startDate: days.reduce((first, day) => (day < first ? day : first)),
    endDate: days.reduce((last, day) => (day > last ? day : last)),
    countries: COUNTRIES.filter(country => members.some(member => member.country === country)),
    tornadoCount: members.length,
    fatalities: sumOfKnown(members.map(member => member.fatalities)) ?? 0,
    injuries: sumOfKnown(members.map(member => member.injuries)) ?? 0,
    topRating: topRating(members),
  };
}

/** Totals are counted afresh when every source is on hand, and otherwise come with the definition. */
export function describeOutbreaks(
  definitions: OutbreakDefinition[],
  events: TornadoEvent[],
  hasEverySource: boolean,
): Outbreak[] {
  const inOutbreaks = events.filter(event => event.outbreakId !== null);
  return definitions.map(({ id, name, totals }) => {
    const members = inOutbreaks.filter(event => event.outbreakId === id);
    return {
      id,
      name,
      ...(hasEverySource && members.length > 0 ? countTotals(members) : totals),
      eventIds: members.map(member => member.id),
    };
  });
}
