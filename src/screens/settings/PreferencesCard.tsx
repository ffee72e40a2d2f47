import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { APPEARANCES, selectSettings, settingsChanged } from '../../store/settingsSlice';
import { TEMP_UNITS, WIND_UNITS } from '../../utils/units/units';
import { ListCard } from '../shared/components/ListCard';
import { useWording } from '../shared/hooks/useWording';
import { ChoiceRow } from './ChoiceRow';

export function PreferencesCard(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <ListCard>
      <ChoiceRow
        title={t('settings:temperature')}
        options={TEMP_UNITS}
        value={settings.tempUnit}
        labelOf={unit => t(`settings:tempUnit.${unit}`)}
        onChange={tempUnit => dispatch(settingsChanged({ tempUnit }))}
      />
      <ChoiceRow
        title={t('settings:wind')}
        options={WIND_UNITS}
        value={settings.windUnit}
        labelOf={unit => t(`units:symbol.${unit}`)}
        onChange={windUnit => dispatch(settingsChanged({ windUnit }))}
      />
      <ChoiceRow
        title={t('settings:appearance')}
        options={APPEARANCES}
        value={settings.appearance}
        labelOf={appearance => t(`settings:appearances.${appearance}`)}
        onChange={appearance => dispatch(settingsChanged({ appearance }))}
      />
    </ListCard>
  );
}
