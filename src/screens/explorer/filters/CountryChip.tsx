import type { ReactNode } from 'react';
import { COUNTRIES, type Country } from '../../../utils/places/place';
import { useWording } from '../../shared/hooks/useWording';
import type { ParamsProps } from '../explorerParams';
import { ChoiceList } from './ChoiceList';
import { PickerChip } from './PickerChip';

export function CountryChip({ params, onChange }: ParamsProps): ReactNode {
  const { t } = useWording();
  const labelOf = (country?: Country): string =>
    country ? t(`common:country.${country}`) : t('explorer:country.all');
  return (
    <PickerChip name={t('explorer:country.title')} value={params.country ? labelOf(params.country) : null}>
      {close => (
        <ChoiceList
          options={[undefined, ...COUNTRIES]}
          value={params.country}
          labelOf={labelOf}
          onChoose={country => onChange({ country })}
          onDone={close}
        />
      )}
    </PickerChip>
  );
}
