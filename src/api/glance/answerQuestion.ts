import { summarizeAlerts } from '../../utils/alerts/alertSummary';
import { alertsAnswer } from '../../utils/glance/alertsAnswer';
import { noPlaceAnswer, type Answer } from '../../utils/glance/answer';
import { nearestTornadoAnswer } from '../../utils/glance/nearestTornadoAnswer';
import { outlookAnswer } from '../../utils/glance/outlookAnswer';
import type { Question } from '../../utils/glance/questions';
import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';
import type { Sources } from '../createSources';
import { readAlerts } from '../feeds/readAlerts';
import { readPotentialSources } from '../feeds/readPotential';

// The clock is read after the alert check, whose reply may set it right.
const ANSWERS: Record<Question, (place: Place, sources: Sources, wording: Wording) => Promise<Answer>> = {
  async nearestTornado(place, { archive }, wording) {
    const [match, manifest] = await Promise.all([archive.nearest(place), archive.manifest()]);
    if (match === null) throw new Error('The tornado archive is empty');
    return nearestTornadoAnswer(match, manifest, place, wording);
  },

  async outlook(place, { feeds, clock }, wording) {
    const [readings, sources] = await Promise.all([
      readAlerts(feeds, place, { force: true }),
      readPotentialSources(feeds, place),
    ]);
    const nowMs = clock.nowMs();
    return outlookAnswer({ place, sources, alerts: summarizeAlerts(readings, place, nowMs), nowMs }, wording);
  },

  async alerts(place, { feeds, clock }, wording) {
    const readings = await readAlerts(feeds, place, { force: true });
    return alertsAnswer(readings, { place, nowMs: clock.nowMs(), wording });
  },
};

/** The one way that a question is answered, for Siri and for the app's `ask` links alike. */
export function answerQuestion(
  question: Question,
  place: Place | null,
  sources: Sources,
  wording: Wording,
): Promise<Answer> {
  return place === null
    ? Promise.resolve(noPlaceAnswer(wording))
    : ANSWERS[question](place, sources, wording);
}
