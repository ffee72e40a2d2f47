import { createDemoHttp } from '../../dev/demo/demoHttp';
import { modelForecastFeed } from '../../src/api/feeds/models/modelFeeds';
import { readAlerts } from '../../src/api/feeds/readAlerts';
import { readPotentialSources } from '../../src/api/feeds/readPotential';
import { summarizeAlerts } from '../../src/utils/alerts/alertSummary';
import { assessPotential } from '../../src/utils/potential/assessPotential';
import { createTestSources } from './createTestSources';
import { FakeClock } from './FakeClock';
import { FakeHttp } from './FakeHttp';
import { testWording } from './testWording';

/** The six-hour score from the real feeds. The agencies answer as in the demo, unless `http` is told otherwise. */
export function createTestPotential(scenario, isoTime?) {
  const clock = new FakeClock(isoTime);
  const { feeds, http, cities } = createTestSources({
    clock,
    http: new FakeHttp(createDemoHttp(scenario, clock)),
  });

  async function scoreAt(place) {
    const nowMs = clock.nowMs();
    const alerts = summarizeAlerts(await readAlerts(feeds, place), place, nowMs);
    const [sources, forecast] = await Promise.all([
      readPotentialSources(feeds, place),
      feeds.read(modelForecastFeed, place),
    ]);
    return assessPotential({ place, sources: { ...sources, forecast }, alerts, nowMs }, testWording());
  }

  const requestsTo = pattern => http.requests.map(decodeURIComponent).filter(url => url.match(pattern));
  return { feeds, http, cities, clock, scoreAt, requestsTo };
}
