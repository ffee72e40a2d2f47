import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Place } from '../../../utils/places/place';
import type { MatchOrder } from '../../../utils/tornadoes/matchOrder';
import { Button } from '../../shared/components/Button';
import { deferred } from '../../shared/components/deferred';
import { Fill } from '../../shared/components/Fill';
import { IconButton } from '../../shared/components/IconButton';
import { useWording } from '../../shared/hooks/useWording';
import { SavePlaceButton } from '../../shared/places/SavePlaceButton';
import { spacing, themedStyles } from '../../shared/theme/theme';
import type { SearchProps } from '../SearchNotices';
import { SortButton } from './SortButton';
import { ViewTabs, type ResultsView } from './ViewTabs';

const DownloadsSheet = deferred(async () => (await import('./DownloadsSheet')).DownloadsSheet);

interface Props extends SearchProps {
  place: Place | undefined;
  view: ResultsView;
  order: MatchOrder;
}

export function ResultsBar({ search, place, view, order, onChange }: Props): ReactNode {
  const { outbreak } = search;
  const { near } = search.query;
  const { t } = useWording();
  const navigation = useNavigation();
  const [showsDownloads, setShowsDownloads] = useState(false);
  return (
    <View style={useStyles().bar}>
      {near && <ViewTabs view={view} onChoose={chosen => onChange({ view: chosen })} />}
      {outbreak && outbreak.eventIds.length > 0 && (
        <Button
          look="text"
          icon="play-circle"
          label={t('explorer:outbreak.replay')}
          onPress={() => navigation.navigate('Replay', { id: outbreak.id })}
        />
      )}
      {!near && !outbreak && !place && (
        <Button
          look="text"
          icon="map-marker-plus-outline"
          label={t('common:noPlace.action')}
          onPress={() => {
            onChange({ radius: undefined });
            navigation.navigate('Search');
          }}
        />
      )}
      <Fill />
      {view === 'list' && (
        <SortButton order={order} hasCentre={near !== undefined} onChoose={sort => onChange({ sort })} />
      )}
      <IconButton
        look="plain"
        icon="tray-arrow-down"
        color="textSecondary"
        label={t('explorer:downloads.title')}
        onPress={() => setShowsDownloads(true)}
      />
      {near && place && <SavePlaceButton locality={place} />}
      {showsDownloads && <DownloadsSheet onClose={() => setShowsDownloads(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: spacing.gutter,
    // Shares its line with the first row.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
