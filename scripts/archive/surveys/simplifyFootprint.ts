import type { Position } from '../../../src/utils/geo/point';
import { simplifyLine } from '../../../src/utils/geo/simplifyLine';
import type { FootprintBand } from '../../../src/utils/tornadoes/tornado';

const MIN_RING_VERTICES = 4;

/** The worst damage can be a single lot, which must not shrink to a line. */
function simplifyRing(ring: Position[], toleranceM: number): Position[] {
  const simpler = simplifyLine(ring, toleranceM);
  return simpler.length >= MIN_RING_VERTICES ? simpler : ring;
}

export function simplifyFootprint(bands: FootprintBand[], toleranceM: number): FootprintBand[] {
  return bands.map(({ level, area }) => ({
    level,
    area: area.map(polygon => polygon.map(ring => simplifyRing(ring, toleranceM))),
  }));
}
