import { useId, type ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { Layer } from './Layer';
import { Moon } from './Moon';
import { GLOW_COLORS } from './skyScenes';
import { SoftFill } from './SoftFill';
import { ORB } from './stage';

const GLOW_RADIUS = { day: 260, night: 130 };

interface Props {
  isNight: boolean;
  moonPhase: number;
  opacity: number;
}

/** The sun or the moon, in its glow. The sun is white, since warm colours are kept for danger. */
export function Orb({ isNight, moonPhase, opacity }: Props): ReactNode {
  const id = useId();
  const time = isNight ? 'night' : 'day';
  return (
    <Layer height={ORB.y + GLOW_RADIUS[time]}>
      <SoftFill id={`${id}glow`} color={GLOW_COLORS[time]} />
      <SoftFill id={`${id}halo`} color={tokens.sky.art.star} />
      <SoftFill id={`${id}sun`} color={tokens.color.dark.textOnSky} core={0.74} />
      <G transform={`translate(${ORB.x} ${ORB.y})`} opacity={opacity}>
        <Circle r={GLOW_RADIUS[time]} fill={`url(#${id}glow)`} />
        {isNight ? (
          <Moon phase={moonPhase} />
        ) : (
          <>
            <Circle r={2 * ORB.radius} fill={`url(#${id}halo)`} fillOpacity={0.6} />
            <Circle r={ORB.radius} fill={`url(#${id}sun)`} />
          </>
        )}
      </G>
    </Layer>
  );
}
