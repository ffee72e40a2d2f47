import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { useMoon } from '../shared/weather/useMoon';

export function MoonCaption(): ReactNode {
  const { t, format } = useWording();
  const { name, lit } = useMoon();
  return (
    <Text variant="caption" color="textOnSky" style={styles.caption}>
      {t('home:moon', { name: t(`weather:moon.${name}`), percent: format.number(100 * lit) })}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
