import { useState, type ReactNode } from 'react';
import type { Place } from '../../../utils/places/place';
import { ANY_OUTBREAK } from '../../../utils/tornadoes/tornadoQuery';
import { deferred } from '../../shared/components/deferred';
import { ExpandingSheet } from '../../shared/components/ExpandingSheet';
import type { ExplorerParams } from '../explorerParams';
import type { SearchProps } from '../SearchNotices';
import { ResultsBar } from './ResultsBar';
import { SearchTotals } from './SearchTotals';
import { TornadoList } from './TornadoList';

const OutbreakList = deferred(async () => (await import('./OutbreakList')).OutbreakList);
const StoryView = deferred(async () => (await import('../story/StoryView')).StoryView);

interface Props extends SearchProps, Pick<ExplorerParams, 'view' | 'sort'> {
  place: Place | undefined;
  picked: number | undefined;
  restingHeight: number;
  expandedHeight: number;
}

export function ResultsSheet(props: Props): ReactNode {
  const { search, place, picked, onChange, view: chosenView = 'list', sort = 'rating', ...heights } = props;
  const { near, outbreakId } = search.query;
  // A story and a distance both need a centre.
  const wideView = outbreakId === ANY_OUTBREAK ? 'outbreaks' : 'list';
  const view = near ? chosenView : wideView;
  const order = near || sort !== 'distance' ? sort : 'rating';
  const listExpansion = useState(false);
  const storyExpansion = useState(true);
  const [isExpanded, setIsExpanded] = view === 'story' ? storyExpansion : listExpansion;

  return (
    <ExpandingSheet
      {...heights}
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
      {view === 'list' && <TornadoList search={search} order={order} picked={picked} onChange={onChange} />}
      {view === 'story' && <StoryView search={search} timeZone={place?.timeZone} onChange={onChange} />}
      {view === 'outbreaks' && <OutbreakList search={search} picked={picked} onChange={onChange} />}
    </ExpandingSheet>
  );
}
