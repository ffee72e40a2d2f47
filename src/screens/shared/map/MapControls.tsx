import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TileLayer } from '../../../api/mapPorts';
import { IconButton } from '../components/IconButton';
import { Tag } from '../components/Tag';
import { useWording } from '../hooks/useWording';
import { spacing } from '../theme/theme';
import { MapCredits } from './MapCredits';
import { MapStyleButton } from './MapStyleButton';

/** The map's own buttons: back to its frame, and the map style picker. */
export type MapButton = 'recentre' | 'style';

interface Props {
  buttons: MapButton[];
  credits: TileLayer['credit'][];
  needsConnection: boolean;
  onRecentre: () => void;
}

export function MapControls({ buttons, credits, needsConnection, onRecentre }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      {needsConnection && (
        <View role="status" testID="map-needs-connection" style={styles.status}>
          <Tag icon="cloud-off-outline" label={t('common:failure.offline')} fill="floating" ink="text" />
        </View>
      )}
      <MapCredits credits={credits} />
      <View style={styles.buttons}>
        {buttons.includes('style') && <MapStyleButton />}
        {buttons.includes('recentre') && (
          <IconButton icon="crosshairs-gps" label={t('map:recenter')} onPress={onRecentre} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: spacing.sm, left: spacing.gutter, pointerEvents: 'none' },
  buttons: { position: 'absolute', right: spacing.gutter, bottom: spacing.md, gap: spacing.sm },
});
