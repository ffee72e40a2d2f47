import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { radius } from '../shared/theme/theme';

/** The two services measure different things but run through these hues in this order, so the scale has no numbers. */
const HUES = ['#5AB4E5', '#35AD4C', '#F4E04A', '#F59A2A', '#E23A2E', '#D957D0'];

export function RadarLegend(): ReactNode {
  const { t } = useWording();
  return (
    <Row accessible role="img" aria-label={t('stormMap:radar.legend.label')}>
      <Text variant="caption" color="textSecondary">
        {t('stormMap:radar.legend.light')}
      </Text>
      <View style={styles.scale}>
        {HUES.map(backgroundColor => (
          <Fill key={backgroundColor} style={{ backgroundColor }} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('stormMap:radar.legend.heavy')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { flex: 1, flexDirection: 'row', height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
