import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readableColumn, size, spacing } from '../theme/theme';
import { BackButton } from './BackButton';
import { Fill } from './Fill';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** `tab` is a large title at the left. `pushed` is centred, after a back button. */
  look?: 'tab' | 'pushed';
  /** A control at the far end. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, look = 'pushed', children }: Props): ReactNode {
  const isPushed = look === 'pushed';
  return (
    <Row style={styles.header}>
      {isPushed && <BackButton />}
      <Fill style={!isPushed && styles.wholeTitle}>
        <Text
          variant={isPushed ? 'headline' : 'largeTitle'}
          role="heading"
          style={isPushed && styles.centred}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" style={isPushed && styles.centred}>
            {subtitle}
          </Text>
        )}
      </Fill>
      <View style={styles.end}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...readableColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  wholeTitle: { minWidth: '40%' },
  centred: { textAlign: 'center' },
  end: { minWidth: size.touchTarget, flexShrink: 1 },
});
