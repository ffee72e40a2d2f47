import { useIsFocused } from '@react-navigation/native';
import type { Place } from '../../../utils/places/place';
import { assessPotential } from '../../../utils/potential/assessPotential';
import type { PotentialScore } from '../../../utils/potential/potentialScore';
import { MINUTE_MS } from '../../../utils/time/durations';
import { failureOf } from '../../../utils/time/reading';
import { useAlerts } from '../alerts/useAlerts';
import { useNow } from '../hooks/useClockSelector';
import type { LiveReading } from '../hooks/useFeed';
import { useWording } from '../hooks/useWording';
import { useBriefWait } from './useBriefWait';
import { usePotentialFeeds } from './usePotentialFeeds';

/** The one whose loss matters most comes first. */
const SOURCES = ['model', 'forecast', 'reports', 'risks', 'discussions'] as const;

interface LivePotential {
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
  const { sources, awaitsProducts, isChecking, refresh } = usePotentialFeeds(place, isFocused);

  // A score that showed Low for a moment, just before a warning or a report came in, would mislead.
  const { own, nearby } = alerts.readings;
  const isWaiting = useBriefWait(awaitsProducts || own.status === 'loading' || nearby.status === 'loading');
  const potential = assessPotential({ place, sources, alerts, nowMs }, wording);
  if (isWaiting || (potential === null && failureOf(sources.model) === null)) {
    return { potential: null, problem: null, refresh };
  }

  const failed = SOURCES.find(name => failureOf(sources[name]) !== null) ?? null;
  const problem = failed && {
    reading: { state: sources[failed], isChecking, refresh },
    failureTitle: wording.t(`potential:failed.${potential ? failed : 'score'}`),
  };
  return { potential, problem, refresh };
}
