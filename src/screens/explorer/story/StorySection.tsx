import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme/theme';

export function StorySection({
  title,
  remark,
  children,
}: PropsWithChildren<{ title: string; remark?: string }>): ReactNode {
  return (
    <View role="group" aria-label={title}>
      <Row spread wrap style={styles.heading}>
        <Text variant="overline" color="textSecondary" role="heading">
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {remark}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
