import { ECCC_COLLECTIONS_URL } from '../../../src/api/providers/eccc/ecccCollection';
import type { DemoAgency, DemoWorld } from '../scenario';
import { ecccAlertsReply } from './ecccAlertReplies';
import { cityPageReply, sitesReply } from './ecccWeatherReplies';

function replyTo(url: URL, world: DemoWorld): object | undefined {
  const [, , collection, , siteId] = url.pathname.split('/');
  if (collection === 'weather-alerts') return ecccAlertsReply(url.searchParams.get('bbox') ?? '', world);
  if (collection !== 'citypageweather-realtime') return undefined;
  return siteId === undefined ? sitesReply() : cityPageReply(siteId, world);
}

export const ecccAgency: DemoAgency = (url, world) => {
  const reply = url.href.startsWith(ECCC_COLLECTIONS_URL) ? replyTo(url, world) : undefined;
  return reply && { status: 200, body: JSON.stringify(reply) };
};
