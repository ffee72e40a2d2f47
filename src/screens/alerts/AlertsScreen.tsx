import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/placeSelectors';
import { dayAndTime } from '../../utils/i18n/dayAndTime';
import { joinFacts } from '../../utils/i18n/wording';
import { MINUTE_MS } from '../../utils/time/durations';
import { fetchedOf } from '../../utils/time/reading';
import { useAlerts } from '../shared/alerts/useAlerts';
import { NoPlace } from '../shared/components/NoPlace';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useNow } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';
import { PlaceButton } from '../shared/places/PlaceButton';
import { AlertList } from './AlertList';

export function AlertsScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const nowMs = useNow(MINUTE_MS);
  const place = useAppSelector(selectShownPlace);
  const live = useAlerts(place, useIsFocused());
  const checked = fetchedOf(live.readings.own);
  const subtitle = joinFacts(
    live.alerts.length > 0 && t('alerts:active', { count: live.alerts.length }),
    place &&
      checked &&
      t('alerts:checkedAt', { time: dayAndTime(wording, checked.fetchedAtMs, nowMs, place.timeZone) }),
  );
  return (
    <Screen>
      <ScreenHeader look="tab" title={t('alerts:title')} subtitle={subtitle || undefined}>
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
