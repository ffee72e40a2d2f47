import { NO_STORM_CAPE } from '../../../utils/potential/airIngredients';
import { hourBetween, type ModelSteps } from '../../../utils/potential/hourBetween';
import { floorToHours, forecastHours } from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { readGeometStep, readGeometValue } from './geometStep';
import type { ModelLoader } from './modelLoader';

const RDPS_FULL_STEPS_MS = [2 * HOUR_MS, 5 * HOUR_MS];
const GDPS_STEP_HOURS = 3;

/** Each value costs a request. So CAPE is read every hour, and the rest at two more steps only if it can matter. */
export const rdpsLoader: ModelLoader = {
  firstHour: (feeds, point, timeMs) => readGeometStep(feeds, { model: 'rdps', point, timeMs }),

  async laterHours(feeds, point, first) {
    const run = { model: 'rdps', point, runMs: first.runMs } as const;
    const capes = await Promise.all(
      forecastHours(first.timeMs)
        .slice(1)
        .map(async timeMs => {
          const { amount } = await readGeometValue(feeds, { ...run, timeMs, input: 'cape' });
          return { timeMs, mlcape: Math.max(amount, 0) };
        }),
    );
    const steps: ModelSteps = [first];
    if ([first.environment, ...capes].some(({ mlcape }) => (mlcape ?? 0) > NO_STORM_CAPE)) {
      for (const aheadMs of RDPS_FULL_STEPS_MS) {
        steps.push(await readGeometStep(feeds, { ...run, timeMs: first.timeMs + aheadMs }));
      }
    }
    return capes.map(({ timeMs, mlcape }) => {
      const hour = hourBetween(steps, timeMs);
      return { ...hour, environment: { ...hour.environment, mlcape } };
    });
  },
};

const nextGdpsStepMs = (hourMs: number): number =>
  floorToHours(hourMs + (GDPS_STEP_HOURS - 1) * HOUR_MS, GDPS_STEP_HOURS);

/** GDPS has a step only every third hour. */
export const gdpsLoader: ModelLoader = {
  async firstHour(feeds, point, timeMs) {
    const next = await readGeometStep(feeds, { model: 'gdps', point, timeMs: nextGdpsStepMs(timeMs) });
    if (next.timeMs === timeMs) return next;
    const pastMs = floorToHours(timeMs, GDPS_STEP_HOURS);
    const past = readGeometStep(feeds, { model: 'gdps', point, timeMs: pastMs, runMs: next.runMs });
    // GeoMet may already have dropped a step that is past.
    return hourBetween([await past.catch(() => next), next], timeMs);
  },

  async laterHours(feeds, point, first) {
    const hours = forecastHours(first.timeMs).slice(1);
    const steps: ModelSteps = [first];
    for (const timeMs of new Set(hours.map(nextGdpsStepMs))) {
      steps.push(await readGeometStep(feeds, { model: 'gdps', point, timeMs, runMs: first.runMs }));
    }
    return hours.map(timeMs => hourBetween(steps, timeMs));
  },
};
