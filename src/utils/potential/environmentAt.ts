import { isThunderstormWatch, isTornadoWatch } from '../alerts/alertKind';
import { isInsideArea } from '../geo/area';
import { distanceKm } from '../geo/distance';
import { concernsSevereStorms } from '../outlooks/mesoscaleDiscussion';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { lastValue } from '../time/reading';
import type { Environment, OfficialSigns } from './environment';
import { floorToHours, type ModelHour } from './modelHour';
import type { Situation } from './potentialSources';
import { lastsUntil } from './warningFloor';

function watchAt({ alerts }: Situation, timeMs: number): OfficialSigns['watch'] {
  const hourEndMs = floorToHours(timeMs) + HOUR_MS;
  const inForce = alerts.alerts.filter(
    alert => (alert.onsetMs ?? 0) < hourEndMs && lastsUntil(alert, timeMs),
  );
  if (inForce.some(isTornadoWatch)) return 'tornado';
  return inForce.some(isThunderstormWatch) ? 'severe' : null;
}

function discussionAt({ place, sources }: Situation, timeMs: number): OfficialSigns['discussion'] {
  const over = (lastValue(sources.discussions) ?? []).filter(
    ({ expiresAtMs, area }) => timeMs < expiresAtMs && isInsideArea(place, area),
  );
  if (over.length === 0) return null;
  return over.some(concernsSevereStorms) ? 'severe' : 'other';
}

/** A model hour, joined with the products that cover the place at an instant of that hour. */
export function environmentAt(situation: Situation, { environment }: ModelHour, timeMs: number): Environment {
  const { place, sources } = situation;
  const risks = (lastValue(sources.risks) ?? []).filter(
    ({ validFromMs, validToMs }) => validFromMs < floorToHours(timeMs) + HOUR_MS && timeMs < validToMs,
  );
  const reports = lastValue(sources.reports)?.map(report => ({
    kind: report.kind,
    km: distanceKm(place, report.point),
    minutesAgo: (timeMs - report.timeMs) / MINUTE_MS,
  }));
  return {
    ...environment,
    outlookCategory: risks.find(({ category }) => category !== null)?.category ?? null,
    tornadoProbabilityPct: risks.length === 0 ? null : Math.max(...risks.map(risk => risk.probabilityPct)),
    discussion: discussionAt(situation, timeMs),
    watch: watchAt(situation, timeMs),
    reports: reports ?? null,
  };
}
