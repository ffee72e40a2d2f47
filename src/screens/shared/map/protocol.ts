import type { MapTiles, TileLayer } from '../../../api/mapPorts';
import type { MapStyle } from '../../../store/settingsSlice';
import type { Bounds, Point, Polygon, Position } from '../../../utils/geo/point';
import type { FootprintBand } from '../../../utils/tornadoes/tornado';
import type { TrackSet } from '../../../utils/tornadoes/trackSet';
import type { Scheme } from '../theme/theme';
import type { Playback, ReplayScene } from './replayProtocol';

export interface MapBadge {
  text: string;
  fill: string;
  ink: string;
}

/** A polygon: a warning, an outlook area or a discussion. */
export interface MapArea {
  id: string;
  area: Polygon[];
  fill: string;
  fillOpacity: number;
  stroke: string;
  width: number;
  /** The lengths of a dash and of a gap, in points. */
  dash?: number[];
  /** Hatching, from sparse to dense. */
  hatch?: 1 | 2 | 3;
  badge?: MapBadge;
}

export interface MapMarker {
  id: string;
  point: Point;
  /**
   * `place` is the user's dot, `start` a ring and `end` a disc. `report` is a disc in `color` that
   * holds `letter`, and `callout` a ring with a line down to its label in `color`.
   */
  look: 'place' | 'start' | 'end' | 'report' | 'callout';
  label?: string;
  color?: string;
  letter?: string;
}

export interface MapRadar extends Omit<TileLayer, 'address'> {
  /** Tile templates, one a frame. All are loaded, and the one at `shown` is visible. */
  frames: string[];
  shown: number;
}

/** What a map shows. Each part is sent again only when its identity changes, so memoize them. */
export interface MapScene {
  /** The map moves to fit these bounds whenever they change. */
  frame?: Bounds;
  /** More of the scene is on its way. The page starts meanwhile, but does not count as drawn. */
  isPartial?: boolean;
  tracks?: TrackSet;
  /** A search radius. The map is dimmed outside it. */
  ring?: { centre: Point; radiusKm: number; label: string };
  footprint?: FootprintBand[];
  /** One path drawn above the rest: the picked tornado, or the subject of Event Detail. */
  path?: { line: Position[]; color: string };
  /** The path of the one tornado that the map is about. The towns on it are named first. */
  subject?: Position[];
  /** Later ones are drawn on top. */
  areas?: MapArea[];
  markers?: MapMarker[];
  radar?: MapRadar;
  /** Drapes imagery on terrain, whatever the user's map style. */
  hasTerrain?: boolean;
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

export interface MapLook {
  /** The palette to draw with, which is the dark one over imagery. */
  scheme: Scheme;
  style: MapStyle;
  /** The screen's own palette, for the scale bar and the fade behind the status bar. */
  screenScheme: Scheme;
  pixelRatio: number;
  isMetric: boolean;
  isMotionReduced: boolean;
}

/** All that the app tells the page. */
export interface PageInput extends MapScene {
  look: MapLook;
  tiles: MapTiles;
  covered: { top: number; bottom: number };
  /** How many buttons are stacked in the lower right corner. */
  buttonCount: number;
  /** Each rise takes the camera back to `frame`. */
  recentreCount: number;
  /** The texts of the larger basemap assets, which follow once the scene is drawn. */
  basemap?: { detail: string; labels: string };
}

/** A message to the page: the parts that changed, with null for one that is gone. */
export type AppMessage = { [Part in keyof PageInput]?: PageInput[Part] | null };

/** By address, how each tile layer in use is doing. One that is still loading has no entry. */
export type TileStatus = Partial<Record<string, 'loaded' | 'failed'>>;

export type PageMessage =
  /** The page is listening, and knows nothing yet. */
  | { type: 'ready' }
  /** `lost` means that the system took its WebGL context away. */
  | { type: 'drawn' | 'noWebGl' | 'lost' }
  | { type: 'tileStatus'; status: TileStatus }
  | { type: 'press'; press: MapPress }
  | { type: 'longPress'; point: Point };
