import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils/i18n/wording';
import type { Locality } from '../../utils/places/place';
import { MINUTE_MS } from '../../utils/time/durations';
import { lastValue } from '../../utils/time/reading';
import { isNightAt } from '../../utils/weather/sunAndMoon';
import type { HourForecast, WeatherSnapshot } from '../../utils/weather/weatherSnapshot';
import { Card } from '../shared/components/Card';
import { Icon } from '../shared/components/Icon';
import { Notice } from '../shared/components/Notice';
import { RetryButton } from '../shared/components/RetryButton';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useNow } from '../shared/hooks/useClockSelector';
import type { LiveReading } from '../shared/hooks/useFeed';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { conditionIcon } from '../shared/weather/conditionIcon';

interface HourProps {
  hour: HourForecast;
  isNow: boolean;
  place: Locality;
}

function Hour({ hour: { timeMs, tempC, symbol }, isNow, place }: HourProps): ReactNode {
  const { t, format } = useWording();
  const time = isNow ? t('home:now') : format.hour(timeMs, place.timeZone);
  const temperature = tempC === null ? null : format.temperature(tempC);
  return (
    <View
      accessible
      role="img"
      testID="forecast-hour"
      aria-label={joinFacts(time, symbol && t(`weather:condition.${symbol}`), temperature)}
      style={styles.hour}
    >
      <Text variant="caption" color={isNow ? 'text' : 'textSecondary'}>
        {time}
      </Text>
      <Icon name={conditionIcon(symbol, isNightAt(place, timeMs))} color="text" />
      <Text variant="bodyStrong">{temperature ?? t('home:noValue')}</Text>
    </View>
  );
}

export function HourlyCard({
  reading,
  place,
}: {
  reading: LiveReading<WeatherSnapshot>;
  place: Locality;
}): ReactNode {
  const { t, format } = useWording();
  const nowMs = useNow(MINUTE_MS);
  const weather = lastValue(reading.state);
  // Only current weather may be called "Now". Old weather has a notice of its own.
  const isFresh = reading.state.status === 'fresh';
  if (!weather?.hourly.length) {
    return (
      isFresh && (
        <Notice icon="alert-circle-outline" look="sky" title={t('home:noHours')}>
          <RetryButton onRetry={reading.refresh} isBusy={reading.isChecking} />
        </Notice>
      )
    );
  }

  const { hourly, tempC, symbol } = weather;
  const now = { timeMs: nowMs, tempC, symbol };
  const coming = hourly.filter(hour => hour.timeMs > nowMs);
  const hours = isFresh ? [now, ...coming].slice(0, hourly.length) : hourly;
  const tempsC = hours.flatMap(hour => hour.tempC ?? []);
  return (
    <Card look="sky" style={styles.card}>
      <Row spread wrap style={styles.header}>
        <Text variant="overline" color="textSecondary" role="heading">
          {t('home:nextHours', { count: hours.length })}
        </Text>
        {tempsC.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('home:highLow', {
              high: format.temperature(Math.max(...tempsC)),
              low: format.temperature(Math.min(...tempsC)),
            })}
          </Text>
        )}
      </Row>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {hours.map(hour => (
          <Hour key={hour.timeMs} hour={hour} isNow={hour === now} place={place} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.md, gap: spacing.sm },
  header: { paddingHorizontal: spacing.cardPadding },
  strip: { paddingHorizontal: spacing.sm },
  hour: { minWidth: 46, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
