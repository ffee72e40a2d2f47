import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { isFiltered } from '../../../utils/tornadoes/tornadoQuery';
import { FamousOutbreaks } from '../../shared/history/FamousOutbreaks';
import { SearchNotices, type SearchProps } from '../SearchNotices';
import { TornadoRow } from '../TornadoRow';

/** With a filter set, only the outbreaks that have a match are listed. */
export function OutbreakList({ search, picked, onChange }: SearchProps & { picked?: number }): ReactNode {
  return (
    <>
      {picked !== undefined && <TornadoRow tornado={search.matches.tornadoAt(picked)} isPicked />}
      <ScrollView>
        <FamousOutbreaks among={isFiltered(search.query) ? search.matches.column('outbreakId') : undefined} />
        <SearchNotices search={search} onChange={onChange} />
      </ScrollView>
    </>
  );
}
