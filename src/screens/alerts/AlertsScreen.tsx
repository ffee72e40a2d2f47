import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { useAlerts } from '../shared/alerts/useAlerts';
import { NoPlace } from '../shared/components/NoPlace';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { PlaceButton } from '../shared/places/PlaceButton';
import { AlertList } from './AlertList';

export function AlertsScreen(): ReactNode {
  const { t } = useWording();
  const place = useAppSelector(selectShownPlace);
  const live = useAlerts(place, useIsFocused());
  return (
    <Screen>
      <ScreenHeader look="tab" title={t('alerts:title')}>
        <PlaceButton />
      </ScreenHeader>
      {place ? (
        <AlertList place={place} live={live} />
      ) : (
        <ScrollColumn>
          <NoPlace detail={t('alerts:noPlace')} />
          <SafetyNotice />
        </ScrollColumn>
      )}
    </Screen>
  );
}
