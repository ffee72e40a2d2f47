import { toPoint } from '../../utils/geo/point';
import type { Wording } from '../../utils/i18n/wording';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { tornadoPath } from '../../utils/tornadoes/tornadoPath';
import type { MapMarker } from '../shared/map/protocol';
import { ratingLineColor } from '../shared/theme/ratingColors';
import type { Scheme } from '../shared/theme/theme';
import { bandRating, clockTimes, endNames } from './eventWords';

export function endMarkers(wording: Wording, event: TornadoEvent): MapMarker[] {
  const { t } = wording;
  const times = clockTimes(wording, event);
  const names = endNames(t, event);
  const [first = event.start, ...rest] = tornadoPath(event).map(toPoint);
  const last = rest.at(-1);
  const marker = (look: 'start' | 'end', point: MapMarker['point'], name: string): MapMarker => ({
    id: look,
    look,
    point,
    label: times[look] === null ? name : `${name} ${times[look]}`,
  });
  return last === undefined
    ? [marker('start', first, event.isStartEstimated ? names.start : t('event:map.touchdown'))]
    : [marker('start', first, names.start), marker('end', last, names.end)];
}

/** Points out the worst damage, which is often too small to see. A lone band says nothing of where that was. */
export function peakMarkers({ t }: Wording, event: TornadoEvent, scheme: Scheme): MapMarker[] {
  const peak = event.footprintGeo?.slice(1).at(-1);
  const westToEast = peak?.area.flat(2).sort(([a], [b]) => a - b) ?? [];
  const middle = westToEast[Math.floor(westToEast.length / 2)];
  if (peak === undefined || middle === undefined) return [];
  const label = t('event:map.peak', { rating: bandRating(event, peak.level) });
  return [
    {
      id: 'peak',
      look: 'callout',
      point: toPoint(middle),
      label,
      color: ratingLineColor(peak.level, scheme),
    },
  ];
}
