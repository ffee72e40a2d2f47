import type { RatingLevel } from './rating';

/** The tornadoes of one rating, in the form that crosses to the map page fastest. */
export interface TrackGroup {
  level: RatingLevel | null;
  /** One encoded polyline a tornado. A touchdown with no path has a single vertex. */
  paths: string[];
}

/** Weakest first, which is the order to draw them in. */
export type TrackSet = TrackGroup[];
