import type { AlertSummary } from '../alerts/alertSummary';
import type { MesoscaleDiscussion } from '../outlooks/mesoscaleDiscussion';
import type { PlaceRisk } from '../outlooks/riskAt';
import type { StormReport } from '../outlooks/stormReport';
import type { Place } from '../places/place';
import type { ReadingState } from '../time/reading';
import type { ModelHour } from './modelHour';

/** Each is read apart from the others. Those that were not asked for, or do not cover the place, are left out. */
export interface PotentialSources {
  model: ReadingState<ModelHour>;
  forecast?: ReadingState<ModelHour[]>;
  reports?: ReadingState<StormReport[]>;
  risks?: ReadingState<PlaceRisk[]>;
  discussions?: ReadingState<MesoscaleDiscussion[]>;
}

/** All that is known about a place at one instant. */
export interface Situation {
  place: Place;
  sources: PotentialSources;
  alerts: AlertSummary;
  nowMs: number;
}
