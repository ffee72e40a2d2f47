import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { compassPoint } from '../../utils/geo/compass';
import type { Wording } from '../../utils/i18n/wording';
import type { WeatherSnapshot } from '../../utils/weather/weatherSnapshot';
import { Icon, type IconName } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';

function windText({ t, format }: Wording, { windMs, windFromDeg }: WeatherSnapshot): string | null {
  if (windMs === null) return null;
  if (windMs === 0) return t('home:calm');
  const speed = format.speed(windMs).text;
  return windFromDeg === null ? speed : `${compassPoint(windFromDeg)} ${speed}`;
}

function Fact({ icon, text, spoken }: { icon: IconName; text: string; spoken?: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} color="textOnSky" size={16} />
      <Text variant="footnote" color="textOnSky" aria-label={spoken}>
        {text}
      </Text>
    </Row>
  );
}

/** Wind and humidity. What the agency did not report is left out. */
export function WeatherFacts({ weather }: { weather: WeatherSnapshot }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const wind = windText(wording, weather);
  return (
    <Row wrap gap="md" style={styles.facts}>
      {wind !== null && <Fact icon="weather-windy" text={wind} spoken={t('home:wind', { wind })} />}
      {weather.humidityPct !== null && (
        <Fact
          icon="water-outline"
          text={t('home:humidity', { percent: format.number(weather.humidityPct) })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: spacing.xs } });
