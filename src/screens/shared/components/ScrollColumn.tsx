import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { readableColumn, spacing, useTheme } from '../theme/theme';

interface Props {
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling stack of cards. */
export function ScrollColumn({ onRefresh, children }: PropsWithChildren<Props>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { colors } = useTheme();

  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: spacing.lg + useBottomInset() }]}
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.text} />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...readableColumn, flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
});
