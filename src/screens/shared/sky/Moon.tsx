import { useId, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { litMoonPath } from './moonShape';
import { SoftFill } from './SoftFill';

export const ORB_RADIUS = 40;

/** The dark plains, roughly as seen from North America. */
const SEAS = [
  { cx: -2, cy: -31, rx: 19, ry: 4 },
  { cx: -12, cy: -18, rx: 17, ry: 13 },
  { cx: -26, cy: -4, rx: 14, ry: 22 },
  { cx: -17, cy: 3, rx: 15, ry: 13 },
  { cx: 0, cy: -7, rx: 9, ry: 7 },
  { cx: 9, cy: -17, rx: 11, ry: 11 },
  { cx: 17, cy: -5, rx: 14, ry: 11 },
  { cx: 31, cy: -12, rx: 6, ry: 8 },
  { cx: 28, cy: 5, rx: 8, ry: 12 },
  { cx: 18, cy: 10, rx: 6, ry: 8 },
  { cx: -9, cy: 15, rx: 13, ry: 11 },
  { cx: -23, cy: 17, rx: 7, ry: 7 },
];

/** Phases a little to either side of the true one, drawn over each other, soften the shadow's edge. */
const TWILIGHT = [-0.012, -0.008, -0.004, 0, 0.004, 0.008, 0.012];

export function Moon({ phase }: { phase: number }): ReactNode {
  const id = useId();
  const { moonDark, moonLit } = tokens.sky.art;
  return (
    <>
      <SoftFill id={`${id}sea`} color={moonDark} core={0.3} />
      <Defs>
        <ClipPath id={`${id}disc`}>
          <Circle r={ORB_RADIUS} />
        </ClipPath>
      </Defs>
      {/* The dark side shows faintly by earthshine, so that a new moon is still a moon. */}
      <Circle r={ORB_RADIUS} fill={moonDark} stroke={moonLit} strokeOpacity={0.14} strokeWidth={0.6} />
      {TWILIGHT.map(offset => (
        <Path key={offset} d={litMoonPath(phase + offset, ORB_RADIUS)} fill={moonLit} fillOpacity={0.42} />
      ))}
      <G clipPath={`url(#${id}disc)`} fillOpacity={0.24}>
        {SEAS.map(sea => (
          <Ellipse key={sea.cx} {...sea} fill={`url(#${id}sea)`} />
        ))}
      </G>
    </>
  );
}
