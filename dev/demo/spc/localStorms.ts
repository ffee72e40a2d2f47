import CheapRuler from 'cheap-ruler';
import { toPosition, type Position } from '../../../src/utils/geo/point';
import { stormDayStartMs } from '../../../src/utils/outlooks/stormDay';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time/durations';
import { utcDigits } from '../../../src/utils/time/utcText';
import type { DemoWorld } from '../scenario';
import { stormCentre } from '../weather/demoAlerts';

type OffsetKm = [east: number, north: number];
type Report = [minutesAgo: number, offset: OffsetKm, magnitude: string, comment: string];

const REPORTS: Record<string, Report[]> = {
  F_Scale: [[38, [-74, -52], 'UNK', 'Spotters saw a brief tornado over open fields.']],
  Speed: [
    [22, [-38, 44], '64', 'Measured at an airport.'],
    [71, [-88, 18], 'UNK', 'Trees and power lines are down.'],
  ],
  Size: [
    [14, [-30, -31], '175', 'Golf ball size hail.'],
    [47, [-58, -12], '100', 'Quarter size hail covered the ground.'],
    [96, [-118, -84], '275', 'Hail broke windshields.'],
  ],
};

// prettier-ignore
const DISCUSSION_CORNERS: OffsetKm[] = [
  [-105, -70], [-85, 15], [-30, 78], [45, 100], [88, 62], [70, -20], [10, -85], [-65, -105], [-105, -70],
];

export const MESOSCALE_TEXT = `Mesoscale Discussion 0001
Demo data. No forecaster wrote this.

Concerning...Tornado Watch 1...

SUMMARY...Supercells are moving into a humid, strongly sheared air
mass. The tornado threat will grow over the next two hours.

ATTN...WFO...
`;

const clockAt = (timeMs: number): string => utcDigits(timeMs).slice(8);

/** Null when there are no storms for the Storm Prediction Center to write about. */
function stormOffsets({ weather }: DemoWorld): ((offset: OffsetKm) => Position) | null {
  if (weather === 'quiet' || stormCentre?.agency !== 'US') return null;
  const { point } = stormCentre;
  return offset => new CheapRuler(point.lat).offset(toPosition(point), ...offset);
}

export function reportsFile(daysAgo: number, world: DemoWorld): string {
  const locate = stormOffsets(world);
  const dayMs = stormDayStartMs(world.nowMs) - daysAgo * DAY_MS;
  const row = ([minutesAgo, offset, magnitude, comment]: Report): string[] => {
    const timeMs = world.startedAtMs - minutesAgo * MINUTE_MS;
    if (locate === null || stormDayStartMs(timeMs) !== dayMs) return [];
    const [lon, lat] = locate(offset).map(degrees => degrees.toFixed(2));
    return [`${clockAt(timeMs)},${magnitude},Sampleton,Demo,US,${lat},${lon},${comment} (Demo data)`];
  };
  return Object.entries(REPORTS)
    .flatMap(([column, reports]) => [
      `Time,${column},Location,County,State,Lat,Lon,Comments`,
      ...reports.flatMap(row),
    ])
    .join('\n');
}

export function mesoscaleLayer(world: DemoWorld): string {
  const locate = stormOffsets(world);
  if (locate === null)
    return JSON.stringify({ features: [{ attributes: { name: 'NoArea', folderpath: null } }] });
  const attributes = {
    name: 'MD 0001',
    folderpath: `MD 0001 Active Till ${clockAt(world.startedAtMs + 105 * MINUTE_MS)} UTC`,
    idp_filedate: world.startedAtMs - 20 * MINUTE_MS,
  };
  return JSON.stringify({
    features: [{ attributes, geometry: { rings: [DISCUSSION_CORNERS.map(locate)] } }],
  });
}
