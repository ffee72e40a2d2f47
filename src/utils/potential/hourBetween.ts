import type { Air } from './environment';
import type { ModelHour } from './modelHour';
import { ramp } from './ramp';

/** In order of time. */
export type ModelSteps = [ModelHour, ...ModelHour[]];

/** An hour interpolated between the steps around it. Beyond them it repeats the nearest. */
export function hourBetween(steps: ModelSteps, timeMs: number): ModelHour {
  const before = steps.filter(step => step.timeMs <= timeMs).pop() ?? steps[0];
  const after = steps.find(step => step.timeMs >= timeMs) ?? before;
  const share = ramp(timeMs, before.timeMs, after.timeMs);
  const mix = (from: number, to: number): number => from + share * (to - from);
  const air = (name: keyof Air): number => mix(before.environment[name], after.environment[name]);
  const thunderFrom = before.environment.thunderPct ?? after.environment.thunderPct;
  return {
    ...before,
    timeMs,
    environment: {
      mlcape: air('mlcape'),
      mlcin: air('mlcin'),
      shear06Ms: air('shear06Ms'),
      srh01: air('srh01'),
      dewpointC: air('dewpointC'),
      lclM: air('lclM'),
      thunderPct:
        thunderFrom === undefined ? undefined : mix(thunderFrom, after.environment.thunderPct ?? thunderFrom),
    },
  };
}
