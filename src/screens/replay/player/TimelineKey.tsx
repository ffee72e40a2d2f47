import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../shared/components/Row';
import { radius, size, spacing } from '../../shared/theme/theme';
import { CompactText } from '../CompactText';

export interface KeyEntry {
  label: string;
  color: string;
}

/** The timeline's first and last time, and between them what the replay's colours mean. */
export function TimelineKey({ ends, entries }: { ends: [string, string]; entries: KeyEntry[] }): ReactNode {
  return (
    <Row style={styles.line}>
      <CompactText>{ends[0]}</CompactText>
      <Row wrap style={styles.entries}>
        {entries.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <CompactText>{label}</CompactText>
          </Row>
        ))}
      </Row>
      <CompactText>{ends[1]}</CompactText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', marginBottom: spacing.xs },
  entries: { flex: 1, justifyContent: 'center', rowGap: 0 },
  swatch: { width: spacing.sm, height: size.meter, borderRadius: radius.pill },
});
