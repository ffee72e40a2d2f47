import type { Bounds, Point, Polygon, Position } from '../../../utils/geo/point';
import type { FootprintBand } from '../../../utils/tornadoes/tornado';
import type { TrackSet } from '../../../utils/tornadoes/trackSet';
import type { Playback, ReplayScene } from './replayProtocol';

/** A polygon: a warning, an outlook area or a discussion. */
export interface MapArea {
  id: string;
  area: Polygon[];
  fill: string;
  fillOpacity: number;
  stroke: string;
  width: number;
  dash?: number[];
  /** Hatching, from sparse to dense. */
  hatch?: 1 | 2 | 3;
  badge?: { text: string; fill: string; ink: string };
}

export interface MapMarker {
  id: string;
  point: Point;
  /** `place` is the user's dot, `start` a ring, `end` a disc, and `report` a disc in `color` that holds `letter`. */
  look: 'place' | 'start' | 'end' | 'report';
  label?: string;
  color?: string;
  letter?: string;
}

/** What a map shows. Each part is sent again only when its identity changes, so memoize them. */
export interface MapScene {
  /** The map moves to fit these bounds whenever they change. */
  frame?: Bounds;
  tracks?: TrackSet;
  /** A search radius. The map is dimmed outside it. */
  ring?: { centre: Point; radiusKm: number; label: string };
  footprint?: FootprintBand[];
  /** One path drawn above the rest: the picked tornado, or the subject of Event Detail. */
  path?: { line: Position[]; color: string };
  /** Later ones are drawn on top. */
  areas?: MapArea[];
  markers?: MapMarker[];
  /** Raster tile templates, one a frame. All are loaded, and the one at `shown` is visible. */
  radar?: { frames: string[]; shown: number; credit: string };
  replay?: ReplayScene;
  playback?: Playback;
}

export interface MapPress {
  point: Point;
  /** How far a fingertip reaches at this zoom. */
  reachKm: number;
  /** The ids of the markers, replayed tornadoes and areas under the finger, topmost first. */
  ids: string[];
}
