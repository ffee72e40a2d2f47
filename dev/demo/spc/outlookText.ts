import { periodText } from '../../../src/utils/outlooks/forecastDiscussion';
import type { DemoWorld } from '../scenario';
import { outlookIssue } from './outlookIssue';

const FORECASTS = {
  severe: `...SEVERE THUNDERSTORMS ARE EXPECTED FROM THE SOUTHERN PLAINS TO THE
TENNESSEE VALLEY...

...SUMMARY...
Supercells with tornadoes, very large hail and damaging gusts are
expected in the afternoon and evening. Isolated severe storms are
possible across the rest of the country.

...Southern and Central Plains...
A deep trough will cross the Rockies while Gulf moisture streams
north ahead of a dryline. Once the cap gives way, storms should
quickly become supercells. The tornado threat will peak toward
sunset, as the low-level jet strengthens.

...Tennessee Valley to the Mid-Atlantic...
Storms along a warm front should grow into lines, with damaging
gusts and a few embedded tornadoes lasting into the night.`,
  quiet: `...NO SEVERE THUNDERSTORM AREAS FORECAST...

...SUMMARY...
High pressure will keep most of the country dry and stable. A few
ordinary thunderstorms are possible, mainly in the East.`,
};

export function outlookText(day: number, { weather, nowMs }: DemoWorld): string {
  return `
000
SWODY${day}

Day ${day} Convective Outlook
Demo data. No forecaster wrote this.

Valid ${periodText(outlookIssue(day, nowMs))}

${FORECASTS[weather]}

$$
`;
}
