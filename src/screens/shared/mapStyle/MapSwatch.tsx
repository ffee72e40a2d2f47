import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import type { MapStyle } from '../../../store/settingsSlice';
import { scatter, times } from '../sky/scatter';
import { tokens, useTheme } from '../theme/theme';

const FIELD_COLORS = ['#3B4A2B', '#4C5A33', '#5E6038', '#6B6140', '#34452C'];
const FIELDS = { across: 9, down: 6, size: 14 };
const RIVER = 'M-4 30C14 26 22 50 42 48S70 58 78 62';
const ROADS = 'M30 0v14h8v42M0 16h30M38 30h70M76 0v56M38 30L108 6';

/** A small drawing of what a map style looks like. */
export function MapSwatch({ mapStyle }: { mapStyle: MapStyle }): ReactNode {
  const { scheme } = useTheme();
  const hasImagery = mapStyle !== 'standard';
  const colors = tokens.map[hasImagery ? 'dark' : scheme];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 104 56" preserveAspectRatio="xMidYMid slice">
      <Rect width={104} height={56} fill={colors.grid} />
      {hasImagery && (
        <G transform="rotate(-7) translate(-14 -4)">
          {times(FIELDS.across * FIELDS.down, index => (
            <Rect
              key={index}
              x={(index % FIELDS.across) * FIELDS.size}
              y={Math.floor(index / FIELDS.across) * FIELDS.size}
              width={FIELDS.size}
              height={FIELDS.size}
              fill={FIELD_COLORS[Math.floor(scatter(index, 0) * FIELD_COLORS.length)]}
            />
          ))}
        </G>
      )}
      <Path d={RIVER} fill="none" stroke={colors.river} strokeWidth={4} />
      {mapStyle !== 'satellite' && (
        <Path d={ROADS} fill="none" stroke={hasImagery ? colors.label : colors.state} strokeWidth={0.8} />
      )}
      <Circle
        cx={54}
        cy={30}
        r={4.5}
        fill={colors.radiusRing}
        stroke={tokens.color.dark.textOnSky}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
