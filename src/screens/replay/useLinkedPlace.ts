import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { placeLabel } from '../../utils/places/place';
import type { StackProps } from '../navigation/routes';
import { usePlaceAt } from '../shared/hooks/usePlaceAt';
import { useWording } from '../shared/hooks/useWording';
import type { MapMarker } from '../shared/map/protocol';
import { placeMarker } from '../shared/places/placeMarker';

/** The point in the replay's link, if it has one. A note names it too, since the camera keeps to the tornado. */
export function useLinkedPlace(): { markers?: MapMarker[]; notes: string[] } {
  const { t } = useWording();
  const { status, place } = usePlaceAt(useRoute<StackProps<'Replay'>['route']>().params);
  return useMemo(() => {
    if (place === undefined) return { notes: status === 'outside' ? [t('common:link.outsideCoverage')] : [] };
    return {
      markers: [placeMarker(place)],
      notes: [t('replay:note.marked', { place: placeLabel(place) })],
    };
  }, [place, status, t]);
}
