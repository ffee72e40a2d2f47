import type { ReactNode } from 'react';
import type { NearbyWarning } from '../../utils/alerts/alertSummary';
import { nearbyTitle } from '../../utils/alerts/alertWording';
import { AlertCountdown } from '../shared/alerts/AlertCountdown';
import { AlertTitle } from '../shared/alerts/AlertTitle';
import { useOpenAlert } from '../shared/alerts/useOpenAlert';
import { Card } from '../shared/components/Card';
import { SectionLabel } from '../shared/components/SectionLabel';
import { useWording } from '../shared/hooks/useWording';

export function NearbyWarnings({
  warnings,
  timeZone,
}: {
  warnings: NearbyWarning[];
  timeZone: string;
}): ReactNode {
  const wording = useWording();
  const openAlert = useOpenAlert();
  if (warnings.length === 0) return null;
  return (
    <>
      <SectionLabel title={wording.t('alerts:nearby.heading')} />
      {warnings.map(warning => (
        <Card key={warning.alert.id} testID="nearby-warning" onPress={() => openAlert(warning.alert)}>
          <AlertTitle alert={warning.alert} title={nearbyTitle(wording, warning)} hasChevron />
          <AlertCountdown alert={warning.alert} timeZone={timeZone} />
        </Card>
      ))}
    </>
  );
}
