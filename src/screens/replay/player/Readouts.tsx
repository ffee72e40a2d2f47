import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { CompactText } from '../CompactText';

/** A figure and the small print beside it, such as "9:31", "pm CST" and "Dec 10". */
export interface Figure {
  value: string;
  unit: string;
  note: string;
}

export function Readouts({ clock, progress }: { clock: Figure; progress: Figure }): ReactNode {
  return (
    <Row spread gap="xs">
      <Row accessible>
        <Text variant="display">{clock.value}</Text>
        <View>
          <CompactText variant="label" color="text">
            {clock.unit}
          </CompactText>
          <CompactText>{clock.note}</CompactText>
        </View>
      </Row>
      <View accessible style={styles.progress}>
        <CompactText>{progress.note}</CompactText>
        <Row gap="xs" style={styles.baseline}>
          <Text variant="stat" style={styles.count}>
            {progress.value}
          </Text>
          <CompactText variant="label">{progress.unit}</CompactText>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flexShrink: 1, alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  // Small enough for three digits to fit beside a twelve-hour clock on the narrowest phone.
  count: { fontSize: 22, lineHeight: 24 },
});
