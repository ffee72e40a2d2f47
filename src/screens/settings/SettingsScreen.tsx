import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TabProps } from '../navigation/routes';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { MapStyleCard } from './MapStyleCard';
import { PreferencesCard } from './PreferencesCard';
import { SkyGallery } from './SkyGallery';
import { StorageRow } from './StorageRow';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <ScreenHeader look="tab" title={t('common:tabs.Settings')} />
      <ScrollColumn>
        <PreferencesCard />
        <MapStyleCard />
        <SkyGallery />
        <ListCard>
          <StorageRow />
        </ListCard>
        <SafetyNotice />
        <ListCard>
          <ListRow
            icon="widgets-outline"
            title={t('glance:help.title')}
            detail={t(Platform.OS === 'android' ? 'glance:help.android' : 'glance:help.ios')}
          />
          <ListRow
            icon="database-outline"
            title={t('sources:title')}
            detail={t('sources:summary')}
            onPress={() => navigation.navigate('Sources')}
            hasChevron
          />
        </ListCard>
      </ScrollColumn>
    </Screen>
  );
}
