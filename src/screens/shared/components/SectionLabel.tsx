import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, spacing } from '../theme/theme';
import { Row } from './Row';
import { Text } from './Text';

/** The heading above a card. Children, such as a text button, go at the far end. */
export function SectionLabel({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row spread style={styles.row}>
      <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, paddingHorizontal: spacing.xs, marginBottom: -spacing.cardGap },
  title: { flexShrink: 1 },
});
