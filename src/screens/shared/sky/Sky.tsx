import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsForeground } from '../hooks/useIsForeground';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { tokens } from '../theme/theme';
import { FADE_IN } from './fadeIn';
import { IsMovingContext } from './Layer';
import type { SkyLook } from './skyGradient';
import { SkyPicture } from './SkyPicture';

const nameOf = ({ condition, isNight }: SkyLook): string => `sky-${condition}-${isNight ? 'night' : 'day'}`;

/** The living sky. A new one fades in over the last, and nothing moves while it is out of sight. */
export function Sky({ condition, isNight }: SkyLook): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const wanted = { condition, isNight };
  const [settled, setSettled] = useState(wanted);

  useEffect(() => {
    const timer = setTimeout(() => setSettled({ condition, isNight }), tokens.motionMs.skyCrossfade);
    return () => clearTimeout(timer);
  }, [condition, isNight]);

  return (
    <IsMovingContext value={isFocused && isForeground && !isMotionReduced}>
      {(nameOf(settled) === nameOf(wanted) ? [wanted] : [settled, wanted]).map(look => (
        <Animated.View key={nameOf(look)} testID={nameOf(look)} style={[StyleSheet.absoluteFill, FADE_IN]}>
          <SkyPicture {...look} />
        </Animated.View>
      ))}
    </IsMovingContext>
  );
}
