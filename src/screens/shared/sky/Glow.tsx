import { useId, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { Layer } from './Layer';
import { SoftFill } from './SoftFill';

const GLOW = { cx: 316, cy: 146, r: 250 };

/** Brightens the corner of the sky in which the sun and the moon hang. */
export function Glow({ color }: { color: string }): ReactNode {
  const id = useId();
  return (
    <Layer height={GLOW.cy + GLOW.r}>
      <SoftFill id={id} color={color} />
      <Circle {...GLOW} fill={`url(#${id})`} />
    </Layer>
  );
}
