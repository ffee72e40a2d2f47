import { moore } from '../../../test/fixtures/places';
import { archiveOf, tornado } from '../../../test/fixtures/tornadoes';
import { decodePath } from '../geo/pathCodec';
import { orderMatches } from './orderMatches';
import { trackSetOf } from './trackSet';

const near = { centre: moore, radiusKm: 50 };
const named = (name, time, lat, rating, fatalities) =>
  tornado({ name, startTimeMs: Date.parse(time), start: { lat, lon: moore.lon }, rating, fatalities });

const { archive } = archiveOf([
  named('unrated', '2020-05-01T23:00Z', 35.7, 'EFU', 0),
  named('old', '1955-05-25T20:00Z', 35.4, 'F5', 80),
  named('weak', '2020-05-01T20:00Z', 35.35, 'EF0', null),
  named('recent', '2013-05-20T20:00Z', 35.6, 'EF5', 24),
]);

test.each([
  ['rating', ['recent', 'old', 'weak', 'unrated']],
  ['date', ['unrated', 'weak', 'recent', 'old']],
  ['distance', ['weak', 'old', 'recent', 'unrated']],
  ['deaths', ['old', 'recent', 'unrated', 'weak']],
])('sorts by %s, with unknown values last', async (order, names) => {
  const matches = await archive.search({ near });
  expect(orderMatches(matches, order, near)(10).map(index => matches.tornadoAt(index).name)).toEqual(names);
});

test('hands the map every match, the strongest last, with F and EF together', async () => {
  const tracks = trackSetOf(await archive.search({}));

  expect(tracks.map(({ level, paths }) => [level, paths.length])).toEqual([
    [null, 1],
    [0, 1],
    [5, 2],
  ]);
  expect(decodePath(tracks[0].paths[0])).toEqual([[moore.lon, 35.7]]);
});
