import type { ViewProps } from 'react-native';

/** How far each screen-reader action and each key moves a slider. */
const STEPS: Partial<Record<string, number>> = {
  increment: 0.05,
  decrement: -0.05,
  ArrowRight: 0.01,
  ArrowUp: 0.01,
  ArrowLeft: -0.01,
  ArrowDown: -0.01,
  PageUp: 0.1,
  PageDown: -0.1,
  End: 1,
  Home: -1,
};

/** React Native has `onKeyDown`, but its classic types do not list it. */
type SliderProps = ViewProps & { onKeyDown: (event: { nativeEvent: { key: string } }) => void };

/** Makes a view a slider from 0 to 1 for screen readers and keyboards. */
export function sliderProps(fraction: number, onStep: (step: number) => void): SliderProps {
  function move(action: string): void {
    const step = STEPS[action];
    if (step !== undefined) onStep(step);
  }
  return {
    accessible: true,
    tabIndex: 0,
    // iOS gives VoiceOver no way to adjust a view with `role="slider"`. A browser reads this as a slider.
    accessibilityRole: 'adjustable',
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName),
    onKeyDown: ({ nativeEvent }) => move(nativeEvent.key),
  };
}
