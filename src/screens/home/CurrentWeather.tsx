import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingState } from '../../utils/time/reading';
import type { WeatherSnapshot } from '../../utils/weather/weatherSnapshot';
import { deferred } from '../shared/components/deferred';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { Fill } from '../shared/components/Fill';
import { Loading } from '../shared/components/Loading';
import { Row } from '../shared/components/Row';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { SKY_SCENES } from '../shared/sky/skyScenes';
import { spacing } from '../shared/theme/theme';
import { MoonCaption } from './MoonCaption';
import { WeatherFacts } from './WeatherFacts';

const Orb = deferred(async () => (await import('../shared/sky/Orb')).Orb);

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

  const { tempC, symbol, isNight } = state.value;
  const hasOrb = symbol !== null && SKY_SCENES[symbol].orbOpacity > 0;
  return (
    <View style={styles.hero}>
      <Row spread>
        <Text
          testID="home-temperature"
          variant="hero"
          color="textOnSky"
          aria-label={tempC === null ? t('home:noTemperature') : undefined}
          style={styles.temperature}
        >
          {tempC === null ? t('home:noValue') : format.temperature(tempC)}
        </Text>
        {hasOrb && (
          <View style={styles.orbColumn}>
            <View style={styles.orb}>
              <ErrorBoundary fallback={() => null}>
                <Orb condition={symbol} isNight={isNight} />
              </ErrorBoundary>
            </View>
          </View>
        )}
      </Row>
      <Row style={styles.captions}>
        <Fill style={styles.words}>
          <Row wrap>
            {symbol && (
              <Text variant="headline" color="textOnSky">
                {t(`weather:condition.${symbol}`)}
              </Text>
            )}
            {state.status !== 'fresh' && (
              <Tag
                icon="cloud-off-outline"
                fill="floating"
                ink="text"
                label={t('common:cachedAt', { time: format.time24(state.fetchedAtMs, timeZone) })}
              />
            )}
          </Row>
          <WeatherFacts weather={state.value} />
        </Fill>
        {hasOrb && isNight && (
          <View style={styles.orbColumn}>
            <MoonCaption />
          </View>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // It holds its height while it loads, so that a card below does not move under a finger.
  hero: { minHeight: 168, gap: spacing.xs, paddingBottom: spacing.sm },
  temperature: { flexShrink: 0 },
  orbColumn: { width: 112, flexShrink: 1, alignItems: 'center' },
  orb: { width: '76%', aspectRatio: 1 },
  captions: { alignItems: 'flex-start' },
  words: { gap: spacing.xs },
});
