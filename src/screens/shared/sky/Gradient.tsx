import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { tokens } from '../theme/theme';

/** Fills its parent with three colours, from the top down. */
export function Gradient({ colors }: { colors: string[] }): ReactNode {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {tokens.sky.stopOffsets.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={colors[index]} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="1" height="1" fill={`url(#${id})`} />
    </Svg>
  );
}
