import type { ReactNode } from 'react';
import { tokens } from '../theme/theme';
import { Billows } from './Billows';
import { CLOUD_BANKS, type Billow } from './cloudBanks';
import { Layer } from './Layer';
import type { CloudColors, CloudShape } from './skyScenes';
import { STAGE } from './stageSize';

const DRIFT = {
  from: { transform: [{ translateX: '-50%' }] },
  to: { transform: [{ translateX: '0%' }] },
} as const;

/** A layer is two stages wide and repeats after one, so that its loop has no seam. */
function repeats(billow: Billow): Billow[] {
  return [-1, 0, 1, 2]
    .map(copy => ({ ...billow, cx: billow.cx + copy * STAGE.width }))
    .filter(({ cx, rx }) => cx + rx > 0 && cx - rx < 2 * STAGE.width);
}

export function Clouds({ shape, colors }: { shape: CloudShape; colors: CloudColors }): ReactNode {
  return CLOUD_BANKS[shape].map(({ speed, billows, ...look }) => (
    <Layer
      key={speed}
      width={2 * STAGE.width}
      height={Math.max(...billows.map(({ cy, ry }) => cy + ry))}
      motion={{ animationName: DRIFT, animationDuration: tokens.motionMs.cloudDrift / speed }}
    >
      <Billows billows={billows.flatMap(repeats)} colors={colors} {...look} />
    </Layer>
  ));
}
