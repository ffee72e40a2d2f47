import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Place } from '../../utils/places/place';
import { lastValue } from '../../utils/time/reading';
import { AgencyCredit } from '../shared/alerts/AgencyCredit';
import { AlertCheckNotice } from '../shared/alerts/AlertCheckNotice';
import { AlertCountButton } from '../shared/alerts/AlertCountButton';
import { StormMapLink } from '../shared/alerts/StormMapLink';
import { ThreatBanner } from '../shared/alerts/ThreatBanner';
import { useAlerts } from '../shared/alerts/useAlerts';
import { deferred } from '../shared/components/deferred';
import { ReadingView } from '../shared/components/ReadingView';
import { Row } from '../shared/components/Row';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { PlaceButton } from '../shared/places/PlaceButton';
import { PlaceNotice } from '../shared/places/PlaceNotice';
import { PotentialCard } from '../shared/potential/PotentialCard';
import { usePotential } from '../shared/potential/usePotential';
import { SkyScreen } from '../shared/sky/SkyScreen';
import { spacing } from '../shared/theme/theme';
import { useWeather } from '../shared/weather/useWeather';
import { CardBoundary } from './CardBoundary';
import { CurrentWeather } from './CurrentWeather';
import { HourlyCard } from './HourlyCard';

const HistoryCard = deferred(async () => (await import('../shared/history/HistoryCard')).HistoryCard);

export function PlaceHome({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const reading = useWeather(place);
  const alerts = useAlerts(place);
  const refreshable = [reading, alerts, usePotential(place)];
  const weather = lastValue(reading.state);
  const sky = weather?.symbol ? { condition: weather.symbol, isNight: weather.isNight } : null;
  // The alerts already say that there is no connection, and the weather carries its time.
  const isCachedOffline = reading.state.status === 'stale' && alerts.failure?.kind === 'offline';
  return (
    <SkyScreen sky={sky}>
      <ScrollColumn onRefresh={() => Promise.all(refreshable.map(({ refresh }) => refresh()))}>
        <Row wrap style={styles.header}>
          <Row style={styles.place}>
            <PlaceButton look="title" />
          </Row>
          <AlertCountButton place={place} />
        </Row>
        {alerts.threat && <ThreatBanner threat={alerts.threat} timeZone={place.timeZone} />}
        <CurrentWeather state={reading.state} timeZone={place.timeZone} />
        <AlertCheckNotice alerts={alerts} timeZone={place.timeZone} look="sky" />
        <PlaceNotice look="sky" />
        {!isCachedOffline && (
          <ReadingView
            reading={reading}
            failureTitle={t('home:weatherFailed')}
            timeZone={place.timeZone}
            look="sky"
            placeholder={null}
          />
        )}
        <HourlyCard reading={reading} place={place} />
        <CardBoundary card="potential">
          <PotentialCard place={place} />
        </CardBoundary>
        <StormMapLink look="sky" />
        <CardBoundary card="history">
          {reading.state.status !== 'loading' && <HistoryCard place={place} />}
        </CardBoundary>
        {place.country === 'CA' && <AgencyCredit agency="CA" color="textOnSky" />}
      </ScrollColumn>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  // With less room than this, as under large text, the alert count drops below the name.
  place: { flexBasis: 140, flexGrow: 1 },
});
