import { useId, type ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { Layer } from './Layer';
import { SoftFill } from './SoftFill';

const BOLT = 'M306 128l-3 9 4 7-6 10 2 9-7 8 1 9-8 7-1 10-7 6 3 10-5 9 4 8-9 9 3 9-6 8 2 12-5 14';
const FORKS =
  'M303 163l9 8 6 1 5 9 9 3 3 10 10 6 2 11 9 8M332 184l-1 12 4 9-2 10M297 180l-10 2-7 8-9 2M286 230l9 7 1 9 7 8';
/** Strokes from the wide, faint halo down to the core. */
const STROKES = [
  { strokeWidth: 12, strokeOpacity: 0.05 },
  { strokeWidth: 7, strokeOpacity: 0.09 },
  { strokeWidth: 3.6, strokeOpacity: 0.22 },
  { strokeWidth: 1.6, strokeOpacity: 1 },
];

/** One strike a loop, with no flicker. It starts lit, so that a sky held still shows its bolt. */
const STRIKE = {
  '0%': { opacity: 1 },
  '8%': { opacity: 0.85 },
  '24%': { opacity: 0 },
  '98.5%': { opacity: 0 },
  '100%': { opacity: 1 },
};

export function Lightning({ glowColor }: { glowColor: string }): ReactNode {
  const id = useId();
  return (
    <Layer
      height={300}
      motion={{ animationName: STRIKE, animationDuration: tokens.motionMs.lightningMinGap }}
    >
      <SoftFill id={id} color={glowColor} />
      <Ellipse cx={304} cy={140} rx={130} ry={84} fill={`url(#${id})`} fillOpacity={0.8} />
      <G fill="none" stroke={tokens.sky.art.lightning} strokeLinecap="round" strokeLinejoin="round">
        {STROKES.map(stroke => (
          <Path key={stroke.strokeWidth} d={BOLT} {...stroke} />
        ))}
        <Path d={FORKS} strokeWidth={0.8} strokeOpacity={0.7} />
      </G>
    </Layer>
  );
}
