import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/hooks';
import { createWording, type Wording } from '../../../utils/i18n/wording';
import { useServices } from '../services';

/** Translations, and formats in the user's units and clock habit. */
export function useWording(): Wording {
  const { i18n } = useTranslation();
  const { uses24HourClock } = useServices().locale;
  const tempUnit = useAppSelector(state => state.settings.tempUnit);
  const windUnit = useAppSelector(state => state.settings.windUnit);
  return useMemo(
    () => createWording(i18n.t, { tempUnit, windUnit }, uses24HourClock),
    [i18n.t, tempUnit, windUnit, uses24HourClock],
  );
}
