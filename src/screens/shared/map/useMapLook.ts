import { PixelRatio } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settingsSlice';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../theme/theme';
import type { MapLook } from './protocol';

/** A third pixel to the point more than doubles the work of a frame, for little that an eye can see. */
const MAX_PIXEL_RATIO = 2;

export function useMapLook(hasTerrain: boolean): MapLook {
  const { scheme } = useTheme();
  const { mapStyle, windUnit } = useAppSelector(selectSettings);
  const style = hasTerrain && mapStyle === 'standard' ? 'satellite' : mapStyle;
  return {
    style,
    scheme: style === 'standard' ? scheme : 'dark',
    screenScheme: scheme,
    pixelRatio: Math.min(PixelRatio.get(), MAX_PIXEL_RATIO),
    isMetric: windUnit === 'kmh',
    isMotionReduced: useReducedMotion(),
  };
}
