import { decodePath } from '../geo/pathCodec';
import type { Bounds, Position } from '../geo/point';
import type { RatingLevel } from './rating';
import type { TrackSet } from './trackSet';

export const SQUARE_SIZE = 200;
export const CONTINENT_SIZE = { width: 1000, height: 660 };
export const CONTINENT_MIN_LEVEL = 3;

export type Projection = (position: Position) => [x: number, y: number];

/** Tracks as SVG path data, weakest first. */
export type Sketch = { level: RatingLevel | null; d: string }[];

export interface ArchiveSketches {
  continent: { land: string; borders: string; tracks: Sketch; trackCount: number };
  outbreaks: Partial<Record<string, Sketch>>;
}

/** Centres the bounds in the square, keeping shapes true. */
export function fitSquare([west, south, east, north]: Bounds): Projection {
  const [midLon, midLat] = [(west + east) / 2, (south + north) / 2];
  const narrowing = Math.cos((midLat * Math.PI) / 180);
  const scale = SQUARE_SIZE / (Math.max((east - west) * narrowing, north - south) || 1);
  return ([lon, lat]) => [
    SQUARE_SIZE / 2 + (lon - midLon) * narrowing * scale,
    SQUARE_SIZE / 2 - (lat - midLat) * scale,
  ];
}

/** A line of one vertex takes a step of no length, which a round cap draws as a dot. */
function sketchLine(line: Position[], project: Projection): string {
  const numbers = line.flatMap(project).map(Math.round);
  const steps = numbers.slice(2).map((number, index) => number - (numbers[index] ?? 0));
  return `M${numbers.slice(0, 2).join(' ')}l${steps.join(' ') || '0 0'}`;
}

export function sketchLines(lines: Position[][], project: Projection): string {
  return lines.map(line => sketchLine(line, project)).join('');
}

export function sketchTracks(tracks: TrackSet, project: Projection): Sketch {
  return tracks.map(({ level, paths }) => ({ level, d: sketchLines(paths.map(decodePath), project) }));
}
