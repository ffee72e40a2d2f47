import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Country } from '../../utils/places/place';
import { AgencyCredit } from '../shared/alerts/AgencyCredit';
import { Icon } from '../shared/components/Icon';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { useWording } from '../shared/hooks/useWording';

export function AlertsFooter({ country }: { country: Country }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <ListRow
          icon="radar"
          color="accent"
          title={t('alerts:stormMap.title')}
          detail={t('alerts:stormMap.detail')}
          onPress={() => navigation.navigate('StormMap')}
        >
          <Icon name="chevron-right" size={20} />
        </ListRow>
      </ListCard>
      <SafetyNotice />
      <AgencyCredit agency={country} />
    </>
  );
}
