import tokens from '../../theme/tokens.json';
import type { MapLook } from '../protocol';

export type MapPalette = typeof tokens.map.dark & typeof tokens.color.dark;

export function paletteOf({ scheme }: MapLook): MapPalette {
  return { ...tokens.color[scheme], ...tokens.map[scheme] };
}
