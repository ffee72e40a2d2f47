import type { Locality } from '../../../utils/places/place';
import type { MapMarker } from '../map/protocol';

/** The named dot that shows the user's place on a map. */
export function placeMarker({ lat, lon, name }: Pick<Locality, 'lat' | 'lon' | 'name'>): MapMarker {
  return { id: 'place', look: 'place', point: { lat, lon }, label: name };
}
