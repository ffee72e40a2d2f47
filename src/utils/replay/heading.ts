import { bearingDeg } from '../geo/distance';
import type { Point } from '../geo/point';
import { kmAtTime, pointAtKm, type Passage } from './passage';

const MAX_REACH_KM = 10;
const REACH_SHARE_OF_PATH = 0.4;
const SAMPLES = 16;

function middleOfStretch(passage: Passage, fromKm: number, reachKm: number): Point {
  const middle = { lat: 0, lon: 0 };
  for (let sample = 1; sample <= SAMPLES; sample++) {
    const { lat, lon } = pointAtKm(passage, fromKm + (reachKm * sample) / SAMPLES);
    middle.lat += lat / SAMPLES;
    middle.lon += lon / SAMPLES;
  }
  return middle;
}

/**
 * The direction from the stretch behind to the stretch ahead, which eases into a bend and ignores
 * a small loop. Null for a touchdown with no path.
 */
export function headingDegAt(passage: Passage, timeMs: number): number | null {
  if (passage.lengthKm === 0) return null;
  const km = kmAtTime(passage, timeMs);
  const reachKm = Math.min(MAX_REACH_KM, passage.lengthKm * REACH_SHARE_OF_PATH);
  return bearingDeg(middleOfStretch(passage, km, -reachKm), middleOfStretch(passage, km, reachKm));
}
