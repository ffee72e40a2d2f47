import { createDemoHttp } from '../../../dev/demo/demoHttp';
import { createTestSources } from '../../../test/fakes/createTestSources';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeHttp } from '../../../test/fakes/FakeHttp';
import { anchorage, moore, toronto } from '../../../test/fixtures/places';
import { radarFeed, radarServicesFor } from './radarFeed';

function setUp() {
  const clock = new FakeClock('2026-05-06T21:20:00Z');
  const { feeds, http } = createTestSources({ clock, http: new FakeHttp(createDemoHttp('severe', clock)) });
  return { http, read: place => feeds.read(radarFeed, radarServicesFor(place)) };
}

test('loops over the last half hour and ends on the newest frame', async () => {
  const { value } = await setUp().read(moore);

  expect(value.service).toBe('mrms');
  expect(value.timesMs.map(timeMs => new Date(timeMs).toISOString().slice(11, 16)).join(' ')).toBe(
    '20:48 20:54 21:00 21:06 21:12 21:18',
  );
});

test('uses the Canadian composite when NOAA answers with an error page', async () => {
  const { http, read } = setUp();
  http.reply('noaa.gov', '<ServiceExceptionReport/>');

  expect(await read(moore)).toMatchObject({ status: 'fresh', value: { service: 'geomet' } });
});

test('asks only GeoMet for Canada, about one layer and with no position', async () => {
  const { http, read } = setUp();

  expect((await read(toronto)).status).toBe('fresh');
  expect(http.requests).toEqual([
    'https://geo.weather.gc.ca/geomet?service=WMS&version=1.3.0&request=GetCapabilities&layer=RADAR_1KM_RRAI',
  ]);
});

test('says that Alaska is not covered, instead of showing it dry', async () => {
  expect(await setUp().read(anchorage)).toMatchObject({ status: 'failed', failure: { kind: 'notCovered' } });
});
