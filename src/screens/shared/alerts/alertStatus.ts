import type { AlertSummary } from '../../../utils/alerts/alertSummary';
import type { Wording } from '../../../utils/i18n/wording';
import type { Scheme } from '../theme/theme';
import { alertColors, severityColors, type AlertColors } from './alertColors';

interface AlertStatus {
  /** A count, "!" or "?". */
  mark: string;
  label: string;
  colors: AlertColors;
}

/** What a badge says. Null when there is nothing to flag, or nothing is known yet. It never counts zero. */
export function alertStatus({ t }: Wording, summary: AlertSummary, scheme: Scheme): AlertStatus | null {
  const { alerts, nearby, failure, nearbyFailure } = summary;
  if (alerts[0]) {
    const count = alerts.length;
    return {
      mark: String(count),
      label: t('alerts:count', { count }),
      colors: alertColors(alerts[0], scheme),
    };
  }
  if (nearby[0])
    return { mark: '!', label: t('alerts:nearby.short'), colors: alertColors(nearby[0].alert, scheme) };
  if (failure === null && nearbyFailure === null) return null;
  return { mark: '?', label: t('alerts:notCheckedShort'), colors: severityColors('unknown', scheme) };
}
