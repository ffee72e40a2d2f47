import { utcDigits } from '../../../src/utils/time/utcText';
import type { DemoWorld } from '../scenario';
import { outlookIssue } from './outlookIssue';
import { riskShape } from './riskShapes';

type Level = [depth: number, label: string, fill: string, stroke: string];

interface Feature {
  geometry: object;
  properties: object;
}

const HATCHED: Level[] = [
  [2, 'CIG1', '#888888', '#000000'],
  [3, 'CIG2', '#888888', '#000000'],
];
const CHANCES: Level[] = [
  [0, '0.05', '#C5A392', '#8B4726'],
  [1, '0.15', '#FFEB7F', '#FF9600'],
  [2, '0.30', '#FF7F7F', '#FF0000'],
  [3, '0.45', '#FF7FFF', '#FF00FF'],
];

const LEVELS: Partial<Record<string, Level[]>> = {
  cat: [
    [-1, 'TSTM', '#C1E9C1', '#55BB55'],
    [0, 'MRGL', '#66A366', '#005500'],
    [1, 'SLGT', '#FFE066', '#DDAA00'],
    [2, 'ENH', '#FFA366', '#FF6600'],
    [3, 'MDT', '#E06666', '#CC0000'],
    [4, 'HIGH', '#EE99EE', '#CC00CC'],
  ],
  torn: [
    [0, '0.02', '#79BA7A', '#1A731D'],
    [1, '0.05', '#BD998A', '#7F3F27'],
    [2, '0.10', '#FFE481', '#FD8A2B'],
    [3, '0.15', '#FF8080', '#FF0000'],
    [4, '0.30', '#FF7FFF', '#FF00FF'],
    ...HATCHED,
  ],
  wind: [...CHANCES.slice(0, 3), ...HATCHED.slice(0, 1)],
  hail: [...CHANCES, ...HATCHED],
  prob: CHANCES,
  cigprob: HATCHED,
};

const NO_AREA: Feature = {
  geometry: { type: 'GeometryCollection', geometries: [] },
  properties: { DN: 0, LABEL: 'Less Than 2% All Areas', fill: '', stroke: '' },
};

function area([, LABEL, fill, stroke]: Level, coordinates: unknown): Feature {
  return { geometry: { type: 'MultiPolygon', coordinates }, properties: { LABEL, fill, stroke } };
}

/** The threat eases by one level a day. */
function severeAreas(levels: Level[], day: number): Feature[] {
  const drawn = levels.filter(([depth]) => depth <= 5 - day);
  return drawn.map((level, index) => {
    const hasNext = drawn[index + 1]?.[0] === level[0] + 1;
    return area(level, riskShape(level[0], day, hasNext));
  });
}

function quietAreas(levels: Level[], day: number): Feature[] {
  return levels
    .filter(([, label]) => label === 'TSTM')
    .map(level => area(level, riskShape(1, day, false).slice(1)));
}

/** A `.nolyr.geojson` file, such as day 1's "torn". */
export function outlookFile(day: number, layer: string, { weather, nowMs }: DemoWorld): string {
  const { issuedAtMs, validFromMs, validToMs } = outlookIssue(day, nowMs);
  const times = { ISSUE: utcDigits(issuedAtMs), VALID: utcDigits(validFromMs), EXPIRE: utcDigits(validToMs) };
  const areas = (weather === 'severe' ? severeAreas : quietAreas)(LEVELS[layer] ?? [], day);
  const features = (areas.length > 0 ? areas : [NO_AREA]).map(({ geometry, properties }) => ({
    type: 'Feature',
    geometry,
    properties: { ...properties, ...times },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
