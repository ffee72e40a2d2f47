import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width or height, and its `onLayout`. A view on a hidden tab measures zero, which is ignored. */
export function useMeasured(
  side: 'width' | 'height',
  untilMeasured = 0,
): [number, (event: LayoutChangeEvent) => void] {
  const [length, setLength] = useState(untilMeasured);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout[side] > 0) setLength(layout[side]);
  }
  return [length, onLayout];
}
