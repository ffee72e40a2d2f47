import type { Point, Polygon, Position } from '../../../src/utils/geo/point';
import { trackAxis, type AxisOffset } from './trackAxis';

const CUT_SPACING_KM = 0.4;
const MIN_CUTS = 6;

/** A footprint along less of the track than this says too little about its course. */
const MIN_COVERED_SHARE = 0.25;

/** The middle of the widest ring where a cut across the track meets it, if it meets any. */
function middleOfCut(rings: AxisOffset[][], alongKm: number): AxisOffset[] {
  const chords = rings.flatMap(ring => {
    const crossings: number[] = [];
    ring.reduce((from, to) => {
      if (from.alongKm < alongKm !== to.alongKm < alongKm) {
        const share = (alongKm - from.alongKm) / (to.alongKm - from.alongKm);
        crossings.push(from.acrossKm + share * (to.acrossKm - from.acrossKm));
      }
      return to;
    });
    return crossings.length > 0 ? { left: Math.min(...crossings), right: Math.max(...crossings) } : [];
  });
  const [widest] = chords.sort((a, b) => b.right - b.left - (a.right - a.left));
  return widest ? [{ alongKm, acrossKm: (widest.left + widest.right) / 2 }] : [];
}

/** Damage is ragged at its edges, and a tornado's course is not. */
function smooth(middles: AxisOffset[]): AxisOffset[] {
  return middles.map((middle, index) => {
    const [before = middle, after = middle] = [middles[index - 1], middles[index + 1]];
    const mean = (key: keyof AxisOffset): number => (before[key] + middle[key] + after[key]) / 3;
    return { alongKm: mean('alongKm'), acrossKm: mean('acrossKm') };
  });
}

/** A recorded end that lies beside the footprint rather than beyond it is only a coarse position, and is left out. */
function endBeyond(middle: AxisOffset | undefined, alongKm: number): AxisOffset[] {
  const isBeside = middle && Math.abs(middle.acrossKm) > Math.abs(middle.alongKm - alongKm) + CUT_SPACING_KM;
  return isBeside ? [] : [{ alongKm, acrossKm: 0 }];
}

/** A track down the middle of a footprint, carried on to the recorded ends. Null where it covers too little. */
export function centerline(footprint: Polygon[], start: Point, end: Point): Position[] | null {
  const axis = trackAxis(start, end);
  const rings = footprint.flatMap(([outer]) => (outer ? [outer.map(axis.offsetOf)] : []));
  const cutCount = Math.max(MIN_CUTS, Math.round(axis.lengthKm / CUT_SPACING_KM));
  const middles = Array.from({ length: cutCount }, (_, cut) =>
    middleOfCut(rings, ((cut + 1) / (cutCount + 1)) * axis.lengthKm),
  ).flat();
  if (middles.length < MIN_COVERED_SHARE * cutCount) return null;
  return [...endBeyond(middles[0], 0), ...smooth(middles), ...endBeyond(middles.at(-1), axis.lengthKm)].map(
    axis.positionAt,
  );
}
