import type { ViewStyle } from 'react-native';
import type { Palette } from './theme';

/** The ground of whatever stands over a map. */
export function floatingPlate(colors: Palette): ViewStyle {
  return { backgroundColor: colors.floating, borderWidth: 1, borderColor: colors.divider };
}

/** The translucent ground of whatever stands over the sky. */
export function skyPlate(colors: Palette): ViewStyle {
  return { backgroundColor: colors.skyCard, borderWidth: 1, borderColor: colors.skyCardBorder };
}
