import { FlashList } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { distanceToPathKm } from '../../../utils/geo/distance';
import type { MatchOrder } from '../../../utils/tornadoes/matchOrder';
import { orderMatches } from '../../../utils/tornadoes/orderMatches';
import { tornadoPath } from '../../../utils/tornadoes/tornadoPath';
import { SearchNotices, type SearchProps } from '../SearchNotices';
import { TornadoRow } from '../TornadoRow';

/** The list keeps a layout for each row it is handed, so it gets more only as it is scrolled. */
const PAGE_ROWS = 200;
/** About three rows past each edge. Every one is drawn again when a filter changes. */
const DRAW_DISTANCE = 180;

interface Props extends SearchProps {
  order: MatchOrder;
  /** The index of the match picked on the map, which goes to the top, above any notice. */
  picked: number | undefined;
}

export function TornadoList({ search, order, picked, onChange }: Props): ReactNode {
  const { matches } = search;
  const { near } = search.query;
  const take = useMemo(() => orderMatches(matches, order, near), [matches, order, near]);
  const [scrolled, setScrolled] = useState({ take, count: PAGE_ROWS });
  const count = scrolled.take === take ? scrolled.count : PAGE_ROWS;
  const rows = useMemo(() => take(count).filter(index => index !== picked), [take, count, picked]);

  // Recycling shuffles the rows' views, and with them the order of keyboard focus. So a scrolled list starts afresh.
  const [listKey, setListKey] = useState(0);
  const hasScrolled = useRef(false);
  useLayoutEffect(() => {
    if (hasScrolled.current) setListKey(key => key + 1);
    hasScrolled.current = false;
  }, [take, picked]);

  const renderRow = useCallback(
    ({ item }: { item: number }): ReactElement => {
      const tornado = matches.tornadoAt(item);
      const distanceKm =
        near && order === 'distance' ? distanceToPathKm(near.centre, tornadoPath(tornado)) : undefined;
      return <TornadoRow tornado={tornado} distanceKm={distanceKm} isPicked={item === picked} />;
    },
    [matches, near, order, picked],
  );

  return (
    <FlashList
      key={listKey}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {picked !== undefined && renderRow({ item: picked })}
          <SearchNotices search={search} onChange={onChange} />
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={() => (hasScrolled.current = true)}
      onEndReachedThreshold={4}
      onEndReached={count < matches.count ? () => setScrolled({ take, count: count + PAGE_ROWS }) : null}
    />
  );
}
