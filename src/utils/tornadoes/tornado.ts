import type { Point, Polygon, Position } from '../geo/point';
import type { Country } from '../places/place';
import type { Rating, RatingLevel } from './rating';

export const TORNADO_SOURCES = ['spc', 'ncei', 'eccc', 'ntp'] as const;
export const TRACK_QUALITIES = ['surveyed', 'centerline', 'endpoints'] as const;
export const SHAPE_SOURCES = ['nwsSurvey', 'unofficialSurvey', 'countySegments'] as const;

export type TornadoSource = (typeof TORNADO_SOURCES)[number];
export type TrackQuality = (typeof TRACK_QUALITIES)[number];

/** Who drew the track or the footprint. */
export type ShapeSource = (typeof SHAPE_SOURCES)[number];

/** The plain facts of one tornado: a row of the catalogue. Null means not on record. */
export interface TornadoRecord {
  id: string;
  country: Country;
  /** Its common name, such as "Bridge Creek–Moore, OK". */
  name: string | null;
  /** The town it is titled after when it has no name, such as "Moore, OK". */
  nearPlace: string;
  timeZone: string;
  /** Local noon when `isTimeKnown` is false, and then never shown as a time. */
  startTimeMs: number;
  isTimeKnown: boolean;
  endTimeMs: number | null;
  rating: Rating;
  /** The agency worked the rating out years later, from the loss and the length of the path. */
  isRatingEstimated: boolean;
  start: Point;
  /** The recorded touchdown lies far outside its state, so `start` is the middle of the recorded county. */
  isStartEstimated: boolean;
  /** Null when only the touchdown is on record. */
  end: Point | null;
  /** The end was worked out from length and bearing. */
  isEndEstimated: boolean;
  lengthKm: number | null;
  widthM: number | null;
  fatalities: number | null;
  injuries: number | null;
  /** In dollars of that country and year. */
  propertyLoss: number | null;
  source: TornadoSource;
  isPreliminary: boolean;
  trackQuality: TrackQuality;
  outbreakId: string | null;
}

/** The ground that a survey gave one damage rating. */
export interface FootprintBand {
  level: RatingLevel | null;
  area: Polygon[];
}

/** A tornado with its shapes. */
export interface TornadoEvent extends TornadoRecord {
  /** From touchdown to end. Null when `trackQuality` is "endpoints". */
  trackGeo: Position[] | null;
  /** Weakest band first. */
  footprintGeo: FootprintBand[] | null;
  shapeSource: ShapeSource | null;
  /** This copy came from the user's downloads, not from the archive. */
  downloaded: boolean;
}

export interface Outbreak {
  id: string;
  name: string;
  /** First and last local day, as YYYY-MM-DD. */
  startDate: string;
  endDate: string;
  countries: Country[];
  /** Totals of the whole outbreak, however many of its tornadoes are on hand. */
  tornadoCount: number;
  fatalities: number;
  injuries: number;
  topRating: Rating;
  /** The tornadoes on hand. */
  eventIds: string[];
}
