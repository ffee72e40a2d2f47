import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useWording } from '../hooks/useWording';
import { readableColumn, spacing, useTheme } from '../theme/theme';
import type { PageLife } from './pageLife';

interface Props {
  phase: Exclude<PageLife['phase'], 'drawn'>;
  onRetry: () => void;
}

/** Stands where the map would be, so that the view is never just blank. */
export function MapPlaceholder({ phase, onRetry }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  if (phase === 'starting' || phase === 'lost')
    return <ActivityIndicator aria-label={t('map:loading')} color={colors.outline} />;
  return (
    <View role="alert" style={styles.problem}>
      <Notice icon="map-marker-off-outline" title={t('map:unavailable')} detail={t(`map:problem.${phase}`)}>
        <Button look="text" label={t('common:retry')} onPress={onRetry} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ problem: { ...readableColumn, paddingHorizontal: spacing.gutter } });
