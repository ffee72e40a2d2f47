import type { RatingLevel } from '../../../../../utils/tornadoes/rating';
import { ratingColors, ratingLineColor } from '../../../theme/ratingColors';
import type { MapLook } from '../../protocol';
import { atZoom } from '../byZoom';
import { channels } from '../gl';
import type { LegKind } from './trackLegs';

/** The uniforms that style one rating's legs. From afar they are thin and faint, so that crowds of them stay legible. */
export function trackPen(
  level: RatingLevel | null,
  kind: LegKind,
  zoom: number,
  { scheme, pixelRatio }: MapLook,
): object {
  const { lineWidth, lineOpacity } = ratingColors(level);
  const dotPx = lineWidth / 2 + 0.7;
  const stroke =
    kind === 'touchdown'
      ? {
          opacity: atZoom(zoom, [3, lineOpacity * 0.7], [7, lineOpacity], [10, 1]),
          radiusPx: atZoom(zoom, [3, dotPx * 0.55], [7, dotPx * 1.2], [12, dotPx * 3]) - 0.5 / pixelRatio,
        }
      : {
          opacity: atZoom(zoom, [7, lineOpacity], [10, 1]),
          radiusPx: atZoom(zoom, [2, 0.25 + lineWidth * 0.14], [7, lineWidth], [12, lineWidth * 2]) / 2,
        };
  return {
    ...stroke,
    pixelRatio,
    color: channels(ratingLineColor(level, scheme)),
    isJoined: kind === 'joined',
  };
}
