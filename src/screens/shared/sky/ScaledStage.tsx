import type { PropsWithChildren, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useMeasured } from '../hooks/useMeasured';
import { STAGE } from './stageSize';

/** A phone keeps each layer as one bitmap. At a tablet's full size, Android would refuse to draw the rain. */
const MAX_STAGE_PIXELS = 800;

/** Lays the sky's layers out at a bounded size, and enlarges them to the width of its parent. */
export function ScaledStage({ children }: PropsWithChildren): ReactNode {
  const [shownWidth, measureShownWidth] = useMeasured('width');
  const width = Math.min(shownWidth, MAX_STAGE_PIXELS / PixelRatio.get());
  return (
    <View style={StyleSheet.absoluteFill} onLayout={measureShownWidth}>
      {width > 0 && (
        <View style={[styles.stage, { width, transform: [{ scale: shownWidth / width }] }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', aspectRatio: STAGE.width / STAGE.height, transformOrigin: 'top left' },
});
