import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { boundsAround, boundsOf } from '../../utils/geo/bounds';
import { decodePath } from '../../utils/geo/pathCodec';
import type { Bounds } from '../../utils/geo/point';
import type { Country } from '../../utils/places/place';
import type { TrackedTornado } from '../../utils/tornadoes/catalogue/row';
import { tornadoPath } from '../../utils/tornadoes/tornadoPath';
import { trackSetOf } from '../../utils/tornadoes/trackSet';
import type { ArchiveSearch } from '../shared/history/useArchiveSearch';
import { useWording } from '../shared/hooks/useWording';
import { MapView } from '../shared/map/MapView';
import type { MapMarker } from '../shared/map/protocol';
import { useTheme } from '../shared/theme/theme';
import { useAfterPaint } from './useAfterPaint';

/** Where nearly all of each country's tornadoes are. */
const WIDE_FRAMES: Record<Country | 'both', Bounds> = {
  US: [-124, 25, -67, 49],
  CA: [-124, 42, -59, 58],
  both: [-124, 25, -64, 55],
};

interface Props extends Pick<ComponentProps<typeof MapView>, 'covered' | 'onPress' | 'onLongPress'> {
  search: ArchiveSearch | undefined;
  placeName: string | undefined;
  picked: TrackedTornado | undefined;
}

/** Keeps its identity through a change of dates or rating, so that the map stays where the user put it. */
function useFrame({ query: { near, country } = {}, outbreak, matches }: Partial<ArchiveSearch> = {}): Bounds {
  const nearFrame = useMemo(() => near && boundsAround(near.centre, near.radiusKm), [near]);
  const outbreakFrame = useMemo(
    () => (outbreak && matches?.count ? boundsOf(matches.encodedPaths().flatMap(decodePath)) : undefined),
    [outbreak, matches],
  );
  return nearFrame ?? outbreakFrame ?? WIDE_FRAMES[country ?? 'both'];
}

export function ExplorerMap({ search: latestSearch, placeName, picked, ...rest }: Props): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  // The list shows a new search first.
  const search = useAfterPaint(latestSearch);
  const near = search?.query.near;

  const tracks = useMemo(() => search && trackSetOf(search.matches), [search]);
  const ring = useMemo(() => near && { ...near, label: format.distance(near.radiusKm).text }, [near, format]);
  const path = useMemo(() => picked && { line: tornadoPath(picked), color: colors.text }, [picked, colors]);
  const markers = useMemo(() => {
    const shown: MapMarker[] = [];
    if (near) shown.push({ id: 'centre', look: 'place', point: near.centre, label: placeName });
    if (picked) shown.push({ id: picked.id, look: 'start', point: picked.start });
    return shown;
  }, [near, placeName, picked]);

  return (
    <MapView
      {...rest}
      label={t('explorer:map')}
      frame={useFrame(search)}
      isPartial={!search}
      tracks={tracks}
      ring={ring}
      path={path}
      markers={markers}
      buttons={['recentre']}
      style={StyleSheet.absoluteFill}
    />
  );
}
