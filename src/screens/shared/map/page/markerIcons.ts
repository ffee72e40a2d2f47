import type { MapLibreMap } from 'maplibre-gl';
import tokens from '../../theme/tokens.json';
import type { MapLook, MapMarker } from '../protocol';
import { FONTS } from './labelStyle';
import { paletteOf, type MapPalette } from './palette';
import { paintDisc, paintStroke, sprite } from './sprite';

interface MarkerIcon {
  size: [width: number, height: number];
  /** How far the icon's centre lies below the point that it marks. */
  dropPx?: number;
  paint: (context: CanvasRenderingContext2D, palette: MapPalette, marker: MapMarker) => void;
}

const { background: DARK, text: LIGHT } = tokens.color.dark;

export const MARKER_ICONS: Record<MapMarker['look'], MarkerIcon> = {
  place: {
    size: [28, 28],
    paint(context, { accent }) {
      paintDisc(context, 14, `${accent}40`);
      paintDisc(context, 7.5, LIGHT);
      paintDisc(context, 5, accent);
    },
  },
  start: {
    size: [16, 16],
    paint(context, { text, labelHalo }) {
      paintDisc(context, 7.5, labelHalo);
      paintDisc(context, 6, text);
      paintDisc(context, 4, labelHalo);
    },
  },
  end: {
    size: [16, 16],
    paint(context, { text, labelHalo }) {
      paintDisc(context, 6.5, labelHalo);
      paintDisc(context, 5, text);
    },
  },
  report: {
    size: [22, 22],
    paint(context, _, { color = LIGHT, letter = '' }) {
      paintDisc(context, 10.5, DARK);
      paintDisc(context, 9, color);
      context.font = `11px ${FONTS.strong.join()}`;
      context.textAlign = 'center';
      context.fillStyle = DARK;
      context.fillText(letter, 0, 4);
    },
  },
  callout: {
    size: [14, 42],
    dropPx: 14,
    paint: (context, { text }) => paintStroke(context, 'M0 20V-8A6 6 0 0 1 0 -20A6 6 0 0 1 0 -8', 1.25, text),
  },
};

/** The name of a marker's icon, which is on the map from then on. */
export function markerIcon(map: MapLibreMap, marker: MapMarker, look: MapLook): string {
  const { size, paint } = MARKER_ICONS[marker.look];
  const name = [marker.look, look.scheme, marker.color, marker.letter].join(' ');
  return sprite(map, name, size, context => paint(context, paletteOf(look), marker));
}
