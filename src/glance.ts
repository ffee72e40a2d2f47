import * as v from 'valibot';
import { createSources } from './api/createSources';
import { PHONE_MODEL_CHAINS } from './api/feeds/modelChains';
import { answerQuestion } from './api/glance/answerQuestion';
import type { GlanceHost } from './api/glance/glanceHost';
import { makeCard } from './api/glance/makeCard';
import { portsOverHost } from './api/glance/portsOverHost';
import { readSharedContext } from './api/glance/sharedContext';
import { shiftCard } from './utils/glance/glanceCard';
import { QUESTION_LINKS } from './utils/glance/questions';
import { createI18n } from './utils/i18n/createI18n';
import { alerts } from './utils/i18n/en/alerts';
import { common } from './utils/i18n/en/common';
import { glance } from './utils/i18n/en/glance';
import { outlooks } from './utils/i18n/en/outlooks';
import { potential } from './utils/i18n/en/potential';
import { units } from './utils/i18n/en/units';
import { weather } from './utils/i18n/en/weather';
import { createWording } from './utils/i18n/wording';

const requestSchema = v.object({
  ask: v.picklist([...Object.values(QUESTION_LINKS), 'card']),
  /** Any id but a saved place's stands for the active place. */
  placeId: v.optional(v.string()),
});

export type GlanceRequest = v.InferOutput<typeof requestSchema>;

/**
 * Serves Siri, the widgets and the watch, without any UI. It takes a `GlanceRequest` and gives an
 * `Answer` or a `GlanceCard`, all as JSON. A source that fails is put into words, and does not reject.
 */
export async function run(host: GlanceHost, requestJson: string): Promise<string> {
  const { ask, placeId } = v.parse(requestSchema, JSON.parse(requestJson));
  // eslint-disable-next-line no-restricted-syntax -- an entry point is where the clock comes from
  const deviceClock = { nowMs: () => Date.now() };
  const sources = createSources(portsOverHost(host, deviceClock), PHONE_MODEL_CHAINS);
  const context = await readSharedContext(host);
  const place = context.savedPlaces.find(saved => saved.id === placeId) ?? context.activePlace;
  const { t } = createI18n({ alerts, common, glance, outlooks, potential, units, weather });
  const wording = createWording(t, context.units, context.uses24HourClock, context.zoneSpans);
  if (ask !== 'card') return JSON.stringify(await answerQuestion(ask, place, sources, wording));
  const card = await makeCard(place, sources, wording);
  // A surface picks its frame by the device's clock, and a fast one would skip a warning still in force.
  return JSON.stringify(shiftCard(card, deviceClock.nowMs() - sources.clock.nowMs()));
}
