import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Alert } from '../../utils/alerts/alert';
import { isWarning } from '../../utils/alerts/alertKind';
import { AlertCountdown } from '../shared/alerts/AlertCountdown';
import { AlertTitle } from '../shared/alerts/AlertTitle';
import { Card } from '../shared/components/Card';
import { WarningCard } from './WarningCard';

export function AlertCard({ alert, timeZone }: { alert: Alert; timeZone: string }): ReactNode {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('AlertDetail', { id: alert.id });
  if (isWarning(alert)) return <WarningCard alert={alert} timeZone={timeZone} onPress={open} />;
  return (
    <Card testID="alert-card" onPress={open}>
      <AlertTitle alert={alert} hasChevron />
      <AlertCountdown alert={alert} timeZone={timeZone} />
    </Card>
  );
}
