import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settingsSlice';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../theme/theme';
import type { MapLook } from './protocol';

export function useMapLook(hasTerrain: boolean): MapLook {
  const { scheme, colors } = useTheme();
  const { mapStyle, windUnit } = useAppSelector(selectSettings);
  const style = hasTerrain && mapStyle === 'standard' ? 'satellite' : mapStyle;
  return {
    style,
    scheme: style === 'standard' ? scheme : 'dark',
    fadeColor: colors.background,
    isMetric: windUnit === 'kmh',
    isMotionReduced: useReducedMotion(),
  };
}
