import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { Chip } from '../shared/components/Chip';
import { useMeasured } from '../shared/hooks/useMeasured';
import { useReducedMotion } from '../shared/hooks/useReducedMotion';
import { useWording } from '../shared/hooks/useWording';
import type { MapButton } from '../shared/map/MapControls';
import { MapView } from '../shared/map/MapView';
import type { MapPress, MapScene } from '../shared/map/protocol';
import { radius, readableColumn, size, spacing, useTheme } from '../shared/theme/theme';
import { ThemeProvider } from '../shared/theme/ThemeProvider';
import { Captions } from './Captions';
import type { Player } from './player/usePlayer';
import { useLinkedPlace } from './useLinkedPlace';
import { useRadarToggle } from './useRadarToggle';

/** The clear height that the radar chip and both map buttons need. A small phone can have less. */
const ROOM_FOR_CONTROLS = 3 * (size.touchTarget + spacing.md);

interface Props {
  player: Player;
  scene: MapScene;
  /** Gives the replay its time zone, and says whether radar is on record. */
  mainEvent: TornadoRecord;
  /** What else a viewer should know, beside the fixed caption. */
  notes: string[];
  onPress: (press: MapPress) => void;
}

/** The map of a replay, with its children laid over the top. It starts the player once it has drawn. */
export function ReplayMap({
  player,
  scene,
  mainEvent,
  notes,
  onPress,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const [height, measureHeight] = useMeasured('height');
  const [top, measureTop] = useMeasured('height');
  const [bottom, measureBottom] = useMeasured('height');
  const isFlat = !scene.replay?.flyover;
  const radar = useRadarToggle(isFlat ? mainEvent : null, player);
  const linkedPlace = useLinkedPlace();
  const buttons: MapButton[] =
    height - top - bottom < ROOM_FOR_CONTROLS ? ['recentre'] : ['style', 'recentre'];

  return (
    <ThemeProvider scheme={isFlat ? scheme : 'dark'}>
      {!isFlat && isFocused && <StatusBar barStyle="light-content" />}
      <View onLayout={measureHeight} style={styles.underPanel}>
        <MapView
          {...scene}
          {...radar.mapProps}
          markers={linkedPlace.markers}
          playback={player.playback}
          label={t('replay:map')}
          covered={{ top, bottom }}
          buttons={isFlat ? buttons : []}
          onReady={isMotionReduced ? player.pause : player.release}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
        <View onLayout={measureTop} style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          {children}
        </View>
        {radar.isOffered && (
          <View style={[styles.radar, { top: top + spacing.sm }]}>
            <Chip label={t('replay:radar.toggle')} isSelected={radar.isOn} onPress={radar.toggle} />
          </View>
        )}
        <View onLayout={measureBottom} style={styles.footer}>
          <Captions lines={[...linkedPlace.notes, ...radar.notes, ...notes, t('replay:caption')]} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  underPanel: { flex: 1, justifyContent: 'space-between', marginBottom: -radius.sheet },
  header: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  radar: { position: 'absolute', right: spacing.gutter },
  footer: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: radius.sheet + spacing.sm,
    pointerEvents: 'none',
  },
});
