import type { Point } from '../../../utils/geo/point';

const RADIANS = Math.PI / 180;
const EARTH_RADIUS_CELLS = 6_371_229 / 3000;
const TRUE_LAT = 38.5;
const CENTRAL_LON = -97.5;
const FIRST_CELL: Point = { lat: 21.138123, lon: -122.719528 };
const COLUMNS = 1799;
const ROWS = 1059;
const MARGIN_CELLS = 15;

const CONE = Math.sin(TRUE_LAT * RADIANS);

const stretch = (lat: number): number => Math.tan((45 + lat / 2) * RADIANS) ** CONE;

/** The model's Lambert conformal projection, in cells. */
function project({ lat, lon }: Point): { x: number; y: number } {
  const radius =
    (EARTH_RADIUS_CELLS * Math.cos(TRUE_LAT * RADIANS) * stretch(TRUE_LAT)) / (CONE * stretch(lat));
  const angle = CONE * (((lon - CENTRAL_LON + 540) % 360) - 180) * RADIANS;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

const isWithin = (index: number, count: number): boolean =>
  index >= MARGIN_CELLS && index <= count - 1 - MARGIN_CELLS;

/** Asked for a box off its grid, the filter sends the whole country. */
export function isInHrrrDomain(point: Point): boolean {
  const origin = project(FIRST_CELL);
  const { x, y } = project(point);
  return isWithin(x - origin.x, COLUMNS) && isWithin(y - origin.y, ROWS);
}
