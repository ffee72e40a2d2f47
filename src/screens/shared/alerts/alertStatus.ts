import type { AlertSummary } from '../../../utils/alerts/alertSummary';
import type { Wording } from '../../../utils/i18n/wording';
import type { Scheme } from '../theme/theme';
import { alertColors, severityColors, type AlertColors } from './alertColors';

interface AlertStatus {
  /** The count, then "!" for a tornado warning nearby or "?" for a failed check. */
  mark: string;
  /** The same in words, one for each part of the mark. */
  labels: string[];
  colors: AlertColors;
}

/** What a badge says. Null when there is nothing to flag, or nothing is known yet. It never counts zero. */
export function alertStatus({ t }: Wording, summary: AlertSummary, scheme: Scheme): AlertStatus | null {
  const { alerts, threat, failure, nearbyFailure } = summary;
  const count = alerts.length;
  const isNearby = threat?.kind === 'nearby';
  const parts: { mark: string; label: string }[] = [];
  if (count > 0) parts.push({ mark: String(count), label: t('alerts:count', { count }) });
  if (isNearby) parts.push({ mark: '!', label: t('alerts:nearby.short') });
  else if (failure ?? nearbyFailure) parts.push({ mark: '?', label: t('alerts:notCheckedShort') });
  if (parts.length === 0) return null;

  const gravest = isNearby ? threat.alert : alerts[0];
  return {
    mark: parts.map(({ mark }) => mark).join(''),
    labels: parts.map(({ label }) => label),
    colors: gravest ? alertColors(gravest, scheme) : severityColors('unknown', scheme),
  };
}
