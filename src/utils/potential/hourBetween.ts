import { lerp, ramp } from '../numbers/interpolation';
import type { ModelEnvironment } from './environment';
import type { ModelHour } from './modelHour';

/** In order of time. */
export type ModelSteps = [ModelHour, ...ModelHour[]];

/** An hour interpolated between the steps around it. Beyond them it repeats the nearest. */
export function hourBetween(steps: ModelSteps, timeMs: number): ModelHour {
  const before = steps.filter(step => step.timeMs <= timeMs).pop() ?? steps[0];
  const after = steps.find(step => step.timeMs >= timeMs) ?? before;
  const share = ramp(timeMs, before.timeMs, after.timeMs);
  const mix = (name: keyof ModelEnvironment): number | null => {
    const from = before.environment[name] ?? null;
    const to = after.environment[name] ?? null;
    return from === null || to === null ? (from ?? to) : lerp(from, to, share);
  };
  return {
    ...before,
    timeMs,
    environment: {
      mlcape: mix('mlcape'),
      mlcin: mix('mlcin'),
      shear06Ms: mix('shear06Ms'),
      srh01: mix('srh01'),
      dewpointC: mix('dewpointC'),
      lclM: mix('lclM'),
      thunderPct: mix('thunderPct'),
    },
  };
}
