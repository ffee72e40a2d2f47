import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMeasured } from '../../shared/hooks/useMeasured';
import { useWording } from '../../shared/hooks/useWording';
import { radius, spacing, themedStyles } from '../../shared/theme/theme';
import { sliderProps } from './sliderProps';
import { useGlidingPlayhead } from './useGlidingPlayhead';
import type { Player } from './usePlayer';

const THUMB = 24;
const TRACK = 6;

interface Props {
  player: Player;
  /** What a screen reader says of the playhead's place. */
  spokenValue: string;
  /** Drawn under the track, to its scale. */
  marks: ReactNode;
}

/** The timeline. Its children go at the foot, inside the area that a finger can drag. */
export function Scrubber({ player, spokenValue, marks, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const [width, measureWidth] = useMeasured('width');
  const playhead = useGlidingPlayhead(player);
  const atPlayhead = useAnimatedStyle(() => ({ transform: [{ translateX: playhead.get() * width }] }));

  const holdUnderFinger = ({ x }: { x: number }): void => player.hold(x / width);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(holdUnderFinger)
    .onStart(holdUnderFinger)
    .onUpdate(holdUnderFinger)
    .onFinalize(player.release);

  return (
    <GestureDetector gesture={drag}>
      <View
        {...sliderProps(player.fraction, player.skip)}
        aria-label={t('replay:timeline')}
        aria-valuetext={spokenValue}
        onLayout={measureWidth}
        style={styles.target}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.played, atPlayhead]} />
        </View>
        <View style={styles.room}>
          <View>
            {marks}
            <Animated.View style={[styles.needle, atPlayhead]} />
          </View>
        </View>
        {children}
        <Animated.View style={[styles.thumb, atPlayhead]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { paddingTop: (THUMB - TRACK) / 2, cursor: 'pointer' },
  // Kept free, so that the track does not move when the warnings arrive.
  room: { minHeight: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
  track: { height: TRACK, borderRadius: radius.pill, backgroundColor: colors.meterTrack, overflow: 'hidden' },
  played: { height: TRACK, left: '-100%', backgroundColor: colors.accent },
  needle: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1, backgroundColor: colors.text },
  thumb: {
    position: 'absolute',
    top: 0,
    left: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
