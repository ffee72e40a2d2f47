import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../utils/alerts/alert';
import { isWarning } from '../../utils/alerts/alertKind';
import { instructionOf } from '../../utils/alerts/alertWording';
import { reflow } from '../../utils/alerts/reflow';
import { distanceToAreaKm } from '../../utils/geo/area';
import { gapDistance } from '../../utils/i18n/gapDistance';
import type { Place } from '../../utils/places/place';
import { AgencyCredit } from '../shared/alerts/AgencyCredit';
import { AlertCountdown } from '../shared/alerts/AlertCountdown';
import { AlertTitle } from '../shared/alerts/AlertTitle';
import { StormMapLink } from '../shared/alerts/StormMapLink';
import { WarningOverview } from '../shared/alerts/WarningOverview';
import { Card } from '../shared/components/Card';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { Notice } from '../shared/components/Notice';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { useWording } from '../shared/hooks/useWording';
import { AlertFacts } from './AlertFacts';
import { AlertMap } from './AlertMap';
import { TextSection } from './TextSection';

interface Props {
  alert: Alert;
  place: Place;
  /** It is in force at the place itself. */
  isOwn: boolean;
}

export function AlertBody({ alert, place, isOwn }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { timeZone } = place;
  const [advice, ...moreAdvice] = instructionOf(wording, alert);
  const isActive = alert.status === 'active';
  const gapKm = isActive && !isOwn && alert.polygon ? distanceToAreaKm(place, alert.polygon) : 0;
  return (
    <>
      {gapKm > 0 && (
        <Notice
          icon="map-marker-distance"
          title={t('alerts:detail.elsewhere', {
            distance: gapDistance(wording, gapKm).text,
            place: place.name,
          })}
        />
      )}
      {isActive && isWarning(alert) ? (
        <Card style={styles.filled}>
          <WarningOverview alert={alert} timeZone={timeZone} />
        </Card>
      ) : (
        <Card>
          <AlertTitle alert={alert} />
          {isActive && <AlertCountdown alert={alert} timeZone={timeZone} />}
        </Card>
      )}
      <TextSection title={t('alerts:detail.instruction')} lead={advice} paragraphs={moreAdvice} />
      {isActive && alert.polygon && (
        <>
          <ErrorBoundary fallback={() => null}>
            <AlertMap alert={alert} polygon={alert.polygon} place={place} />
          </ErrorBoundary>
          <StormMapLink />
        </>
      )}
      <TextSection
        title={t('alerts:detail.description')}
        lead={alert.headline}
        paragraphs={reflow(alert.description)}
      />
      <TextSection title={t('alerts:detail.areas')} paragraphs={reflow(alert.areas)} />
      <AlertFacts alert={alert} timeZone={timeZone} />
      <SafetyNotice />
      <AgencyCredit agency={alert.source} />
    </>
  );
}

const styles = StyleSheet.create({ filled: { padding: 0 } });
