import { memo, useState, type ReactNode } from 'react';
import { roundPoint } from '../../utils/geo/point';
import type { Place } from '../../utils/places/place';
import { ANY_OUTBREAK } from '../../utils/tornadoes/tornadoQuery';
import { deferred } from '../shared/components/deferred';
import { ExpandingSheet } from '../shared/components/ExpandingSheet';
import type { ArchiveSearch } from '../shared/history/useArchiveSearch';
import { centredOn, type ExplorerParams, type ParamsProps } from './explorerParams';
import { ResultsBar } from './results/ResultsBar';
import { SearchTotals } from './results/SearchTotals';
import { TornadoList } from './results/TornadoList';
import { usePickedTornado } from './usePickedTornado';

// The first rows wait for none of these.
const ExplorerMap = deferred(async () => (await import('./ExplorerMap')).ExplorerMap);
const OutbreakList = deferred(async () => (await import('./results/OutbreakList')).OutbreakList);
const StoryView = deferred(async () => (await import('./story/StoryView')).StoryView);

const RESTING_SHEET_SHARE = 0.44;
/** The totals and one row. */
const MIN_SHEET_HEIGHT = 244;
/** About 100 m, as in the city table. */
const PRESS_DECIMALS = 3;

interface Props extends Pick<ExplorerParams, 'view' | 'sort' | 'radius'> {
  onChange: ParamsProps['onChange'];
  search: ArchiveSearch;
  place: Place | undefined;
  height: number;
  coveredTop: number;
}

/** One search, on the map and in the sheet over it. It holds still while the next search runs. */
export const ExplorerResults = memo(function ExplorerResults(props: Props): ReactNode {
  const { search, place, height, coveredTop, onChange, ...params } = props;
  const { near, outbreakId } = search.query;
  const [picked, pick] = usePickedTornado(search.matches);
  const view = outbreakId === ANY_OUTBREAK ? 'outbreaks' : ((near && params.view) ?? 'list');
  const order = params.sort === 'distance' && !near ? 'rating' : (params.sort ?? 'rating');
  const listExpansion = useState(false);
  const storyExpansion = useState(true);
  const [isExpanded, setIsExpanded] = view === 'story' ? storyExpansion : listExpansion;
  const restingHeight = Math.max(MIN_SHEET_HEIGHT, Math.round(height * RESTING_SHEET_SHARE));

  return (
    <>
      <ExplorerMap
        search={search}
        placeName={place?.name}
        picked={picked?.tornado}
        covered={{ top: coveredTop, bottom: restingHeight }}
        onPress={press => {
          pick(press);
          if (view === 'story') onChange({ view: undefined });
        }}
        onLongPress={point => onChange(centredOn(roundPoint(point, PRESS_DECIMALS), params))}
      />
      <ExpandingSheet
        restingHeight={restingHeight}
        expandedHeight={height - coveredTop}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
        header={
          <>
            <SearchTotals search={search} placeName={place?.name} />
            {view !== 'outbreaks' && (
              <ResultsBar search={search} place={place} view={view} order={order} onChange={onChange} />
            )}
          </>
        }
      >
        {view === 'list' && (
          <TornadoList search={search} order={order} picked={picked?.index} onChange={onChange} />
        )}
        {view === 'story' && <StoryView search={search} timeZone={place?.timeZone} onChange={onChange} />}
        {view === 'outbreaks' && (
          <OutbreakList search={search} onChange={onChange} picked={picked?.tornado} />
        )}
      </ExpandingSheet>
    </>
  );
});
