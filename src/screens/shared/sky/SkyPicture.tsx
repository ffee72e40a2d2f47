import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Clouds } from './Clouds';
import { Glow } from './Glow';
import { Gradient } from './Gradient';
import { Lightning } from './Lightning';
import { Precipitation } from './Precipitation';
import { ScaledStage } from './ScaledStage';
import { skyGradient, type SkyLook } from './skyGradient';
import { GLOW_COLORS, SKY_SCENES } from './skyScenes';
import { Stars } from './Stars';

/** One sky without its sun or moon, filling its parent. It holds still unless it is inside `Sky`. */
export const SkyPicture = memo(function SkyPicture({ condition, isNight }: SkyLook): ReactNode {
  const { orbOpacity, clouds, falls, hasLightning } = SKY_SCENES[condition];
  const time = isNight ? 'night' : 'day';
  const isOpen = orbOpacity === 1;
  return (
    <View aria-hidden style={styles.picture}>
      <Gradient colors={skyGradient({ condition, isNight })} />
      <ScaledStage>
        {isOpen && <Glow color={GLOW_COLORS[time]} />}
        {isOpen && isNight && <Stars />}
        {clouds && <Clouds shape={clouds.shape} colors={clouds[time]} />}
        {clouds && hasLightning && <Lightning glowColor={clouds[time][0]} />}
        {falls?.map(fall => (
          <Precipitation key={fall} fall={fall} />
        ))}
      </ScaledStage>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
