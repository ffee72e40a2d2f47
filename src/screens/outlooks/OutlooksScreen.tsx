import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { isContiguousUs } from '../../utils/outlooks/contiguousUs';
import type { TabProps } from '../navigation/routes';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { NoPlace } from '../shared/components/NoPlace';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { PlaceButton } from '../shared/places/PlaceButton';
import { PlaceNotice } from '../shared/places/PlaceNotice';
import { OutlookView } from './OutlookView';

export function OutlooksScreen({ route, navigation }: TabProps<'Outlooks'>): ReactNode {
  const { t } = useWording();
  const place = useAppSelector(selectShownPlace);
  const { day = 1, layer = 'categorical' } = route.params ?? {};
  if (place && isContiguousUs(place)) {
    return (
      <OutlookView place={place} choice={{ day, layer }} onChoose={choice => navigation.setParams(choice)} />
    );
  }
  return (
    <Screen>
      <ScreenHeader look="tab" title={t('outlooks:title')}>
        <PlaceButton />
      </ScreenHeader>
      <ScrollColumn>
        <PlaceNotice />
        {place ? (
          <EmptyState
            icon="layers-off-outline"
            title={t('outlooks:contiguousOnly')}
            detail={t('outlooks:contiguousOnlyDetail', { place: place.name })}
          >
            <Button
              look="tonal"
              label={t('outlooks:seePotential')}
              onPress={() => navigation.navigate('Potential')}
            />
          </EmptyState>
        ) : (
          <NoPlace detail={t('outlooks:noPlace')} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
