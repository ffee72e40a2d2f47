import { HOUR_MS } from '../src/utils/time/durations';
import { SCENARIOS, type Scenario } from './demo/scenario';

/** The dev panel's switches. Each can also be set in the address, and lasts as long as the tab. */
const DEFAULTS = {
  scenario: 'severe',
  /** "lat,lon" or "denied". */
  location: '35.222,-97.439',
};

type Option = keyof typeof DEFAULTS;

export function readOption(name: Option): string {
  return sessionStorage.getItem(name) ?? DEFAULTS[name];
}

export function writeOption(name: Option, value: string): void {
  sessionStorage.setItem(name, value);
}

/** Moves the switches out of the address, which the app then reads as a link. */
export function takeOptionsFromAddress(): void {
  const url = new URL(location.href);
  for (const name of Object.keys(DEFAULTS) as Option[]) {
    const value = url.searchParams.get(name);
    if (value === null) continue;
    writeOption(name, value);
    url.searchParams.delete(name);
    history.replaceState(null, '', url);
  }
}

export function currentScenario(): Scenario {
  return SCENARIOS.find(scenario => scenario === readOption('scenario').toLowerCase()) ?? 'severe';
}

/** Holds across reloads, so that a demo alert keeps its id and its countdown, and starts over after an hour. */
export function scenarioStartMs(): number {
  const storedMs = Number(sessionStorage.getItem('scenarioStartMs'));
  const startMs = Math.abs(Date.now() - storedMs) < HOUR_MS ? storedMs : Date.now();
  sessionStorage.setItem('scenarioStartMs', String(startMs));
  return startMs;
}
