import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingState } from '../../utils/time/reading';
import type { WeatherSnapshot } from '../../utils/weather/weatherSnapshot';
import { Loading } from '../shared/components/Loading';
import { Row } from '../shared/components/Row';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { WeatherFacts } from './WeatherFacts';

interface Props {
  state: ReadingState<WeatherSnapshot>;
  timeZone: string;
}

export function CurrentWeather({ state, timeZone }: Props): ReactNode {
  const { t, format } = useWording();
  if (state.status === 'failed') return null;
  if (state.status === 'loading')
    return (
      <View style={styles.hero}>
        <Loading />
      </View>
    );

  const { tempC, symbol } = state.value;
  return (
    <View style={styles.hero}>
      <Text
        testID="home-temperature"
        variant="hero"
        color="textOnSky"
        aria-label={tempC === null ? t('home:noTemperature') : undefined}
      >
        {tempC === null ? t('home:noValue') : format.temperature(tempC)}
      </Text>
      <Row wrap>
        {symbol && (
          <Text variant="headline" color="textOnSky">
            {t(`weather:condition.${symbol}`)}
          </Text>
        )}
        {state.status !== 'fresh' && (
          <Tag
            icon="cloud-off-outline"
            fill="skyCard"
            ink="text"
            label={t('common:cachedAt', { time: format.time24(state.fetchedAtMs, timeZone) })}
          />
        )}
      </Row>
      <WeatherFacts weather={state.value} />
    </View>
  );
}

// It holds its height while it loads, so that an alert below does not move under a finger.
const styles = StyleSheet.create({ hero: { minHeight: 168, gap: spacing.xs, paddingBottom: spacing.sm } });
