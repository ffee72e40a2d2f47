import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../theme/theme';
import { useColor, type Color } from '../theme/useColor';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: Color;
  trackColor?: Color;
}

/** A thin bar that repeats a figure given in text beside it. */
export function Meter({ fraction, color = 'accent', trackColor = 'meterTrack' }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: useColor(trackColor) }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: useColor(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.meter, borderRadius: size.meter / 2, overflow: 'hidden' },
});
