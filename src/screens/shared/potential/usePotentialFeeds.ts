import { useEffect, useEffectEvent } from 'react';
import { mesoscaleFeed } from '../../../api/feeds/mesoscaleFeed';
import { modelForecastFeed, modelNowFeed } from '../../../api/feeds/models/modelFeeds';
import { placeRisksFeed } from '../../../api/feeds/placeRisksFeed';
import { stormReportsFeed } from '../../../api/feeds/stormReportsFeed';
import { isContiguousUs } from '../../../utils/outlooks/contiguousUs';
import type { Place } from '../../../utils/places/place';
import type { PotentialSources } from '../../../utils/potential/potentialSources';
import { useClockSelector } from '../hooks/useClockSelector';
import { useFeed } from '../hooks/useFeed';

interface PotentialFeeds {
  sources: Required<PotentialSources>;
  /** The Storm Prediction Center covers the place, and has yet to answer. */
  awaitsProducts: boolean;
  isChecking: boolean;
  refresh: () => Promise<void>;
}

export function usePotentialFeeds(place: Place, isWanted: boolean): PotentialFeeds {
  const coveredPlace = isContiguousUs(place) ? place : null;
  const model = useFeed(modelNowFeed, place, isWanted);
  const forecast = useFeed(modelForecastFeed, place, isWanted);
  const reports = useFeed(stormReportsFeed, coveredPlace, isWanted);
  const risks = useFeed(placeRisksFeed, coveredPlace, isWanted);
  const discussions = useFeed(mesoscaleFeed, coveredPlace, isWanted);
  const products = [reports, risks, discussions];
  const feeds = [model, forecast, ...products];
  const refresh = async (): Promise<void> => void (await Promise.all(feeds.map(feed => feed.refresh())));

  // A fast clock that has been put right leaves a reading that is fresh, but of an hour yet to come.
  const isEarly = useClockSelector(
    nowMs => model.state.status === 'fresh' && model.state.value.timeMs > nowMs,
  );
  const catchUp = useEffectEvent(refresh);
  useEffect(() => {
    if (isEarly) void catchUp();
  }, [isEarly]);

  return {
    sources: {
      model: model.state,
      forecast: forecast.state,
      reports: reports.state,
      risks: risks.state,
      discussions: discussions.state,
    },
    awaitsProducts: coveredPlace !== null && products.some(({ state }) => state.status === 'loading'),
    isChecking: feeds.some(feed => feed.isChecking),
    refresh,
  };
}
