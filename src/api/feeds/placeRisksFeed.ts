import type { Point } from '../../utils/geo/point';
import { skipsTonight, type Outlook, type OutlookLayer } from '../../utils/outlooks/outlook';
import { riskAt, type PlaceRisk } from '../../utils/outlooks/riskAt';
import { MINUTE_MS } from '../../utils/time/durations';
import { fetchedOf } from '../../utils/time/reading';
import { fetchOvernightOutlook } from '../providers/spc/outlookClient';
import type { Feed, FeedContext } from './feed';
import { OUTLOOK_LIFETIME, outlookFeed } from './outlookFeed';
import { freshValueOrThrow } from './valueOrThrow';

const overnightFeed: Feed<OutlookLayer, Outlook> = {
  ...OUTLOOK_LIFETIME,
  key: layer => `outlook/overnight/${layer}`,
  load: (layer, { transport, clock }) => fetchOvernightOutlook(transport, layer, clock.nowMs()),
};

async function dayOneIssues(layer: OutlookLayer, { feeds, clock }: FeedContext): Promise<Outlook[]> {
  const latest = freshValueOrThrow(await feeds.read(outlookFeed, { day: 1, layer }));
  // An update that is out ahead of its time has already replaced the issue before it.
  if (!skipsTonight(latest, clock.nowMs())) return [{ ...latest, validFromMs: latest.issuedAtMs }];
  const overnight = fetchedOf(await feeds.read(overnightFeed, layer));
  return overnight ? [overnight.value, latest] : [latest];
}

/** The category and the tornado chance at a place, each with the period that it holds for. */
export const placeRisksFeed: Feed<Point, PlaceRisk[]> = {
  freshMs: 5 * MINUTE_MS,
  keepMs: OUTLOOK_LIFETIME.keepMs,
  key: ({ lat, lon }) => `outlook/risks/${lat},${lon}`,
  async load(point, context) {
    const issues = await Promise.all([
      dayOneIssues('categorical', context),
      dayOneIssues('tornado', context),
    ]);
    return issues.flat().map(outlook => riskAt(outlook, point));
  },
};
