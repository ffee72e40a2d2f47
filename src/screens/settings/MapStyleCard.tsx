import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../shared/components/Card';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { MapStylePicker } from '../shared/mapStyle/MapStylePicker';
import { spacing } from '../shared/theme/theme';

export function MapStyleCard(): ReactNode {
  const { t } = useWording();
  return (
    <Card style={styles.card}>
      <Text>{t('map:style.title')}</Text>
      <MapStylePicker />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
