import { useId, type ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { litMoonPath } from './moonShape';
import { SoftFill } from './SoftFill';
import { ORB } from './stage';

/** The dark plains, roughly as seen from North America. */
const SEAS = [
  { cx: -12, cy: -18, rx: 15, ry: 13 },
  { cx: -24, cy: 0, rx: 13, ry: 20 },
  { cx: 9, cy: -16, rx: 10, ry: 10 },
  { cx: 16, cy: -3, rx: 12, ry: 10 },
  { cx: 30, cy: -11, rx: 6, ry: 7 },
  { cx: 26, cy: 9, rx: 7, ry: 10 },
  { cx: -10, cy: 15, rx: 13, ry: 10 },
];

export function Moon({ phase }: { phase: number }): ReactNode {
  const id = useId();
  const { moonDark, moonLit, cloudShadow } = tokens.sky.art;
  return (
    <>
      <SoftFill id={id} color={cloudShadow} core={0.25} />
      {/* The dark side shows faintly by earthshine, so that a new moon is still a moon. */}
      <Circle r={ORB.radius} fill={moonDark} stroke={moonLit} strokeOpacity={0.16} strokeWidth={0.8} />
      <Path d={litMoonPath(phase, ORB.radius)} fill={moonLit} />
      {SEAS.map(sea => (
        <Ellipse key={sea.cx} {...sea} fill={`url(#${id})`} fillOpacity={0.26} />
      ))}
    </>
  );
}
