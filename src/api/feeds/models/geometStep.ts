import { airFrom } from '../../../utils/potential/airFrom';
import type { ModelHour } from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { fetchGeometValue, type GeometQuery, type GeometValue } from '../../providers/geomet/geometClient';
import { GEOMET_MODELS, SHEAR06_PER_WIND_ALOFT, type GeometInput } from '../../providers/geomet/geometModels';
import type { Feed, Feeds } from '../feed';
import { freshValue } from '../freshValue';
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
  return freshValue(await feeds.read(valueFeed, query, { force: runMs !== undefined }));
}

/** All seven layers at one time step, kept on the run of the first. The score can do without two of them. */
export async function readGeometStep(feeds: Feeds, step: Omit<GeometQuery, 'input'>): Promise<ModelHour> {
  const { model, timeMs } = step;
  const { amount: mlcape, runMs } = await readGeometValue(feeds, { ...step, input: 'cape' });
  const read = async (input: GeometInput): Promise<number> =>
    (await readGeometValue(feeds, { ...step, input, runMs })).amount;
  const [windAloft, lowWinds, dewpointC, tempC, mlcin, thunderPct] = await Promise.all([
    read('windAloft'),
    read('lowWinds'),
    read('dewpoint'),
    read('temp'),
    read('cin').catch(() => 0),
    read('thunder').catch(() => undefined),
  ]);
  const winds = {
    shear06Ms: SHEAR06_PER_WIND_ALOFT * windAloft,
    srh01: GEOMET_MODELS[model].srh01(lowWinds),
  };
  const environment = { ...airFrom({ mlcape, mlcin, tempC, dewpointC, ...winds }), thunderPct };
  return { model, runMs, timeMs, environment };
}
