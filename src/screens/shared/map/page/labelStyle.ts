import type { SymbolLayerSpecification } from 'maplibre-gl';
import type { MapLook } from '../protocol';
import { paletteOf } from './palette';

/** The faces that page.css embeds. MapLibre draws their glyphs itself, so labels need no server. */
export const FONTS = { regular: ['Inter-Medium'], strong: ['Inter-SemiBold'] };

export function labelPaint(
  look: MapLook,
  weight: keyof typeof FONTS = 'regular',
): SymbolLayerSpecification['paint'] {
  const { text, label, labelHalo } = paletteOf(look);
  return {
    'text-color': weight === 'strong' || look.style !== 'standard' ? text : label,
    'text-halo-color': labelHalo,
    'text-halo-width': 1.4,
  };
}
