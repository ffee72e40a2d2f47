import { createDemoHttp } from '../../dev/demo/demoHttp';
import { alertsFeed } from '../../src/api/feeds/alertsFeed';
import { historicWarningsFeed, warningTextFeed } from '../../src/api/feeds/historicWarningFeeds';
import { mesoscaleFeed } from '../../src/api/feeds/mesoscaleFeed';
import { modelForecastFeed, modelNowFeed } from '../../src/api/feeds/models/modelFeeds';
import { discussionFeed, outlookFeed } from '../../src/api/feeds/outlookFeed';
import { placeRisksFeed } from '../../src/api/feeds/placeRisksFeed';
import { radarFeed, radarServicesFor } from '../../src/api/feeds/radarFeed';
import { stormReportsFeed } from '../../src/api/feeds/stormReportsFeed';
import { warningsAroundFeed } from '../../src/api/feeds/warningsAroundFeed';
import { weatherFeed } from '../../src/api/feeds/weatherFeed';
import { createTestSources } from '../fakes/createTestSources';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHttp } from '../fakes/FakeHttp';
import { moore, toronto } from '../fixtures/places';
import { polygonReply, polygonRow, product, warnedTornado } from '../fixtures/warningArchive';

/** Every source, in good health. */
export function healthyHttp(clock) {
  const row = polygonRow('21:20', '22:00');
  return new FakeHttp(createDemoHttp('severe', clock))
    .reply('sbw_by_line', polygonReply(row))
    .reply('nwstext', product(28, 'Take cover.'));
}

async function pastWarning() {
  const { feeds } = createTestSources({ http: healthyHttp(new FakeClock()) });
  return (await feeds.read(historicWarningsFeed, warnedTornado)).value[0];
}

/** A feed that `isDerived` is put together from others, and makes no request while those are current. */
export const FEEDS = [
  { name: 'U.S. alerts', feed: alertsFeed, subject: moore },
  { name: 'Canadian alerts', feed: alertsFeed, subject: toronto },
  {
    name: 'U.S. warnings nearby',
    feed: warningsAroundFeed,
    subject: { scope: 'nearby', agency: 'US', point: moore },
  },
  {
    name: 'Canadian storm warnings',
    feed: warningsAroundFeed,
    subject: { scope: 'stormMap', agency: 'CA', point: toronto },
  },
  { name: 'U.S. weather', feed: weatherFeed, subject: moore },
  { name: 'Canadian weather', feed: weatherFeed, subject: toronto },
  { name: 'an outlook', feed: outlookFeed, subject: { day: 1, layer: 'categorical' } },
  { name: 'an outlook’s discussion', feed: discussionFeed, subject: 1 },
  { name: 'a place’s risks', feed: placeRisksFeed, subject: moore, isDerived: true, lifetime: outlookFeed },
  { name: 'mesoscale discussions', feed: mesoscaleFeed, subject: moore },
  { name: 'storm reports', feed: stormReportsFeed, subject: moore },
  { name: 'the U.S. model hour', feed: modelNowFeed, subject: moore, isDerived: true },
  { name: 'the Canadian model hour', feed: modelNowFeed, subject: toronto, isDerived: true },
  { name: 'the model forecast', feed: modelForecastFeed, subject: moore, isDerived: true },
  { name: 'radar', feed: radarFeed, subject: radarServicesFor(moore) },
  { name: 'past warnings', feed: historicWarningsFeed, subject: warnedTornado },
  { name: 'a past warning’s text', feed: warningTextFeed, subject: pastWarning() },
];
