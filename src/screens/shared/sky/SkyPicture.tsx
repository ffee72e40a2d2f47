import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Clouds } from './Clouds';
import { Gradient } from './Gradient';
import { Lightning } from './Lightning';
import { Orb } from './Orb';
import { Precipitation } from './Precipitation';
import { skyGradient, type SkyLook } from './skyGradient';
import { SKY_SCENES } from './skyScenes';
import { Stars } from './Stars';

export interface SkyProps extends SkyLook {
  /** 0 is new, 0.5 is full. */
  moonPhase: number;
}

/** One sky, filling its parent. It holds still unless it is inside `Sky`. */
export const SkyPicture = memo(function SkyPicture({ condition, isNight, moonPhase }: SkyProps): ReactNode {
  const { orbOpacity, clouds, falls, hasLightning } = SKY_SCENES[condition];
  const cloudColors = clouds?.[isNight ? 'night' : 'day'];
  return (
    <View aria-hidden style={styles.picture}>
      <Gradient colors={skyGradient({ condition, isNight })} />
      {isNight && orbOpacity === 1 && <Stars />}
      {orbOpacity > 0 && <Orb isNight={isNight} moonPhase={moonPhase} opacity={orbOpacity} />}
      {clouds && cloudColors && <Clouds shape={clouds.shape} colors={cloudColors} isNight={isNight} />}
      {hasLightning && cloudColors && <Lightning glowColor={cloudColors[0]} />}
      {falls?.map(fall => (
        <Precipitation key={fall} fall={fall} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
