import type { ReactNode } from 'react';
import { dayAndTime } from '../../utils/i18n/dayAndTime';
import { MINUTE_MS } from '../../utils/time/durations';
import { fetchedOf } from '../../utils/time/reading';
import type { LiveAlerts } from '../shared/alerts/useAlerts';
import { Text } from '../shared/components/Text';
import { useNow } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';

/** The count and its time. After a failure, the notice gives the time instead. */
export function CheckedLine({ live, timeZone }: { live: LiveAlerts; timeZone: string }): ReactNode {
  const wording = useWording();
  const nowMs = useNow(MINUTE_MS);
  const checked = fetchedOf(live.readings.own);
  if (checked === null || live.failure !== null) return null;
  const count = live.alerts.length;
  const time = dayAndTime(wording, checked.fetchedAtMs, nowMs, timeZone);
  return (
    <Text variant="footnote" color="textSecondary">
      {wording.t(count > 0 ? 'alerts:active' : 'alerts:checkedAt', { count, time })}
    </Text>
  );
}
