import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../components/Notice';
import { RetryButton } from '../components/RetryButton';
import { Tag } from '../components/Tag';
import { useWording } from '../hooks/useWording';
import { readableColumn, spacing } from '../theme/theme';
import type { PageLife } from './pageLife';

interface Props {
  phase: Exclude<PageLife['phase'], 'drawn'>;
  onRetry: () => void;
}

/** Stands where the map would be, so that the view is never just blank. */
export function MapPlaceholder({ phase, onRetry }: Props): ReactNode {
  const { t } = useWording();
  // A spinner would have the screen composited on every frame, just when the page needs the GPU.
  if (phase === 'starting' || phase === 'lost')
    return (
      <View accessible role="progressbar" aria-label={t('map:loading')} style={styles.loading}>
        <Tag icon="map-outline" label={t('map:loading')} fill="floating" ink="textSecondary" />
      </View>
    );
  return (
    <View role="alert" style={styles.problem}>
      <Notice icon="map-marker-off-outline" title={t('map:unavailable')} detail={t(`map:problem.${phase}`)}>
        <RetryButton onRetry={onRetry} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { alignSelf: 'center', pointerEvents: 'none' },
  problem: { ...readableColumn, paddingHorizontal: spacing.gutter },
});
