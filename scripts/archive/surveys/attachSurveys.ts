import { roundPoint, toPoint } from '../../../src/utils/geo/point';
import { simplifyLine } from '../../../src/utils/geo/simplifyLine';
import { RATING_LEVELS, ratingLevel, type RatingLevel } from '../../../src/utils/tornadoes/rating';
import type { FootprintBand } from '../../../src/utils/tornadoes/tornado';
import type { SourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';
import { centerline } from './centerline';
import { matchLines } from './matchLines';
import { matchOutlines } from './matchOutlines';
import { indexTornadoes } from './nearbyTornadoes';
import { parseSurveys } from './parseSurveys';
import { endsOf } from './pathMeasures';
import { simplifyFootprint } from './simplifyFootprint';
import { surveyedTrack, type SurveyedTrack } from './surveyedTrack';
import type { Surveyable, SurveyOutline } from './surveyShape';

const TRACK_TOLERANCE_M = 10;
const FOOTPRINT_TOLERANCE_M = 8;
const RECORD_DECIMALS = 4;

/** Weakest first, since stronger bands lie on top. An unrated outline is kept only where there is no other. */
function toBands(outlines: SurveyOutline[]): FootprintBand[] {
  const levels = outlines.every(({ level }) => level === null) ? [null] : RATING_LEVELS;
  return levels
    .map(level => ({
      level,
      area: outlines.flatMap(outline => (outline.level === level ? outline.area : [])),
    }))
    .filter(band => band.area.length > 0);
}

/** A survey's ratings are preliminary, so none may exceed the tornado's final one. */
function capLevel(outline: SurveyOutline, top: RatingLevel | null): SurveyOutline {
  return top !== null && outline.level !== null && outline.level > top ? { ...outline, level: top } : outline;
}

function footprintFields(outlines: SurveyOutline[], { start, end, rating }: Surveyable): Partial<Surveyable> {
  const bands = toBands(outlines.map(outline => capLevel(outline, ratingLevel(rating))));
  const ground = bands.flatMap(band => band.area);
  const path = end && centerline(ground, start, end);
  return {
    footprintGeo: simplifyFootprint(bands, FOOTPRINT_TOLERANCE_M),
    shapeSource: outlines[0]?.source,
    ...(path && { trackQuality: 'centerline', trackGeo: simplifyLine(path, TRACK_TOLERANCE_M) }),
  };
}

function trackFields({ path, isExtended }: SurveyedTrack, { end }: Surveyable): Partial<Surveyable> {
  // A line of two vertices says no more than the recorded ends do.
  if (path.length === 2) return {};
  const trackGeo = simplifyLine(path, TRACK_TOLERANCE_M);
  return {
    trackGeo,
    trackQuality: isExtended ? 'centerline' : 'surveyed',
    shapeSource: 'nwsSurvey',
    end: end ?? roundPoint(toPoint(endsOf(trackGeo)[1]), RECORD_DECIMALS),
  };
}

/** Gives U.S. tornadoes their surveyed tracks and footprints. */
export function attachSurveys<Tornado extends Surveyable>(
  events: Tornado[],
  files: SourceFile[],
  tally: Tally,
): Tornado[] {
  const { lines, outlines } = parseSurveys(files, tally);
  const findTornadoes = indexTornadoes(events.filter(event => event.country === 'US'));

  const linesOf = matchLines(lines, findTornadoes);
  const tracks = new Map([...linesOf].map(([event, own]) => [event, surveyedTrack(own, event)]));
  const outlinesOf = matchOutlines(outlines, findTornadoes, event => tracks.get(event)?.path);
  const matchedCount = [...linesOf.values(), ...outlinesOf.values()].flat().length;
  tally.add('Survey shapes left out, no tornado on record', lines.length + outlines.length - matchedCount);

  return events.map(event => {
    const [own, track] = [outlinesOf.get(event), tracks.get(event)];
    if (!own && !track) return event;
    return { ...event, ...(own && footprintFields(own, event)), ...(track && trackFields(track, event)) };
  });
}
