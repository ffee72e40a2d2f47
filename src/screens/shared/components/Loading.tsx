import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWording } from '../hooks/useWording';
import { spacing, useTheme } from '../theme/theme';

export function Loading(): ReactNode {
  const { t } = useWording();
  return (
    <ActivityIndicator
      aria-label={t('common:loading')}
      color={useTheme().colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
