import type { ReactNode } from 'react';
import type { Alert } from '../../utils/alerts/alert';
import { isWarning } from '../../utils/alerts/alertKind';
import { AlertCountdown } from '../shared/alerts/AlertCountdown';
import { AlertTitle } from '../shared/alerts/AlertTitle';
import { useOpenAlert } from '../shared/alerts/useOpenAlert';
import { Card } from '../shared/components/Card';
import { WarningCard } from './WarningCard';

export function AlertCard({ alert, timeZone }: { alert: Alert; timeZone: string }): ReactNode {
  const openAlert = useOpenAlert();
  const open = (): void => openAlert(alert);
  if (isWarning(alert)) return <WarningCard alert={alert} timeZone={timeZone} onPress={open} />;
  return (
    <Card testID="alert-card" onPress={open}>
      <AlertTitle alert={alert} hasChevron />
      <AlertCountdown alert={alert} timeZone={timeZone} />
    </Card>
  );
}
