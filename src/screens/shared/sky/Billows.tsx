import { useId, type ReactNode } from 'react';
import { Ellipse, G } from 'react-native-svg';
import type { Cloud } from './cloudBanks';
import type { CloudColors } from './skyScenes';
import { SoftFill } from './SoftFill';

/** Light has an edge and shade has none, which is what makes a billow look round. */
export function Billows({
  billows,
  core,
  opacity,
  colors: [lit, shade],
}: Cloud & { colors: CloudColors }): ReactNode {
  const id = useId();
  return (
    <G fillOpacity={opacity}>
      <SoftFill id={`${id}lit`} color={lit} core={core} />
      <SoftFill id={`${id}shade`} color={shade} core={core / 3} />
      {billows.map(({ tone, ...shape }, index) => (
        <Ellipse key={index} {...shape} fill={`url(#${id}${tone})`} />
      ))}
    </G>
  );
}
