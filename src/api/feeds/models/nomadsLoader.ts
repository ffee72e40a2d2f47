import { floorToHours, forecastHours, type ModelHour } from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { fetchNomadsHour, type NomadsQuery } from '../../providers/nomads/nomadsClient';
import { NOMADS_MODELS, type NomadsModelName } from '../../providers/nomads/nomadsModels';
import { isRefusal } from '../../transport/SourceError';
import type { Feed, Feeds } from '../feed';
import { freshValueOrThrow } from '../valueOrThrow';
import { vicinityKey } from '../vicinity';
import type { ModelLoader } from './modelLoader';

/** NOMADS limits requests by address, and phones on one carrier share an address. */
const MAX_IN_FLIGHT = 2;
const NOT_PUBLISHED_STATUSES = [403, 404];

const fileFeed: Feed<NomadsQuery, ModelHour> = {
  freshMs: 12 * HOUR_MS,
  keepMs: 12 * HOUR_MS,
  key: ({ model, runMs, timeMs, point }) => `${model}/${runMs}/${timeMs}/${vicinityKey(point)}`,
  load: (query, { transport }) => fetchNomadsHour(transport, query),
};

const readHour = async (feeds: Feeds, query: NomadsQuery): Promise<ModelHour> =>
  freshValueOrThrow(await feeds.read(fileFeed, query));

async function readHoursAfter(feeds: Feeds, query: NomadsQuery): Promise<ModelHour[]> {
  const waiting = forecastHours(query.timeMs).slice(1);
  const hours: ModelHour[] = [];
  while (waiting.length > 0) {
    const batch = waiting.splice(0, MAX_IN_FLIGHT);
    hours.push(...(await Promise.all(batch.map(timeMs => readHour(feeds, { ...query, timeMs })))));
  }
  return hours;
}

export function nomadsLoader(model: NomadsModelName): ModelLoader {
  const { delayHours, runEveryHours } = NOMADS_MODELS[model];

  /** Reads from the newest run, or from the one before it when the newest is late. */
  async function fromPublishedRun<T>(
    { timeMs, runMs: knownRunMs = Infinity }: { timeMs: number; runMs?: number },
    read: (runMs: number) => Promise<T>,
  ): Promise<T> {
    const newestMs = floorToHours(timeMs - delayHours * HOUR_MS, runEveryHours);
    try {
      if (knownRunMs >= newestMs) return await read(newestMs);
    } catch (error) {
      if (!isRefusal(error, NOT_PUBLISHED_STATUSES)) throw error;
    }
    return read(newestMs - runEveryHours * HOUR_MS);
  }

  return {
    firstHour: (feeds, point, timeMs) =>
      fromPublishedRun({ timeMs }, runMs => readHour(feeds, { model, point, runMs, timeMs })),
    laterHours: (feeds, point, first) =>
      fromPublishedRun(first, runMs => readHoursAfter(feeds, { model, point, runMs, timeMs: first.timeMs })),
  };
}
