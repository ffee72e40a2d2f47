import { archiveOf, tornado } from '../../../test/fixtures/tornadoes';
import { tappedMatch } from './tappedMatch';

const weak = tornado({ rating: 'EF0', start: { lat: 35, lon: -97 } });
const violent = tornado({ rating: 'EF5', start: { lat: 35.1, lon: -98 }, end: { lat: 35.1, lon: -96 } });

test.each([
  ['the EF5 that hides an EF0 from afar', weak.start, 200, 'EF5'],
  ['the EF0 once the two stand apart', weak.start, 15, 'EF0'],
  ['nothing on bare ground', { lat: 34, lon: -97 }, 15, undefined],
])('a tap picks %s', async (_what, centre, radiusKm, rating) => {
  const matches = await archiveOf([weak, violent]).archive.search({});
  expect(matches.column('rating')[tappedMatch(matches, { centre, radiusKm })]).toBe(rating);
});
