import type { ReactNode } from 'react';
import { distanceToPathKm } from '../../utils/geo/distance';
import { placeLabel, type Place } from '../../utils/places/place';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { tornadoPath } from '../../utils/tornadoes/tornadoPath';
import { Notice } from '../shared/components/Notice';
import { useWording } from '../shared/hooks/useWording';

const PATH_ACCURACY_KM = 0.1;

export function LinkedPlaceNote({ event, place }: { event: TornadoEvent; place: Place }): ReactNode {
  const { t, format } = useWording();
  const path = tornadoPath(event);
  const distance = format.distance(Math.max(distanceToPathKm(place, path), PATH_ACCURACY_KM), 1).text;
  return (
    <Notice
      look="accent"
      icon="map-marker-outline"
      title={placeLabel(place)}
      detail={t(path.length > 1 ? 'event:fromPath' : 'event:fromTouchdown', { distance })}
    />
  );
}
