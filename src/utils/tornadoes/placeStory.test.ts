import { moore } from '../../../test/fixtures/places';
import { archiveOf, tornado } from '../../../test/fixtures/tornadoes';
import { placeStory } from './placeStory';

const near = { centre: moore, radiusKm: 50 };
const at = (time, facts) => tornado({ startTimeMs: Date.parse(time), ...facts });
const storyOf = async (events, today = '2027-01-07') =>
  placeStory(await archiveOf(events).archive.search({ near }), near, today);

test('names the closest by its path, the strongest and the latest', async () => {
  const story = await storyOf([
    at('1999-05-03T23:26Z', {
      name: 'crossing',
      start: { lat: 35.34, lon: -99 },
      end: { lat: 35.34, lon: -97 },
    }),
    at('2013-05-20T19:56Z', { name: 'violent', rating: 'EF5' }),
    at('2024-11-03T07:20Z', { name: 'newest' }),
    at('2025-06-21T04:04Z', { name: 'elsewhere', rating: 'EF5', start: { lat: 46.6, lon: -97.5 } }),
  ]);

  expect([story.closest.tornado, story.strongest, story.latest].map(({ name }) => name)).toEqual([
    'crossing',
    'violent',
    'newest',
  ]);
  expect(story.closest.distanceKm).toBeCloseTo(0);
});

test('counts the day, month and hour in local time', async () => {
  const story = await storyOf([at('2013-06-01T01:30Z')], '2027-05-31');

  expect(story.onThisDay).toHaveLength(1);
  expect(story.byMonth.indexOf(1)).toBe(4);
  expect(story.byHour.indexOf(1)).toBe(20);
});

test('invents no hour for an unknown time, and no strongest among unrated tornadoes', async () => {
  const story = await storyOf([tornado({ isTimeKnown: false, rating: 'EFU' })]);

  expect(story.byHour).toEqual(Array(24).fill(0));
  expect(story.strongest).toBeNull();
});

test('has no story where nothing is on record', async () => {
  expect(await storyOf([])).toBeNull();
});
