import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Point } from '../../../utils/geo/point';
import type { MapPress, MapScene } from './protocol';

interface Props extends MapScene {
  /** What a screen reader says the map shows. */
  label: string;
  /** How much of each edge the screen's own controls cover. Framing, buttons and credits keep clear of it. */
  covered?: { top?: number; bottom?: number };
  /** The map's own buttons: back to `frame`, and the map style picker. */
  buttons?: ('recentre' | 'style')[];
  /** A small map in a scrolling page takes no gestures. */
  isStill?: boolean;
  onPress?: (press: MapPress) => void;
  onLongPress?: (point: Point) => void;
  style?: StyleProp<ViewStyle>;
}

export function MapView({ label, style }: Props): ReactNode {
  return <View aria-label={label} style={style} />;
}
