import { useAppSelector } from '../../../store/hooks';
import { selectShownPlace } from '../../../store/places/placeSelectors';
import { useWording } from '../hooks/useWording';
import { useTheme } from '../theme/theme';
import { alertStatus } from './alertStatus';
import { useAlerts } from './useAlerts';

interface AlertBadge {
  text: string;
  spokenLabel: string;
  fill: string;
  ink: string;
}

/** The badge of the Alerts tab. */
export function useAlertBadge(): AlertBadge | null {
  const wording = useWording();
  const status = alertStatus(wording, useAlerts(useAppSelector(selectShownPlace)), useTheme().scheme);
  if (status === null) return null;
  const { fill, ink } = status.colors;
  return {
    text: status.mark,
    spokenLabel: wording.t('alerts:tabLabel', { status: status.labels.join(', ') }),
    fill,
    ink,
  };
}
