import type { ReactNode } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';

interface Props {
  id: string;
  color: string;
  /** The share of the radius that stays solid before the fade begins. */
  core?: number;
}

/** Opacity at even steps from the core to the rim: an S-curve, so that neither edge shows as a line. */
const FADE = [1, 0.84, 0.5, 0.16, 0];

/** Defines the fill `url(#id)`, which fades out toward a shape's rim. */
export function SoftFill({ id, color, core = 0 }: Props): ReactNode {
  return (
    <Defs>
      <RadialGradient id={id}>
        {FADE.map((opacity, step) => (
          <Stop
            key={step}
            offset={core + ((1 - core) * step) / (FADE.length - 1)}
            stopColor={color}
            stopOpacity={opacity}
          />
        ))}
      </RadialGradient>
    </Defs>
  );
}
