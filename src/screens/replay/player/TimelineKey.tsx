import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { radius, size, spacing } from '../../shared/theme/theme';

export interface KeyEntry {
  label: string;
  color: string;
}

function SmallPrint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

/** The timeline's first and last time, and between them what the replay's colours mean. */
export function TimelineKey({ ends, entries }: { ends: [string, string]; entries: KeyEntry[] }): ReactNode {
  return (
    <Row style={styles.line}>
      <SmallPrint>{ends[0]}</SmallPrint>
      <Row wrap style={styles.entries}>
        {entries.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <SmallPrint>{label}</SmallPrint>
          </Row>
        ))}
      </Row>
      <SmallPrint>{ends[1]}</SmallPrint>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', marginBottom: spacing.xs },
  entries: { flex: 1, justifyContent: 'center', rowGap: 0 },
  swatch: { width: spacing.sm, height: size.meter, borderRadius: radius.pill },
});
