import type { Locality } from '../../../utils/places/place';
import { hasAllIngredients } from '../../../utils/potential/airIngredients';
import {
  floorToHours,
  FORECAST_HOURS,
  type ModelHour,
  type ModelName,
} from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { SourceError } from '../../transport/SourceError';
import type { Feed } from '../feed';
import { chainFor } from '../modelChains';
import { freshValueOrThrow } from '../valueOrThrow';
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

const isComplete = (answer: ModelHour | ModelHour[]): boolean =>
  [answer].flat().every(hour => hasAllIngredients(hour.environment));

/** The first model to answer with every ingredient, or failing that the first to answer at all. */
async function bestAnswer<Answer extends ModelHour | ModelHour[]>(
  [model, ...fallbacks]: ModelName[],
  load: (model: ModelName) => Promise<Answer>,
): Promise<Answer> {
  if (model === undefined) throw new SourceError({ kind: 'notCovered' });
  if (fallbacks.length === 0) return load(model);
  const answer = await load(model).catch(() => null);
  if (answer === null) return bestAnswer(fallbacks, load);
  if (isComplete(answer)) return answer;
  const next = await bestAnswer(fallbacks, load).catch(() => answer);
  return isComplete(next) ? next : answer;
}

/** The current hour, from the place's chain of models. */
export const modelNowFeed: Feed<Locality, ModelHour> = {
  freshMs: HOUR_MS,
  keepMs: HOUR_MS,
  key: place => `modelNow/${vicinityKey(place)}`,
  dueAtMs: ({ value }) => value.timeMs + HOUR_MS,
  load: (place, { feeds, clock, modelChains }) =>
    bestAnswer(chainFor(place, modelChains), model =>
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
    const now = freshValueOrThrow(await feeds.read(modelNowFeed, place, { force: true }));
    const chain = chainFor(place, modelChains);
    const later = await bestAnswer(chain.slice(chain.indexOf(now.model)), async model => {
      const first = model === now.model ? now : await LOADERS[model].firstHour(feeds, point, now.timeMs);
      return LOADERS[model].laterHours(feeds, point, first);
    });
    return [now, ...later];
  },
};
