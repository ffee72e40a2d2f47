import type { CenterZoomBearing, MapLibreMap } from 'maplibre-gl';
import { boundsOf } from '../../../../../utils/geo/bounds';
import { toPosition, type Bounds } from '../../../../../utils/geo/point';
import { pointAtTime } from '../../../../../utils/replay/passage';
import type { ReplayTornado } from '../../replayProtocol';
import type { Stage } from '../stage';
import type { Moment, ReplayPart } from './moment';
import { whenChanged } from './whenChanged';

const MARGIN_PX = 24;
const CLOSEST_ZOOM = 11;
/** About one warning fills the screen. A path too long to fit at this zoom is followed instead. */
const FOLLOWING_ZOOM = 8.2;
const TOUCHDOWN_ZOOM = 9;

function viewOf(map: MapLibreMap, bounds: Bounds, { tornadoes, timeMs }: Moment): CenterZoomBearing {
  const whole = map.cameraForBounds(bounds, { padding: MARGIN_PX, maxZoom: CLOSEST_ZOOM }) ?? {};
  const [tornado] = tornadoes;
  if (tornado === undefined || tornadoes.length > 1) return whole;
  const center = pointAtTime(tornado, timeMs);
  if (tornado.lengthKm === 0) return { center, zoom: TOUCHDOWN_ZOOM };
  return (whole.zoom ?? 0) < FOLLOWING_ZOOM ? { center, zoom: FOLLOWING_ZOOM } : whole;
}

/** Keeps the replay in view on the flat map, until the user moves the map, and again once they recentre it. */
export function addFlatCamera({ map, state }: Stage): ReplayPart {
  let bounds: Bounds;
  /** The value of `recentreCount` when the user last moved the map. */
  let movedAtCount: number | null = null;
  // Moving the camera cancels a gesture that is just beginning.
  let isTouched = false;

  const takeOver = (): void => {
    movedAtCount = state.recentreCount;
  };
  map.on('movestart', ({ originalEvent }) => originalEvent && takeOver());
  map.on('wheel', takeOver);
  for (const type of ['pointerdown', 'pointerup', 'pointercancel'])
    window.addEventListener(type, () => (isTouched = type === 'pointerdown'));

  const measure = whenChanged((tornadoes: ReplayTornado[]) => {
    bounds = boundsOf(tornadoes.flatMap(({ waypoints }) => waypoints.map(toPosition)));
  });
  return moment => {
    measure(moment.tornadoes);
    if (moment.flyover) movedAtCount = null;
    else if (!isTouched && movedAtCount !== state.recentreCount) map.jumpTo(viewOf(map, bounds, moment));
  };
}
