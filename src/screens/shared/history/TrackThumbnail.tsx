import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SQUARE_SIZE, type Sketch } from '../../../utils/tornadoes/sketch';
import { ratingColors, ratingLineColor } from '../theme/ratingColors';
import { useTheme } from '../theme/theme';

/** Lines are this much of their width on the map, but never so thin or faint that they vanish. */
const LINE = { share: 0.62, minWidth: 0.8, minOpacity: 0.6 };

export function TrackThumbnail({ sketch, size }: { sketch: Sketch; size: number }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SQUARE_SIZE} ${SQUARE_SIZE}`}>
      {sketch.map(({ level, d }) => {
        const line = ratingColors(level);
        return (
          <Path
            key={level}
            d={d}
            fill="none"
            stroke={ratingLineColor(level, scheme)}
            strokeOpacity={Math.max(line.lineOpacity, LINE.minOpacity)}
            strokeWidth={(Math.max(line.lineWidth * LINE.share, LINE.minWidth) * SQUARE_SIZE) / size}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
