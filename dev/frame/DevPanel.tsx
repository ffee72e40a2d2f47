import { useState, type ReactNode } from 'react';
import { SCENARIOS, type Scenario } from '../demo/scenario';
import { readOption, writeOption } from '../devOptions';
import { DEV_PANEL_ID } from '../ports/browserLocation';

export const PREVIEW_PATH = '/dev/glance';

const DESCRIPTIONS: Record<Scenario, string> = {
  severe: 'A tornado day, at any place',
  quiet: 'Calm, with no alerts',
  offline: 'No connection',
  errors: 'Every source answers 503',
  live: 'The real services',
};

function switchScenario(scenario: Scenario): void {
  writeOption('scenario', scenario);
  location.reload();
}

function resetApp(): void {
  localStorage.clear();
  sessionStorage.clear();
  location.assign('/');
}

export function DevPanel({ scenario }: { scenario: Scenario }): ReactNode {
  const [isDenied, setIsDenied] = useState(readOption('location') === 'denied');
  const [fix, setFix] = useState(isDenied ? '' : readOption('location'));

  function setLocation(nextFix: string, nextIsDenied: boolean): void {
    setFix(nextFix);
    setIsDenied(nextIsDenied);
    writeOption('location', nextIsDenied ? 'denied' : nextFix);
  }

  return (
    <aside id={DEV_PANEL_ID} popover="auto" aria-label="Dev panel">
      <fieldset>
        <legend>Scenario</legend>
        {SCENARIOS.map(option => (
          <label key={option}>
            <input
              type="radio"
              name="scenario"
              checked={option === scenario}
              onChange={() => switchScenario(option)}
            />
            <b>{option}</b> <span>{DESCRIPTIONS[option]}</span>
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <label>
          Fix (lat,lon)
          <input
            type="text"
            value={fix}
            disabled={isDenied}
            onChange={event => setLocation(event.target.value, false)}
          />
        </label>
        <label>
          <input
            type="checkbox"
            checked={isDenied}
            onChange={event => setLocation(fix, event.target.checked)}
          />
          Deny location permission
        </label>
      </fieldset>
      <a href={PREVIEW_PATH}>Widgets, watch and voice</a>
      <button onClick={resetApp}>Reset app</button>
      {scenario !== 'live' && (
        <p>
          Weather here is made up; the tornado history is real. Past warnings come from recordings, whose tags
          are incomplete.
        </p>
      )}
    </aside>
  );
}
