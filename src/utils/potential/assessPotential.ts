import type { Wording } from '../i18n/wording';
import { isContiguousUs } from '../outlooks/contiguousUs';
import { fetchedOf, lastValue } from '../time/reading';
import { describeIngredients } from './describeIngredients';
import { environmentAt } from './environmentAt';
import { coverageOf, lacksIngredient } from './modelCoverage';
import { forecastHours } from './modelHour';
import type { HourScore, PotentialScore } from './potentialScore';
import type { Situation } from './potentialSources';
import { scoreEnvironment } from './score';
import { FLOOR_SCORE, warningFloor } from './warningFloor';

const FLOOR_ALONE = { score: FLOOR_SCORE, coverage: null, isIncomplete: false, ingredients: [], run: null };

function scoreHour(situation: Situation, startMs: number, wording: Wording): HourScore | null {
  const { place, sources, alerts, nowMs } = situation;
  const timeMs = Math.max(startMs, nowMs);
  const floor = warningFloor(alerts, timeMs);
  const modelHours = [lastValue(sources.model), ...(lastValue(sources.forecast) ?? [])];
  const hour = modelHours.find(candidate => candidate?.timeMs === startMs);
  if (hour === undefined) return floor && { ...FLOOR_ALONE, startMs, floor };

  const environment = environmentAt(situation, hour, timeMs);
  const { score, subScores } = scoreEnvironment(environment);
  const expectsReports = isContiguousUs(place);
  const isIncomplete = lacksIngredient(subScores, expectsReports);
  return {
    startMs,
    score: floor ? Math.max(score, FLOOR_SCORE) : score,
    coverage: coverageOf(hour.model, isIncomplete),
    isIncomplete,
    ingredients: describeIngredients({ environment, subScores, expectsReports }, wording),
    run: { model: hour.model, runMs: hour.runMs },
    floor,
  };
}

/**
 * The score as of `nowMs`, worked out afresh so that it follows the alerts and the clock between model
 * runs. Null when neither a model nor a tornado warning speaks for the current hour.
 */
export function assessPotential(situation: Situation, wording: Wording): PotentialScore | null {
  const { place, sources, alerts, nowMs } = situation;
  const hours = forecastHours(nowMs).map(startMs => scoreHour(situation, startMs, wording));
  const [current] = hours;
  if (!current) return null;
  const fetched = fetchedOf(sources.model) ?? (sources.forecast && fetchedOf(sources.forecast));
  return {
    ...current,
    placeId: place.id,
    computedAtMs: current.run && fetched ? fetched.fetchedAtMs : nowMs,
    hours,
    hourly: hours.map(hour => hour && hour.score),
    calibrated: place.country !== 'CA',
    isFloorUnchecked: alerts.nearbyFailure !== null,
  };
}
