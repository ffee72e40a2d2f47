import { useMemo } from 'react';
import { mesoscaleFeed } from '../../api/feeds/mesoscaleFeed';
import { stormReportsFeed } from '../../api/feeds/stormReportsFeed';
import { isContiguousUs } from '../../utils/outlooks/contiguousUs';
import type { Place } from '../../utils/places/place';
import { MINUTE_MS } from '../../utils/time/durations';
import { mapValue } from '../../utils/time/reading';
import { useStormWarnings } from '../shared/alerts/useStormWarnings';
import { useNow } from '../shared/hooks/useClockSelector';
import { useFeed, type LiveReading } from '../shared/hooks/useFeed';
import { useWording } from '../shared/hooks/useWording';
import { discussionItems } from './discussionItems';
import { reportItems } from './reportItems';
import type { ItemContext, StormItem, StormLayer } from './stormItem';
import { warningItems } from './warningItems';

export type StormLayers = Record<StormLayer, LiveReading<StormItem[]>>;

const NOT_COVERED = { status: 'failed', failure: { kind: 'notCovered' } } as const;

function useItems<Value>(
  { state, ...controls }: LiveReading<Value>,
  toItems: (value: Value, context: ItemContext) => StormItem[],
  context: ItemContext,
): LiveReading<StormItem[]> {
  return {
    ...controls,
    state: useMemo(() => mapValue(state, value => toItems(value, context)), [state, toItems, context]),
  };
}

/** What is going on around a place. Each layer has its own reading, so one that fails spares the rest. */
export function useStormLayers(place: Place): StormLayers {
  const wording = useWording();
  const nowMs = useNow(MINUTE_MS);
  const context = useMemo(() => ({ wording, place, nowMs }), [wording, place, nowMs]);

  const spcPlace = isContiguousUs(place) ? place : null;
  const ifCovered = <Value>(reading: LiveReading<Value>): LiveReading<Value> =>
    spcPlace ? reading : { ...reading, state: NOT_COVERED };
  return {
    warnings: useItems(useStormWarnings(place), warningItems, context),
    discussions: useItems(ifCovered(useFeed(mesoscaleFeed, spcPlace)), discussionItems, context),
    reports: useItems(ifCovered(useFeed(stormReportsFeed, spcPlace)), reportItems, context),
  };
}
