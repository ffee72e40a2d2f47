import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { dateRangeLabel } from '../../../utils/tornadoes/dateRangeLabel';
import { SEARCH_RADIUS_KM } from '../../../utils/tornadoes/searchRadius';
import type { Outbreak } from '../../../utils/tornadoes/tornado';
import { ANY_OUTBREAK } from '../../../utils/tornadoes/tornadoQuery';
import { Chip } from '../../shared/components/Chip';
import { useWording } from '../../shared/hooks/useWording';
import { spacing } from '../../shared/theme/theme';
import type { ParamsProps } from '../explorerParams';
import { CountryChip } from './CountryChip';
import { DatesForm } from './DatesForm';
import { PickerChip } from './PickerChip';
import { RadiusChip } from './RadiusChip';
import { RatingChip } from './RatingChip';

interface Props extends ParamsProps {
  hasCentre: boolean;
  outbreak: Outbreak | undefined;
  onSearchCity: () => void;
}

export const FilterChips = memo(function FilterChips({
  params,
  onChange,
  hasCentre,
  outbreak,
  onSearchCity,
}: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {outbreak && (
        <Chip
          opensPicker
          isSelected
          label={outbreak.name}
          spokenLabel={t('explorer:chip', { name: t('explorer:outbreak.title'), value: outbreak.name })}
          onPress={() => onChange({ outbreak: ANY_OUTBREAK })}
        />
      )}
      {params.outbreak === undefined && (
        <RadiusChip
          radius={hasCentre ? (params.radius ?? SEARCH_RADIUS_KM.standard) : 'all'}
          onChoose={radius => {
            onChange({ radius });
            if (!hasCentre && radius !== 'all') onSearchCity();
          }}
        />
      )}
      <PickerChip name={t('explorer:dates.title')} value={dateRangeLabel(wording, params)}>
        {close => (
          <DatesForm
            range={params}
            onApply={range => {
              close();
              onChange(range);
            }}
          />
        )}
      </PickerChip>
      <RatingChip params={params} onChange={onChange} />
      <CountryChip params={params} onChange={onChange} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
