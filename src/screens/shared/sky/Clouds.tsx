import { useId, type ReactNode } from 'react';
import { Ellipse, G } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { BRIGHT_CLOUD, CLOUD_BANKS, type CloudBank } from './cloudBanks';
import { Layer } from './Layer';
import { BRIGHT_CLOUD_COLORS, type CloudColors, type CloudShape } from './skyScenes';
import { SoftFill } from './SoftFill';
import { STAGE } from './stage';

const DRIFT = {
  from: { transform: [{ translateX: '-50%' }] },
  to: { transform: [{ translateX: '0%' }] },
} as const;

const SWAY = {
  animationName: { to: { transform: [{ translateX: '-2%' }] } },
  animationDuration: 9000,
  animationDirection: 'alternate',
  animationTimingFunction: 'ease-in-out',
} as const;

/** A layer is two stages wide and repeats after one, so that its loop has no seam. */
const REPEATS_X = [-1, 0, 1, 2].map(copy => copy * STAGE.width);

function Bank({ bank, colors: [lit, shade] }: { bank: CloudBank; colors: CloudColors }): ReactNode {
  const id = useId();
  const height = Math.max(...bank.billows.map(({ cy, ry }) => cy + ry));
  return (
    <Layer
      width={2 * STAGE.width}
      height={height}
      motion={
        bank.speed === 0
          ? SWAY
          : { animationName: DRIFT, animationDuration: tokens.motionMs.cloudDrift / bank.speed }
      }
    >
      <SoftFill id={`${id}lit`} color={lit} core={bank.core} />
      <SoftFill id={`${id}shade`} color={shade} core={bank.core} />
      <G fillOpacity={bank.opacity}>
        {bank.billows.map(({ tone, cx, ...size }, index) =>
          REPEATS_X.filter(offset => Math.abs(cx + offset - STAGE.width) < STAGE.width + size.rx).map(
            offset => (
              <Ellipse key={`${index} ${offset}`} cx={cx + offset} {...size} fill={`url(#${id}${tone})`} />
            ),
          ),
        )}
      </G>
    </Layer>
  );
}

interface Props {
  shape: CloudShape;
  colors: CloudColors;
  isNight: boolean;
}

export function Clouds({ shape, colors, isNight }: Props): ReactNode {
  return (
    <>
      {CLOUD_BANKS[shape].map((bank, index) => (
        <Bank key={index} bank={bank} colors={colors} />
      ))}
      {shape === 'puffs' && (
        <Bank bank={BRIGHT_CLOUD} colors={BRIGHT_CLOUD_COLORS[isNight ? 'night' : 'day']} />
      )}
    </>
  );
}
