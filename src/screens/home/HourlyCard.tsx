import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils/i18n/wording';
import type { Locality } from '../../utils/places/place';
import { isNightAt } from '../../utils/weather/sunAndMoon';
import type { HourForecast } from '../../utils/weather/weatherSnapshot';
import { Card } from '../shared/components/Card';
import { Icon } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { conditionIcon } from '../shared/weather/conditionIcon';

function Hour({
  hour: { timeMs, tempC, symbol },
  place,
}: {
  hour: HourForecast;
  place: Locality;
}): ReactNode {
  const { t, format } = useWording();
  const time = format.hour(timeMs, place.timeZone);
  const temperature = tempC === null ? null : format.temperature(tempC);
  return (
    <View
      accessible
      role="img"
      testID="forecast-hour"
      aria-label={joinFacts(time, symbol && t(`weather:condition.${symbol}`), temperature)}
      style={styles.hour}
    >
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
      <Icon name={conditionIcon(symbol, isNightAt(place, timeMs))} color="text" />
      <Text variant="bodyStrong">{temperature ?? t('home:noValue')}</Text>
    </View>
  );
}

export function HourlyCard({ hours, place }: { hours: HourForecast[]; place: Locality }): ReactNode {
  const { t, format } = useWording();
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
          <Hour key={hour.timeMs} hour={hour} place={place} />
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
