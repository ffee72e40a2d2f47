import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../shared/components/Text';
import { spacing } from '../shared/theme/theme';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
