import type { Polygon, Position } from '../../../src/utils/geo/point';
import type { RatingLevel } from '../../../src/utils/tornadoes/rating';
import type { ShapeSource, TornadoEvent } from '../../../src/utils/tornadoes/tornado';

export interface SurveyLine {
  /** The survey service's `objectid`. Null in a file from elsewhere. */
  id: number | null;
  /** Often hours off, as when a local time was entered as UTC. */
  timeMs: number;
  path: Position[];
}

export interface SurveyOutline {
  id: number | null;
  timeMs: number;
  level: RatingLevel | null;
  area: Polygon[];
  source: ShapeSource;
}

/** What matching reads of a tornado, and what a survey may change. */
export type Surveyable = Pick<
  TornadoEvent,
  | 'country'
  | 'startTimeMs'
  | 'rating'
  | 'start'
  | 'end'
  | 'lengthKm'
  | 'widthM'
  | 'trackQuality'
  | 'trackGeo'
  | 'footprintGeo'
  | 'shapeSource'
>;
