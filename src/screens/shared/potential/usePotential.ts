import { useIsFocused } from '@react-navigation/native';
import { mesoscaleFeed } from '../../../api/feeds/mesoscaleFeed';
import { modelForecastFeed, modelNowFeed } from '../../../api/feeds/models/modelFeeds';
import { placeRisksFeed } from '../../../api/feeds/placeRisksFeed';
import { stormReportsFeed } from '../../../api/feeds/stormReportsFeed';
import { isContiguousUs } from '../../../utils/outlooks/contiguousUs';
import type { Place } from '../../../utils/places/place';
import { assessPotential } from '../../../utils/potential/assessPotential';
import type { PotentialScore } from '../../../utils/potential/potentialScore';
import { MINUTE_MS } from '../../../utils/time/durations';
import { failureOf } from '../../../utils/time/reading';
import { useAlerts } from '../alerts/useAlerts';
import { useNow } from '../hooks/useClockSelector';
import { useFeed, type LiveReading } from '../hooks/useFeed';
import { useWording } from '../hooks/useWording';
import { useBriefWait } from './useBriefWait';

/** The one whose loss matters most comes first. */
const SOURCES = ['model', 'forecast', 'reports', 'risks', 'discussions'] as const;

export interface LivePotential {
  potential: PotentialScore | null;
  /** What `ReadingView` needs to name the most serious failure, if there is one. */
  problem: { reading: LiveReading<unknown>; failureTitle: string } | null;
  refresh: () => Promise<void>;
}

/** A place's score, kept up to date while its screen is in view. With no score and no problem, it is loading. */
export function usePotential(place: Place): LivePotential {
  const wording = useWording();
  const isFocused = useIsFocused();
  const nowMs = useNow(MINUTE_MS);
  const alerts = useAlerts(place, isFocused);
  const spcPlace = isContiguousUs(place) ? place : null;
  const live = {
    model: useFeed(modelNowFeed, place, isFocused),
    forecast: useFeed(modelForecastFeed, place, isFocused),
    reports: useFeed(stormReportsFeed, spcPlace, isFocused),
    risks: useFeed(placeRisksFeed, spcPlace, isFocused),
    discussions: useFeed(mesoscaleFeed, spcPlace, isFocused),
  };
  const sources = {
    model: live.model.state,
    forecast: live.forecast.state,
    reports: live.reports.state,
    risks: live.risks.state,
    discussions: live.discussions.state,
  };

  // A score that showed Low for a moment, just before a warning or a report came in, would mislead.
  const evidence = [
    alerts.readings.own,
    alerts.readings.nearby,
    ...(spcPlace ? [sources.reports, sources.risks, sources.discussions] : []),
  ];
  const isWaiting = useBriefWait(evidence.some(({ status }) => status === 'loading'));
  const potential = isWaiting ? null : assessPotential({ place, sources, alerts, nowMs }, wording);

  const refresh = async (): Promise<void> =>
    void (await Promise.all(SOURCES.map(name => live[name].refresh())));
  const isLoading = isWaiting || (potential === null && failureOf(sources.model) === null);
  const failed = isLoading ? undefined : SOURCES.find(name => failureOf(sources[name]) !== null);
  const problem = failed && {
    reading: { ...live[failed], refresh },
    failureTitle: wording.t(`potential:failed.${potential ? failed : 'score'}`),
  };
  return { potential, problem: problem ?? null, refresh };
}
