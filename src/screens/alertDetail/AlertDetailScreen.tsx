import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { placeLabel } from '../../utils/places/place';
import type { StackProps } from '../navigation/routes';
import { NoPlace } from '../shared/components/NoPlace';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { useWording } from '../shared/hooks/useWording';
import { AlertDetail } from './AlertDetail';

export function AlertDetailScreen({ route }: StackProps<'AlertDetail'>): ReactNode {
  const { t } = useWording();
  const place = useAppSelector(selectShownPlace);
  const { id } = route.params;
  return (
    <Screen>
      <ScreenHeader title={t('alerts:detail.title')} subtitle={place ? placeLabel(place) : undefined} />
      {place ? <AlertDetail key={id} id={id} place={place} /> : <NoPlace detail={t('alerts:noPlace')} />}
    </Screen>
  );
}
