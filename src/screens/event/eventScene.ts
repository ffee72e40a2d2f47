import { boundsOf } from '../../utils/geo/bounds';
import { distanceKm, distanceToPathKm } from '../../utils/geo/distance';
import { toPoint, toPosition, type Position } from '../../utils/geo/point';
import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';
import { ratingLevel, type Rating, type RatingLevel } from '../../utils/tornadoes/rating';
import { SEARCH_RADIUS_KM } from '../../utils/tornadoes/searchRadius';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { tornadoPath } from '../../utils/tornadoes/tornadoPath';
import type { MapMarker, MapScene } from '../shared/map/protocol';
import { ratingColors } from '../shared/theme/ratingColors';
import type { Scheme } from '../shared/theme/theme';
import { clockTimes } from './eventWords';

const TRACED_SHARE = 0.85;

/** A band's rating, on the scale that its tornado was rated on. */
export function bandRating({ rating }: TornadoEvent, level: RatingLevel | null): Rating {
  return level === null ? 'EFU' : `${rating.startsWith('F') ? 'F' : 'EF'}${level}`;
}

function lineColor(level: RatingLevel | null, scheme: Scheme): string {
  return ratingColors(level)[scheme === 'dark' ? 'lineOnDark' : 'lineOnLight'];
}

function endMarkers(wording: Wording, event: TornadoEvent): MapMarker[] {
  const { t } = wording;
  const times = clockTimes(wording, event);
  const [first = event.start, ...rest] = tornadoPath(event).map(toPoint);
  const last = rest.at(-1);
  const marker = (look: 'start' | 'end', point: MapMarker['point'], name: string): MapMarker => ({
    id: look,
    look,
    point,
    label: times[look] === null ? name : `${name} ${times[look]}`,
  });
  return last === undefined
    ? [marker('start', first, t('event:map.touchdown'))]
    : [
        marker('start', first, t('event:start')),
        marker('end', last, t(event.isEndEstimated ? 'event:estimatedEnd' : 'event:end')),
      ];
}

/** Points out the worst damage, which is often too small to see. A lone band says nothing of where that was. */
function peakMarkers({ t }: Wording, event: TornadoEvent, scheme: Scheme): MapMarker[] {
  const peak = event.footprintGeo?.slice(1).at(-1);
  const westToEast = peak?.area.flat(2).sort(([a], [b]) => a - b) ?? [];
  const middle = westToEast[Math.floor(westToEast.length / 2)];
  if (peak === undefined || middle === undefined) return [];
  const label = t('event:map.peak', { rating: bandRating(event, peak.level) });
  return [
    { id: 'peak', look: 'callout', point: toPoint(middle), label, color: lineColor(peak.level, scheme) },
  ];
}

function extentKm(positions: Position[]): number {
  const [west, south, east, north] = boundsOf(positions);
  return distanceKm({ lat: south, lon: west }, { lat: north, lon: east });
}

/** The map of one tornado, framed to take in the place that a link named, if that is near. */
export function eventScene(wording: Wording, event: TornadoEvent, scheme: Scheme, place?: Place): MapScene {
  const line = tornadoPath(event);
  const footprint = event.footprintGeo ?? [];
  const damage = footprint.flatMap(band => band.area.flat(2));
  // The line would hide the bands, so it is drawn only where they do not show the whole way.
  const isTraced = damage.length > 0 && extentKm(damage) >= TRACED_SHARE * extentKm(line);
  const places: MapMarker[] = place ? [{ id: 'place', look: 'place', point: place, label: place.name }] : [];
  const framed = places
    .map(({ point }) => point)
    .filter(point => distanceToPathKm(point, line) <= SEARCH_RADIUS_KM.standard);
  return {
    frame: boundsOf([...line, ...damage, ...framed.map(toPosition)]),
    footprint,
    path: isTraced ? undefined : { line, color: lineColor(ratingLevel(event.rating), scheme) },
    markers: [...endMarkers(wording, event), ...peakMarkers(wording, event, scheme), ...places],
  };
}
