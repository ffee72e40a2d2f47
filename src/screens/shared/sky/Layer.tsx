import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { STAGE } from './stageSize';

export const IsMovingContext = createContext(false);

interface Props {
  /** In stage units, from the stage's top left corner. */
  width?: number;
  height: number;
  /** Loops on the UI thread. The layer moves as a whole, so its drawing is painted only once. */
  motion?: CSSAnimationProperties;
}

export function Layer({
  width = STAGE.width,
  height,
  motion,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const animationPlayState = useContext(IsMovingContext) ? 'running' : 'paused';
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: `${(width / STAGE.width) * 100}%`, aspectRatio: width / height },
        motion && {
          animationIterationCount: 'infinite',
          animationTimingFunction: 'linear',
          animationPlayState,
          ...motion,
        },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}
