import { createTestSources } from '../../../test/fakes/createTestSources';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { moore } from '../../../test/fixtures/places';
import { reportsFile } from '../../../test/fixtures/spc';
import { stormReportsFeed } from './stormReportsFeed';

function read(isoTime, today, yesterday?) {
  const { http, feeds } = createTestSources({ clock: new FakeClock(isoTime) });
  http.reply('today.csv', today);
  if (yesterday) http.reply('yesterday.csv', yesterday);
  return feeds.read(stormReportsFeed, moore);
}

const hailAt = (...times) =>
  reportsFile({ hail: times.map(time => `${time},175,Noble,Cleveland,OK,35.14,-97.39,`) });
const timesOf = ({ value }) => value.map(({ timeMs }) => new Date(timeMs).toISOString().slice(5, 16));

test('a time before 1200 belongs to the next date, and one in the future is dropped', async () => {
  const reading = await read('2026-05-07T04:42:00Z', hailAt('1200', '2359', '0353', '0500'));
  expect(timesOf(reading)).toEqual(['05-06T12:00', '05-06T23:59', '05-07T03:53']);
});

test('in the morning, the last hours of yesterday still count', async () => {
  const reading = await read('2026-05-07T13:00:00Z', hailAt('1230'), hailAt('2200', '1140'));
  expect(timesOf(reading)).toEqual(['05-07T12:30', '05-07T11:40']);
});

test('reads each section in its own unit, through bare commas and past a row that does not fit', async () => {
  const { value } = await read(
    '2026-05-06T23:30:00Z',
    reportsFile({
      tornado: ['2301,UNK,2 W Moore,Cleveland,OK,35.34,-97.52,Near Main, OK,12,-34, "debris"', 'garbled'],
      wind: ['2258,60,Noble,OK,Cleveland,OK,35.14,-97.4,', '2259,UNK,Noble,Cleveland,OK,35.14,-97.4,'],
      hail: [
        '2250,175,Noble,Cleveland,OK,35.14,-97.39,',
        '2251,100,Brookland,Potter,PA,41.83,-77.8,Far away',
      ],
    }).replaceAll('\n', '\r\n'),
  );
  expect(value).toMatchObject([
    { kind: 'tornado', location: '2 W Moore, OK', comment: 'Near Main, OK,12,-34, "debris"' },
    { kind: 'wind', windMph: 60, point: { lat: 35.14, lon: -97.4 } },
    { kind: 'wind', windMph: null },
    { kind: 'hail', hailInches: 1.75 },
  ]);
});

test('three bare headers are a quiet day', async () => {
  expect(await read('2026-05-06T23:30:00Z', reportsFile())).toMatchObject({ status: 'fresh', value: [] });
});

test.each(['', '<html>Busy</html>', reportsFile().slice(0, 60)])('%j is not a quiet day', async body => {
  expect(await read('2026-05-06T23:30:00Z', body)).toMatchObject({
    status: 'failed',
    failure: { kind: 'malformed' },
  });
});
