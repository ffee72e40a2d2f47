import type { Location, LocationFix } from '../../src/api/ports';
import { readOption } from '../devOptions';

export const DEV_PANEL_ID = 'dev-panel';

function fixFromPanel(): LocationFix {
  const option = readOption('location');
  if (option === 'denied') return { status: 'denied' };
  const [lat = NaN, lon = NaN] = option.split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? { status: 'found', point: { lat, lon } }
    : { status: 'unavailable' };
}

/** The dev panel stands in for both the GPS and the system's settings. */
export const browserLocation: Location = {
  current: () => Promise.resolve(fixFromPanel()),
  openSettings: () => document.getElementById(DEV_PANEL_ID)?.showPopover(),
};
