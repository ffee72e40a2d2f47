import type { ReactNode } from 'react';
import type { Place } from '../../../utils/places/place';
import type { NoticeLook } from '../components/Notice';
import { AlertCheckNotice } from './AlertCheckNotice';
import { ThreatBanner } from './ThreatBanner';
import { useAlerts } from './useAlerts';

/** A place's gravest tornado alert, and a failed check, as up to two items of a column. Else nothing. */
export function AlertBanner({ place, look }: { place: Place; look?: NoticeLook }): ReactNode {
  const alerts = useAlerts(place);
  return (
    <>
      {alerts.threat && <ThreatBanner threat={alerts.threat} timeZone={place.timeZone} />}
      <AlertCheckNotice alerts={alerts} timeZone={place.timeZone} look={look} />
    </>
  );
}
