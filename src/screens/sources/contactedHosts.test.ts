import { createTestSources } from '../../../test/fakes/createTestSources';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeHttp } from '../../../test/fakes/FakeHttp';
import { FEEDS, healthyHttp } from '../../../test/faults/everyFeed';
import { moore, toronto } from '../../../test/fixtures/places';
import { ONLINE_TILES } from '../../api/providers/tiles/onlineTiles';
import { tileOrigins } from '../../api/providers/tiles/tileOrigins';
import { CONTACTED_HOSTS } from './contactedHosts';

const hostsOf = urls => new Set(urls.map(url => new URL(url).host));

/** What every feed asks for, both when its sources answer and when it has to go through its fallbacks. */
async function everyRequest() {
  const clock = new FakeClock();
  const networks = [healthyHttp(clock), new FakeHttp().on('', { status: 503, body: '' })];
  for (const http of networks) {
    const { feeds } = createTestSources({ http, clock });
    for (const { feed, subject } of FEEDS) await feeds.read(feed, await subject);
  }
  return networks.flatMap(http => http.requests);
}

test('the privacy note lists exactly the hosts that the feeds and the map contact', async () => {
  const listed = new Set(CONTACTED_HOSTS.flatMap(({ hosts }) => hosts));
  expect(hostsOf([...(await everyRequest()), ...tileOrigins(ONLINE_TILES)])).toEqual(listed);
});

test('only the hosts said to see the place get it more finely than 10 km', async () => {
  const isFineLongitude = number =>
    [moore, toronto].some(({ lon }) => Math.abs(Number(number) - lon) < 0.011);
  const telling = (await everyRequest()).filter(url => url.match(/-\d+\.\d+/g)?.some(isFineLongitude));
  expect(hostsOf(telling)).toEqual(new Set(CONTACTED_HOSTS.find(({ sees }) => sees === 'place').hosts));
});
