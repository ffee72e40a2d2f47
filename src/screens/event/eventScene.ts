import { boundsAround, boundsOf } from '../../utils/geo/bounds';
import { distanceKm, distanceToPathKm } from '../../utils/geo/distance';
import { toPosition, type Bounds, type Position } from '../../utils/geo/point';
import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';
import { ratingLevel } from '../../utils/tornadoes/rating';
import { SEARCH_RADIUS_KM } from '../../utils/tornadoes/searchRadius';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { tornadoPath } from '../../utils/tornadoes/tornadoPath';
import type { MapScene } from '../shared/map/protocol';
import { placeMarker } from '../shared/places/placeMarker';
import { ratingLineColor } from '../shared/theme/ratingColors';
import type { Scheme } from '../shared/theme/theme';
import { endMarkers, peakMarkers } from './eventMarkers';

const TRACED_SHARE = 0.85;
const MARGIN_SHARE = { side: 0.12, bottom: 0.45 };

/** A touchdown or a short line has no detail to zoom in on, so the map shows where it was instead. */
const SURROUNDINGS_KM = 10;

function extentKm(positions: Position[]): number {
  const [west, south, east, north] = boundsOf(positions);
  return distanceKm({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Leaves room at the sides for the labels of the two ends, and below for the scale bar. */
function withMargins([west, south, east, north]: Bounds): Bounds {
  const sideDeg = (east - west) * MARGIN_SHARE.side;
  return [west - sideDeg, south - (north - south) * MARGIN_SHARE.bottom, east + sideDeg, north];
}

/** The map of one tornado, framed to take in the place that a link named, if that is near. */
export function eventScene(wording: Wording, event: TornadoEvent, scheme: Scheme, place?: Place): MapScene {
  const line = tornadoPath(event);
  const footprint = event.footprintGeo ?? [];
  const damage = footprint.flatMap(band => band.area.flat(2));
  // The line would hide the bands, so it is drawn only where they do not show the whole way.
  const isTraced = damage.length > 0 && extentKm(damage) >= TRACED_SHARE * extentKm(line);
  const places = place ? [placeMarker(place)] : [];
  const framed = places
    .map(({ point }) => point)
    .filter(point => distanceToPathKm(point, line) <= SEARCH_RADIUS_KM.standard);
  const shown = [...line, ...damage, ...framed.map(toPosition)];
  const isSpeck = damage.length === 0 && extentKm(shown) < SURROUNDINGS_KM / 2;
  return {
    frame: isSpeck ? boundsAround(event.start, SURROUNDINGS_KM) : withMargins(boundsOf(shown)),
    footprint,
    subject: line,
    path: isTraced ? undefined : { line, color: ratingLineColor(ratingLevel(event.rating), scheme) },
    markers: [...peakMarkers(wording, event, scheme), ...endMarkers(wording, event), ...places],
  };
}
