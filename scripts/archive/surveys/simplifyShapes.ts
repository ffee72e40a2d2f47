import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import { roundPoint, toPoint, toPosition, type Position } from '../../../src/utils/geo/point';
import type { FootprintBand } from '../../../src/utils/tornadoes/tornado';
import { endsOf } from './pathMeasures';

/** About a metre. */
const DECIMALS = 5;
const MIN_RING_VERTICES = 4;

function rounded(position: Position): Position {
  return toPosition(roundPoint(toPoint(position), DECIMALS));
}

/** Drops the vertices that move a line by less than the tolerance. */
export function simplifyLine(line: Position[], toleranceM: number): Position[] {
  const [[, lat]] = endsOf(line);
  const [lonPerMetre, latPerMetre] = new CheapRuler(lat, 'meters').offset([0, 0], 1, 1);
  const inMetres = line.map(vertex => ({ x: vertex[0] / lonPerMetre, y: vertex[1] / latPerMetre }));
  return simplify(inMetres, toleranceM, true).map(({ x, y }) => rounded([x * lonPerMetre, y * latPerMetre]));
}

/** The worst damage can be a single lot, which must not shrink to a line. */
function simplifyRing(ring: Position[], toleranceM: number): Position[] {
  const simpler = simplifyLine(ring, toleranceM);
  return simpler.length >= MIN_RING_VERTICES ? simpler : ring.map(rounded);
}

export function simplifyFootprint(bands: FootprintBand[], toleranceM: number): FootprintBand[] {
  return bands.map(({ level, area }) => ({
    level,
    area: area.map(polygon => polygon.map(ring => simplifyRing(ring, toleranceM))),
  }));
}
