import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { Layer } from './Layer';
import { scatter, times } from './scatter';
import { STAGE } from './stageSize';

const DEPTH = 360;
const STARS_PER_LAYER = 36;
const TWINKLE = { from: { opacity: 1 }, to: { opacity: 0.35 } };
/** Two layers out of step look like stars twinkling one by one. */
const TWINKLE_MS = [2900, 4300];

export function Stars(): ReactNode {
  return TWINKLE_MS.map(durationMs => (
    <Layer
      key={durationMs}
      height={DEPTH}
      motion={{ animationName: TWINKLE, animationDuration: durationMs, animationDirection: 'alternate' }}
    >
      {times(STARS_PER_LAYER, index => {
        const down = scatter(index, durationMs + 1);
        return (
          <Circle
            key={index}
            // Denser on the right, away from the text.
            cx={scatter(index, durationMs) ** 0.6 * STAGE.width}
            cy={down * DEPTH}
            r={0.45 + scatter(index, durationMs + 2) ** 4 * 0.9}
            fill={tokens.sky.art.star}
            fillOpacity={0.9 - down * 0.7}
          />
        );
      })}
    </Layer>
  ));
}
