import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../../store/hooks';
import type { Alert } from '../../../utils/alerts/alert';

/** Opens Alert Detail. A link's point goes along, since an alert can be found again only at its place. */
export function useOpenAlert(): (alert: Alert) => void {
  const navigation = useNavigation();
  const linked = useAppSelector(state => state.places.linked);
  return ({ id }) =>
    navigation.navigate('AlertDetail', { id, ...(linked && { lat: linked.lat, lon: linked.lon }) });
}
