import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { Layer } from './Layer';
import { scatter, times } from './scatter';
import type { Fall } from './skyScenes';
import { STAGE } from './stageSize';

/** Drops that fall together. A drop with no length is a round flake or pellet. */
interface Curtain {
  count: number;
  length: number;
  width: number;
  opacity: number;
  loopMs: number;
}

/** Each has a far curtain and a near one. */
const FALLS: Record<Fall, { slantDeg: number; curtains: Curtain[] }> = {
  rain: {
    slantDeg: 8,
    curtains: [
      { count: 60, length: 14, width: 0.7, opacity: 0.22, loopMs: 800 },
      { count: 22, length: 26, width: 1.1, opacity: 0.32, loopMs: 480 },
    ],
  },
  downpour: {
    slantDeg: 20,
    curtains: [
      { count: 110, length: 22, width: 0.7, opacity: 0.2, loopMs: 520 },
      { count: 36, length: 40, width: 1.1, opacity: 0.3, loopMs: 320 },
    ],
  },
  snow: {
    slantDeg: 6,
    curtains: [
      { count: 70, length: 0, width: 2.2, opacity: 0.5, loopMs: 12_000 },
      { count: 22, length: 0, width: 4.6, opacity: 0.8, loopMs: 6500 },
    ],
  },
  pellets: { slantDeg: 12, curtains: [{ count: 26, length: 2, width: 2.6, opacity: 0.6, loopMs: 1000 }] },
};

/** The drops repeat after a third of the stage, which is a quarter of the layer. */
const REPEAT_Y = STAGE.height / 3;
const FALLING = {
  from: { transform: [{ translateY: '-25%' }] },
  to: { transform: [{ translateY: '0%' }] },
} as const;

function drops({ count, length, loopMs }: Curtain, width: number): string {
  const drop = (index: number, copy: number): string =>
    `M${Math.round(scatter(index, loopMs) * width)} ${Math.round((scatter(index, count) + copy - 1) * REPEAT_Y)}v${length + 0.1}`;
  return times(count, index => times(5, copy => drop(index, copy)).join('')).join('');
}

export function Precipitation({ fall }: { fall: Fall }): ReactNode {
  const { slantDeg, curtains } = FALLS[fall];
  // The slant pulls the foot of the layer to the left, so it needs that much more on the right.
  const width = STAGE.width + STAGE.height * Math.sin((slantDeg * Math.PI) / 180);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin: 'top right', transform: [{ rotate: `${slantDeg}deg` }] },
      ]}
    >
      {curtains.map(curtain => (
        <Layer
          key={curtain.loopMs}
          width={width}
          height={4 * REPEAT_Y}
          motion={{ animationName: FALLING, animationDuration: curtain.loopMs }}
        >
          <Path
            d={drops(curtain, width)}
            stroke={tokens.sky.art.rain}
            strokeWidth={curtain.width}
            strokeOpacity={curtain.opacity}
            strokeLinecap="round"
          />
        </Layer>
      ))}
    </View>
  );
}
