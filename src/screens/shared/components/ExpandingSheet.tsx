import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Easing, PanResponder, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useWording } from '../hooks/useWording';
import { radius, size, spacing, themedStyles, tokens } from '../theme/theme';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

interface Props {
  restingHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  /** Keep its identity stable, or a drag under way is dropped. */
  onChange: (isExpanded: boolean) => void;
  /** The part that drags the sheet. The children are free to scroll. */
  header: ReactNode;
  children: ReactNode;
}

/** A finger that moves less than this many points is tapping. */
const DRAG_SLOP = 8;

/** A panel over the foot of a map, which a drag or a tap on its grabber pulls up. */
export function ExpandingSheet({
  restingHeight,
  expandedHeight,
  isExpanded,
  onChange,
  header,
  children,
}: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : tokens.motionMs.sheet;
  const [openness] = useState(() => new Animated.Value(Number(isExpanded)));

  const settle = useCallback(
    (isOpen: boolean) =>
      Animated.timing(openness, {
        toValue: Number(isOpen),
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start(),
    [openness, duration],
  );
  useEffect(() => settle(isExpanded), [settle, isExpanded]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > DRAG_SLOP,
        onPanResponderMove: (_, { dy }) =>
          openness.setValue(Number(isExpanded) - dy / (expandedHeight - restingHeight)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderEnd: (_, { dy }) => {
          const isOpen = Math.abs(dy) > DRAG_SLOP ? dy < 0 : isExpanded;
          settle(isOpen);
          onChange(isOpen);
        },
      }),
    [openness, isExpanded, restingHeight, expandedHeight, settle, onChange],
  );

  const height = openness.interpolate({
    inputRange: [0, 1],
    outputRange: [restingHeight, expandedHeight],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.dock, { height }]}>
      <Panel style={styles.panel}>
        <View {...panHandlers} style={styles.handle}>
          <Touchable
            aria-label={t(isExpanded ? 'common:collapse' : 'common:expand')}
            onPress={() => onChange(!isExpanded)}
            style={styles.grabber}
          >
            <View style={styles.grip} />
          </Touchable>
          {header}
        </View>
        {children}
      </Panel>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  panel: { flex: 1 },
  handle: { zIndex: 1, userSelect: 'none' },
  grabber: {
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.lg - size.touchTarget,
  },
  grip: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
