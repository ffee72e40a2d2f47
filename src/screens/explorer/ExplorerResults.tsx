import { memo, useMemo, type ReactNode } from 'react';
import { roundPoint } from '../../utils/geo/point';
import type { Place } from '../../utils/places/place';
import { deferred } from '../shared/components/deferred';
import type { ArchiveSearch } from '../shared/history/useArchiveSearch';
import { centredOn, type ExplorerParams, type ParamsProps } from './explorerParams';
import { ResultsSheet } from './results/ResultsSheet';
import { usePickedTornado } from './usePickedTornado';

const ExplorerMap = deferred(async () => (await import('./ExplorerMap')).ExplorerMap);

const RESTING_SHEET_SHARE = 0.44;
/** The totals and one row. */
const MIN_SHEET_HEIGHT = 244;
/** About 100 m, as in the city table. */
const PRESS_DECIMALS = 3;

interface Props extends Pick<ExplorerParams, 'view' | 'sort' | 'radius'> {
  onChange: ParamsProps['onChange'];
  search: ArchiveSearch | undefined;
  place: Place | undefined;
  height: number;
  coveredTop: number;
}

/** One search, on the map and in the sheet over it. It holds still while the next search runs. */
export const ExplorerResults = memo(function ExplorerResults(props: Props): ReactNode {
  const { search, place, height, coveredTop, view, sort, radius, onChange } = props;
  const [picked, pick] = usePickedTornado(search?.matches);
  const pickedTornado = useMemo(
    () => (picked === undefined ? undefined : search?.matches.tornadoAt(picked)),
    [search, picked],
  );
  const restingHeight = Math.max(MIN_SHEET_HEIGHT, Math.round(height * RESTING_SHEET_SHARE));

  return (
    <>
      <ExplorerMap
        search={search}
        placeName={place?.name}
        picked={pickedTornado}
        covered={{ top: coveredTop, bottom: restingHeight }}
        onPress={press => {
          pick(press);
          if (view === 'story') onChange({ view: undefined });
        }}
        onLongPress={point => onChange(centredOn(roundPoint(point, PRESS_DECIMALS), { radius }))}
      />
      {search && (
        <ResultsSheet
          search={search}
          place={place}
          picked={picked}
          view={view}
          sort={sort}
          onChange={onChange}
          restingHeight={restingHeight}
          expandedHeight={height - coveredTop}
        />
      )}
    </>
  );
});
