import CheapRuler from 'cheap-ruler';
import { distanceKm } from '../../../src/utils/geo/distance';
import { toPoint, toPosition, type Point, type Position } from '../../../src/utils/geo/point';
import { endsOf, lengthOfKm } from './pathMeasures';
import type { Surveyable, SurveyLine } from './surveyShape';
import { trackAxis, type TrackAxis } from './trackAxis';

export interface SurveyedTrack {
  /** From touchdown to end. */
  path: Position[];
  /** The survey covers only part of it. The rest runs straight to the recorded ends. */
  isExtended: boolean;
}

/** Survey and record may differ by this much at either end: in km, or as a share of the length if that is more. */
const END_SLACK = { km: 1.5, share: 0.05 };

/** A few lines trace the edge of the damage, out and back again. One side stands for the track. */
function oneWay(line: Position[], { offsetOf, lengthKm }: TrackAxis): Position[] {
  const originKm = offsetOf(endsOf(line)[0]).alongKm;
  const progressKm = line.map(vertex => Math.abs(offsetOf(vertex).alongKm - originKm));
  const farthestKm = Math.max(...progressKm);
  const returns = Number(progressKm.at(-1)) < Math.min(farthestKm, lengthKm) / 10;
  return returns ? line.slice(0, progressKm.indexOf(farthestKm) + 1) : line;
}

/** Lines in their order along the track, each pointing forward. One that mostly repeats a longer one is left out. */
function joinStretches(lines: Position[][], { offsetOf }: TrackAxis): Position[] {
  const stretches = lines.map(line => {
    const [first, last] = endsOf(line);
    const [a, b] = [offsetOf(first).alongKm, offsetOf(last).alongKm];
    return { path: a <= b ? line : line.toReversed(), middleKm: (a + b) / 2, spanKm: Math.abs(b - a) };
  });
  return stretches
    .sort((a, b) => b.spanKm - a.spanKm)
    .filter(({ middleKm }, index) =>
      stretches.slice(0, index).every(longer => Math.abs(middleKm - longer.middleKm) > longer.spanKm / 2),
    )
    .sort((a, b) => a.middleKm - b.middleKm)
    .flatMap(({ path }) => path);
}

function farthestFrom(start: Point, points: Point[]): Point {
  return points.reduce((a, b) => (distanceKm(start, a) > distanceKm(start, b) ? a : b));
}

/** Makes one track of a tornado's survey lines, which may be drawn backward, stop short or run on. */
export function surveyedTrack(surveyLines: SurveyLine[], tornado: Surveyable): SurveyedTrack {
  const lines = surveyLines.map(line => line.path);
  const { start, lengthKm } = tornado;
  const end = tornado.end ?? farthestFrom(start, lines.flatMap(endsOf).map(toPoint));
  const axis = trackAxis(start, end);
  const joined = joinStretches(
    lines.map(line => oneWay(line, axis)),
    axis,
  );
  const recordedKm = lengthKm ?? axis.lengthKm;
  const slackKm = Math.max(END_SLACK.km, END_SLACK.share * recordedKm);
  const excessKm = lengthOfKm(joined) - recordedKm;
  const [first, last] = endsOf(joined);
  const lateKm = axis.offsetOf(first).alongKm;
  const earlyKm = axis.lengthKm - axis.offsetOf(last).alongKm;

  if (excessKm > slackKm && Math.min(lateKm, earlyKm) < -slackKm) {
    const path = new CheapRuler(start.lat).lineSlice(toPosition(start), toPosition(end), joined);
    return { path, isExtended: false };
  }
  const isShort = excessKm < -slackKm;
  const path = [
    ...(isShort && lateKm > slackKm ? [toPosition(start)] : []),
    ...joined,
    ...(isShort && earlyKm > slackKm ? [toPosition(end)] : []),
  ];
  return { path, isExtended: path.length > joined.length };
}
