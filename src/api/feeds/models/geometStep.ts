import { airFrom } from '../../../utils/potential/airFrom';
import type { ModelHour } from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { fetchGeometValue, type GeometQuery, type GeometValue } from '../../providers/geomet/geometClient';
import { GEOMET_MODELS, SHEAR06_PER_WIND_ALOFT, type GeometInput } from '../../providers/geomet/geometModels';
import { toFailure } from '../../transport/SourceError';
import type { Feed, Feeds } from '../feed';
import { freshValueOrThrow } from '../valueOrThrow';
import { vicinityKey } from '../vicinity';

const valueFeed: Feed<GeometQuery, GeometValue> = {
  freshMs: HOUR_MS,
  keepMs: 12 * HOUR_MS,
  key: ({ model, input, timeMs, point }) => `${model}/${input}/${timeMs}/${vicinityKey(point)}`,
  load: (query, { transport }) => fetchGeometValue(transport, query),
};

/** Only a reply names its run. So a cached value serves if it is of the run asked for, or no newer run is due. */
export async function readGeometValue(feeds: Feeds, query: GeometQuery): Promise<GeometValue> {
  const { model, runMs, timeMs } = query;
  const cached = (await feeds.peek(valueFeed, query))?.value;
  const replacedRunMs = timeMs - GEOMET_MODELS[model].replacedAfterHours * HOUR_MS;
  if (cached && (runMs === undefined ? cached.runMs > replacedRunMs : cached.runMs === runMs)) return cached;
  return freshValueOrThrow(await feeds.read(valueFeed, query, { force: runMs !== undefined }));
}

/** A layer that is renamed or has no value is absent. A lost connection fails the step, to be tried again. */
function absentLayer(error: unknown): null {
  if (toFailure(error).kind !== 'malformed') throw error;
  return null;
}

/** All seven layers at one time step, kept on the run of the first. CIN and thunder never fail it. */
export async function readGeometStep(feeds: Feeds, step: Omit<GeometQuery, 'input'>): Promise<ModelHour> {
  const { model, timeMs } = step;
  const { amount: mlcape, runMs } = await readGeometValue(feeds, { ...step, input: 'cape' });
  const read = async (input: GeometInput): Promise<number> =>
    (await readGeometValue(feeds, { ...step, input, runMs })).amount;
  const [shear06Ms, srh01, dewpointC, tempC, mlcin, thunderPct] = await Promise.all([
    read('windAloft').then(speedMs => SHEAR06_PER_WIND_ALOFT * speedMs, absentLayer),
    read('lowWinds').then(GEOMET_MODELS[model].srh01, absentLayer),
    read('dewpoint').catch(absentLayer),
    read('temp').catch(absentLayer),
    read('cin').catch(() => null),
    read('thunder').catch(() => null),
  ]);
  const environment = { ...airFrom({ mlcape, mlcin, shear06Ms, srh01, tempC, dewpointC }), thunderPct };
  return { model, runMs, timeMs, environment };
}
