import type { ReactNode } from 'react';
import { PARTLY_UNREADABLE } from '../../../utils/alerts/alertReadings';
import type { NoticeLook } from '../components/Notice';
import { ReadingView } from '../components/ReadingView';
import { useWording } from '../hooks/useWording';
import type { LiveAlerts } from './useAlerts';

interface Props {
  alerts: LiveAlerts;
  timeZone: string;
  look?: NoticeLook;
}

/** Says which alert check failed or is overdue, if one is, and offers a retry. */
export function AlertCheckNotice({ alerts, timeZone, look }: Props): ReactNode {
  const { t } = useWording();
  const { readings, failure, nearbyFailure, isChecking, refresh } = alerts;
  const isOnlyNearby = failure === null && nearbyFailure !== null;
  const ownTitle = t(failure === PARTLY_UNREADABLE ? 'alerts:partlyRead' : 'alerts:notChecked');
  return (
    <ReadingView
      reading={{ state: isOnlyNearby ? readings.nearby : readings.own, isChecking, refresh }}
      failureTitle={isOnlyNearby ? t('alerts:nearby.notChecked') : ownTitle}
      timeZone={timeZone}
      icon="bell-off-outline"
      look={look}
      placeholder={null}
    />
  );
}
