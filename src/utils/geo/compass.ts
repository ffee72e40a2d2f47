const POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
] as const;

export type CompassPoint = (typeof POINTS)[number];

/** The nearest point on a rose of 16 (wind) or 8 (spoken directions). */
export function compassPoint(bearingDeg: number, points: 8 | 16 = 16): CompassPoint {
  const step = Math.round((bearingDeg / 360) * points) % points;
  return POINTS.at(step * (POINTS.length / points)) ?? 'N';
}

/** The bearing of a point such as "SSE", or null for any other text. */
export function compassBearingDeg(letters: string): number | null {
  const index = POINTS.findIndex(point => point === letters);
  return index < 0 ? null : (index * 360) / POINTS.length;
}
