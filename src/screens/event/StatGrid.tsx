import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing, tokens } from '../shared/theme/theme';
import { eventStats } from './eventStats';

/** Below this width, three full-size figures run into each other. */
const ROOMY_WIDTH = 330;

export function StatGrid({ event }: { event: TornadoRecord }): ReactNode {
  const wording = useWording();
  const [isTight, setIsTight] = useState(false);
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setIsTight((nativeEvent.layout.width || ROOMY_WIDTH) < ROOMY_WIDTH)}
    >
      {eventStats(wording, event).map(({ label, figure }) => (
        <View key={label} accessible style={styles.cell}>
          <Text variant="footnote" color="textSecondary">
            {label}
          </Text>
          {figure === null ? (
            <Text color="textTertiary" style={styles.unknown}>
              {wording.t('common:unknown')}
            </Text>
          ) : (
            <Text variant="stat" style={isTight && styles.tight}>
              {figure.value}
              {figure.unit && <Text variant="footnote" color="textSecondary">{` ${figure.unit}`}</Text>}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.3%', justifyContent: 'flex-end' },
  tight: { fontSize: 21 },
  unknown: { lineHeight: tokens.type.stat.lineHeight },
});
