import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../shared/components/Icon';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { useWording } from '../shared/hooks/useWording';
import { useCurrentLocation } from '../shared/places/useCurrentLocation';
import { useTheme } from '../shared/theme/theme';

export function CurrentLocationRow({ onChosen }: { onChosen: () => void }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { isLocating, problem, choose } = useCurrentLocation(onChosen);
  const words =
    problem === 'denied'
      ? { title: t('search:location.denied') }
      : { title: t('search:location.title'), detail: t(`search:location.${problem ?? 'detail'}`) };
  return (
    <ListCard>
      <ListRow icon="navigation-variant" color="accent" {...words} onPress={choose}>
        {isLocating ? (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        ) : (
          <Icon name="chevron-right" size={20} />
        )}
      </ListRow>
    </ListCard>
  );
}
