import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';
import { tokens } from '../theme/theme';
import { useMoon } from '../weather/useMoon';
import { Billows } from './Billows';
import { BRIGHT_CLOUD } from './cloudBanks';
import { FADE_IN } from './fadeIn';
import { Moon, ORB_RADIUS } from './Moon';
import type { SkyLook } from './skyGradient';
import { BRIGHT_CLOUD_COLORS, SKY_SCENES } from './skyScenes';
import { SoftFill } from './SoftFill';

const HALO_RADIUS = 2 * ORB_RADIUS;
const VIEW_BOX = [-1, -1, 2, 2].map(share => share * HALO_RADIUS).join(' ');

/**
 * The sun or the moon, filling a square parent, with a halo beyond it. It is too bright to lie under
 * text, so it is laid out among the text and not with the sky. The sun is white: warm colours mean danger.
 */
export function Orb({ condition, isNight }: SkyLook): ReactNode {
  const id = useId();
  const moon = useMoon();
  return (
    <Animated.View key={`${condition} ${isNight}`} aria-hidden style={[styles.halo, FADE_IN]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <SoftFill id={`${id}halo`} color={tokens.sky.art.star} />
        <SoftFill id={`${id}sun`} color={tokens.color.dark.textOnSky} core={0.74} />
        <G opacity={SKY_SCENES[condition].orbOpacity}>
          <Circle r={HALO_RADIUS} fill={`url(#${id}halo)`} fillOpacity={isNight ? 0.36 * moon.lit : 0.6} />
          {isNight ? <Moon phase={moon.phase} /> : <Circle r={ORB_RADIUS} fill={`url(#${id}sun)`} />}
        </G>
        {condition === 'partlyCloudy' && (
          <Billows {...BRIGHT_CLOUD} colors={BRIGHT_CLOUD_COLORS[isNight ? 'night' : 'day']} />
        )}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    pointerEvents: 'none',
  },
});
