import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SQUARE_SIZE, type Sketch } from '../../../utils/tornadoes/sketch';
import { ratingColors } from '../theme/ratingColors';
import { useTheme } from '../theme/theme';

/** Turns the map's line widths, which are in points, into the sketch's units. */
const LINE_SCALE = 1.7;

/** Fills its square parent. */
export function TrackThumbnail({ sketch }: { sketch: Sketch }): ReactNode {
  const ink = useTheme().scheme === 'dark' ? 'lineOnDark' : 'lineOnLight';
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${SQUARE_SIZE} ${SQUARE_SIZE}`}>
      {sketch.map(({ level, d }) => {
        const line = ratingColors(level);
        return (
          <Path
            key={level}
            d={d}
            fill="none"
            stroke={line[ink]}
            strokeOpacity={line.lineOpacity}
            strokeWidth={line.lineWidth * LINE_SCALE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
