import type { Locality } from '../../../utils/places/place';
import {
  floorToHours,
  FORECAST_HOURS,
  type ModelHour,
  type ModelName,
} from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { SourceError } from '../../transport/SourceError';
import type { Feed } from '../feed';
import { freshValue } from '../freshValue';
import { chainFor } from '../modelChains';
import { coarsePoint, vicinityKey } from '../vicinity';
import { gdpsLoader, rdpsLoader } from './geometLoaders';
import type { ModelLoader } from './modelLoader';
import { nomadsLoader } from './nomadsLoader';

const LOADERS: Record<ModelName, ModelLoader> = {
  hrrr: nomadsLoader('hrrr'),
  gfs: nomadsLoader('gfs'),
  rdps: rdpsLoader,
  gdps: gdpsLoader,
};

async function firstToAnswer<T>(
  [model, ...fallbacks]: ModelName[],
  load: (model: ModelName) => Promise<T>,
): Promise<T> {
  if (model === undefined) throw new SourceError({ kind: 'notCovered' });
  return fallbacks.length === 0 ? load(model) : load(model).catch(() => firstToAnswer(fallbacks, load));
}

/** The current hour, from the first model of the place's chain that answers. */
export const modelNowFeed: Feed<Locality, ModelHour> = {
  freshMs: HOUR_MS,
  keepMs: HOUR_MS,
  key: place => `modelNow/${vicinityKey(place)}`,
  dueAtMs: ({ value }) => value.timeMs + HOUR_MS,
  load: (place, { feeds, clock, modelChains }) =>
    firstToAnswer(chainFor(place, modelChains), model =>
      LOADERS[model].firstHour(feeds, coarsePoint(place), floorToHours(clock.nowMs())),
    ),
};

/** The current hour and the five after it, which go on down the chain if that hour's model stops answering. */
export const modelForecastFeed: Feed<Locality, ModelHour[]> = {
  freshMs: HOUR_MS,
  keepMs: FORECAST_HOURS * HOUR_MS,
  key: place => `modelForecast/${vicinityKey(place)}`,
  dueAtMs: ({ value }) => Math.min(...value.map(hour => hour.timeMs)) + HOUR_MS,
  async load(place, { feeds, modelChains }) {
    const point = coarsePoint(place);
    const now = freshValue(await feeds.read(modelNowFeed, place, { force: true }));
    const chain = chainFor(place, modelChains);
    const later = await firstToAnswer(chain.slice(chain.indexOf(now.model)), async model => {
      const first = model === now.model ? now : await LOADERS[model].firstHour(feeds, point, now.timeMs);
      return LOADERS[model].laterHours(feeds, point, first);
    });
    return [now, ...later];
  },
};
