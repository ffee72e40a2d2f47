import { buildCard, noPlaceCard } from '../../utils/glance/buildCard';
import type { GlanceCard } from '../../utils/glance/glanceCard';
import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';
import type { Sources } from '../createSources';
import { readAlerts } from '../feeds/readAlerts';
import { readPotentialSources } from '../feeds/readPotential';
import { weatherFeed } from '../feeds/weatherFeed';

export async function makeCard(
  place: Place | null,
  { feeds, clock }: Sources,
  wording: Wording,
): Promise<GlanceCard> {
  if (place === null) return noPlaceCard(clock.nowMs(), wording);
  const [alerts, weather, sources] = await Promise.all([
    readAlerts(feeds, place, { force: true }),
    // Reloads are rationed, so none is spent on weather that is about to go stale.
    feeds.read(weatherFeed, place, { force: true }),
    readPotentialSources(feeds, place),
  ]);
  return buildCard({ alerts, weather, sources }, { place, nowMs: clock.nowMs(), wording });
}
