import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANY_OUTBREAK } from '../../utils/tornadoes/tornadoQuery';
import type { TabProps } from '../navigation/routes';
import { DeadEnd } from '../shared/components/DeadEnd';
import { deferred } from '../shared/components/deferred';
import { Fill } from '../shared/components/Fill';
import { Loading } from '../shared/components/Loading';
import type { ArchiveSearch } from '../shared/history/useArchiveSearch';
import { useMeasured } from '../shared/hooks/useMeasured';
import { useWording } from '../shared/hooks/useWording';
import { readableColumn, spacing } from '../shared/theme/theme';
import type { ExplorerParams } from './explorerParams';
import { ExplorerResults } from './ExplorerResults';
import { FilterChips } from './filters/FilterChips';
import { ModeSwitch } from './filters/ModeSwitch';
import { useExplorerSearch } from './useExplorerSearch';

const CitySearch = deferred(async () => (await import('./filters/CitySearch')).CitySearch);

function namesUnknownOutbreak({ query: { outbreakId = ANY_OUTBREAK }, outbreak }: ArchiveSearch): boolean {
  return outbreakId !== ANY_OUTBREAK && outbreak === undefined;
}

export function ExplorerScreen({ route: { params = {} }, navigation }: TabProps<'Explorer'>): ReactNode {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const { search, hasCentre, isNearby, place } = useExplorerSearch(params);
  const [isSearchingCity, setIsSearchingCity] = useState(false);
  // The window is a first guess, so that the rows need not wait for a layout.
  const [height, onLayout] = useMeasured('height', useWindowDimensions().height);
  const [controlsHeight, onControlsLayout] = useMeasured('height');
  const onChange = useCallback((changes: ExplorerParams) => navigation.setParams(changes), [navigation]);
  const searchCity = useCallback(() => setIsSearchingCity(true), []);

  if (search && namesUnknownOutbreak(search)) return <DeadEnd detail={t('common:link.problem.outbreak')} />;

  const controls = { params, onChange };
  return (
    <Fill onLayout={onLayout}>
      <View onLayout={onControlsLayout} style={[styles.controls, { paddingTop: top + spacing.sm }]}>
        <ModeSwitch {...controls} onSearchCity={searchCity} />
        <FilterChips
          {...controls}
          hasCentre={hasCentre}
          outbreak={search?.outbreak}
          onSearchCity={searchCity}
        />
      </View>
      {/* Nearby rows come before the map starts. A wider search is slow enough for the two to overlap. */}
      {search || !isNearby ? (
        <ExplorerResults
          view={params.view}
          sort={params.sort}
          radius={params.radius}
          onChange={onChange}
          search={search}
          place={place}
          height={height}
          coveredTop={controlsHeight}
        />
      ) : (
        <Loading />
      )}
      {isSearchingCity && <CitySearch {...controls} onClose={() => setIsSearchingCity(false)} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  controls: { ...readableColumn, zIndex: 1, pointerEvents: 'box-none' },
});
