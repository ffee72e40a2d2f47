import { possibleEndsMs } from '../alerts/alert';
import { isTornadoAlert } from '../alerts/alertKind';
import { messagesOf, type AlertReadings } from '../alerts/alertReadings';
import { summarizeAlerts } from '../alerts/alertSummary';
import { assessPotential } from '../potential/assessPotential';
import type { PotentialScore } from '../potential/potentialScore';
import type { PotentialSources } from '../potential/potentialSources';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { fetchedOf, type Reading, type ReadingState } from '../time/reading';
import type { WeatherSnapshot } from '../weather/weatherSnapshot';
import type { Wording } from '../i18n/wording';
import type { Asking } from './answer';
import { cardFrame, noPlaceFrame } from './cardFrame';
import type { GlanceCard, GlanceFrame } from './glanceCard';

const CURRENT_MS = 15 * MINUTE_MS;
const SCORE_LASTS_MS = 2 * HOUR_MS;
/** The shortest gap between reloads that iOS will consider. */
const THREAT_REFRESH_MS = 5 * MINUTE_MS;

interface CardReadings {
  alerts: AlertReadings;
  weather: Reading<WeatherSnapshot>;
  sources: PotentialSources;
}

function scoreEndMs({ computedAtMs, floor }: PotentialScore): number {
  return Math.min(computedAtMs + SCORE_LASTS_MS, floor?.alert.expiresMs ?? Infinity);
}

function alertEndsMs({ own, nearby }: AlertReadings): number[] {
  return [...messagesOf(own), ...messagesOf(nearby)].filter(isTornadoAlert).flatMap(possibleEndsMs);
}

/** The present frame, and one for each later moment at which some part of it stops being true. */
export function buildCard(readings: CardReadings, asking: Asking): GlanceCard {
  const { place, nowMs, wording } = asking;
  const alerts = summarizeAlerts(readings.alerts, place, nowMs);
  const potential = assessPotential({ place, sources: readings.sources, alerts, nowMs }, wording);
  const weather = fetchedOf(readings.weather);

  const oldModelMs = readings.sources.model.status === 'stale' ? potential?.computedAtMs : undefined;
  const checkedMs = (state: ReadingState<unknown>): number =>
    state.status === 'stale' ? state.fetchedAtMs : nowMs;
  const weatherMs = checkedMs(readings.weather);
  // The small sizes have no room to say beside a watch that the check for a warning failed.
  const threatMs = alerts.threat ? [readings.alerts.own, readings.alerts.nearby].map(checkedMs) : [];
  const asOfMs = Math.min(weatherMs, oldModelMs ?? nowMs, ...threatMs);
  const ends = {
    // When a watch or warning ends its successor may be out, and the card would not know.
    current: Math.min(asOfMs + CURRENT_MS, alerts.threat?.alert.expiresMs ?? Infinity),
    score: potential ? scoreEndMs(potential) : nowMs,
    weather: weatherMs + DAY_MS,
    alerts: nowMs + DAY_MS,
  };

  const frameAt = (timeMs: number): GlanceFrame =>
    cardFrame(
      {
        alerts: timeMs < ends.alerts ? summarizeAlerts(readings.alerts, place, timeMs) : null,
        weather: weather && timeMs < ends.weather ? weather.value : null,
        potential: timeMs < ends.score ? potential : null,
        asOfMs,
        isStale: timeMs >= ends.current,
      },
      { ...asking, nowMs: timeMs },
    );

  const changesMs = [...Object.values(ends), ...alertEndsMs(readings.alerts)].filter(
    timeMs => timeMs > nowMs,
  );
  return {
    frames: [nowMs, ...new Set(changesMs)].sort((a, b) => a - b).map(frameAt),
    refreshAt: Math.min(nowMs + (alerts.threat ? THREAT_REFRESH_MS : CURRENT_MS), ...changesMs),
  };
}

export function noPlaceCard(nowMs: number, wording: Wording): GlanceCard {
  return { frames: [noPlaceFrame(nowMs, wording)], refreshAt: nowMs + CURRENT_MS };
}
