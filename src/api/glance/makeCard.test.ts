import { createTestGlance } from '../../../test/fakes/createTestGlance';
import { moore, toronto } from '../../../test/fixtures/places';
import { HOUR_MS, SECOND_MS } from '../../utils/time/durations';

const BLANK = { alert: null, temperature: null, condition: null, symbol: null, score: null, band: null };

/** What native code shows at a time on Oklahoma's clocks. */
const shownAt = ({ frames }, time, day = '06') =>
  frames.findLast(frame => frame.from <= Date.parse(`2026-05-${day}T${time}-05:00`));

test('a card written at 07:00 is stale at 07:15, has no score from 09:00 and is blank after 24 h', async () => {
  const card = await (await createTestGlance({ place: moore })).ask('card');

  expect(shownAt(card, '07:14')).toMatchObject({
    place: 'Moore, OK',
    temperature: expect.stringMatching(/^\d+°$/),
    band: 'Low',
    note: 'Updated 07:00 CDT',
  });
  expect(shownAt(card, '07:15')).toMatchObject({
    note: 'Stale · 07:00 CDT',
    badge: 'Stale',
    summary: expect.stringMatching(/^Stale/),
  });
  expect(shownAt(card, '08:59').score).toMatch(/^\d$/);
  expect(shownAt(card, '09:00')).toMatchObject({ score: null, band: null });
  expect(shownAt(card, '06:59', '07').temperature).not.toBeNull();
  expect(shownAt(card, '07:00', '07')).toMatchObject({
    ...BLANK,
    place: 'Moore, OK',
    note: 'No recent data',
  });
});

test('a calm day’s card says nothing about alerts, so it can never be an old all-clear', async () => {
  const { frames } = await (await createTestGlance({ place: moore })).ask('card');
  expect(frames.flatMap(Object.values).join(' ')).not.toMatch(/alert|warning/i);
});

test('a warning leads the card, and takes the score with it when it ends', async () => {
  const card = await (await createTestGlance({ place: moore, scenario: 'severe' })).ask('card');
  const first = shownAt(card, '07:00');
  expect(first).toMatchObject({ alert: 'Tornado Warning', alertLevel: 'warning', band: 'High' });
  expect(first.accessibilityLabel).toMatch(/^Tornado Warning.* Moore\..* \d+ out of 10, High/);
  expect(first.link).toMatch(/^stormwake:\/\/alerts/);
  expect(card.refreshAt).toBe(Date.parse('2026-05-06T07:05-05:00'));

  const [endTime] = first.alertDetail.match(/\d\d:\d\d/);
  expect(shownAt(card, endTime)).toMatchObject({ alert: 'Tornado Watch', alertLevel: 'watch', score: null });
  expect(shownAt(card, '07:00', '07')).toMatchObject(BLANK);
});

test('under a watch, the round and one-line sizes still say that the card is stale', async () => {
  const card = await (await createTestGlance({ place: moore, scenario: 'severe' })).ask('card');
  expect(shownAt(card, '07:00')).toMatchObject({ badgeDetail: null, summary: 'Tornado Warning' });
  expect(shownAt(card, '08:30')).toMatchObject({
    badge: 'Watch',
    badgeDetail: 'Stale',
    summary: 'Tornado Watch · Stale',
  });
});

test('a watch that could not be checked again keeps its own time, although the weather is new', async () => {
  const { ask, http, clock } = await createTestGlance({ place: moore, scenario: 'severe' });
  await ask('card');
  clock.advance(HOUR_MS);
  http.on('alerts/active', { failure: 'timeout' });
  expect((await ask('card')).frames[0]).toMatchObject({ alert: 'Tornado Watch', note: 'Stale · 07:00 CDT' });
});

test.each([
  ['fast', HOUR_MS, '08:00', '08:15'],
  ['slow', -HOUR_MS, '06:00', '06:15'],
])(
  'on a phone whose clock is an hour %s, a card ages at the right pace',
  async (_fault, skewMs, now, later) => {
    const { ask, http, clock } = await createTestGlance({ place: moore, scenario: 'severe', skewMs });
    const date = new Date(clock.nowMs()).toUTCString();
    http.on('alerts/active', async url => ({ ...(await http.fallback.getText({ url })), date }));

    const card = await ask('card');

    expect(shownAt(card, now)).toMatchObject({ alert: 'Tornado Warning', note: 'Updated 07:00 CDT' });
    expect(shownAt(card, later).note).toBe('Stale · 07:00 CDT');
  },
);

test.each([moore, toronto])(
  'a card for $name is made without Intl, for which a widget has no memory',
  async place => {
    // So late, the watch ends on another day, which the card must name.
    const { ask } = await createTestGlance({ place, scenario: 'severe', time: '22:00', hasIntl: false });
    const { frames } = await ask('card');
    expect(frames[0]).toMatchObject({ alert: 'Tornado Warning', band: 'High' });
    expect(frames.map(frame => frame.alertDetail).join()).toMatch(/Thu \d\d:\d\d [CE]DT/);
  },
);

test('a Canadian score is labeled uncalibrated', async () => {
  const { frames } = await (await createTestGlance({ place: toronto })).ask('card');
  expect(frames[0]).toMatchObject({ band: 'Low', scoreLabel: expect.stringContaining('uncalibrated') });
});

test.each(['offline', 'errors'])(
  'with nothing to go on (%s), it says that alerts were not checked',
  async scenario => {
    const { frames } = await (await createTestGlance({ place: moore, scenario })).ask('card');
    expect(frames[0]).toMatchObject({ ...BLANK, alert: 'Alerts not checked', alertLevel: 'unchecked' });
  },
);

test('old weather keeps its own time, and its end does not hide a new warning', async () => {
  const { ask, http, clock } = await createTestGlance({ place: moore, scenario: 'severe' });
  clock.advance(-23.9 * HOUR_MS);
  await ask('card');
  clock.advance(23.9 * HOUR_MS);
  http.on(/gridpoints|stations/, { failure: 'timeout' });

  const card = await ask('card');

  expect(shownAt(card, '07:00')).toMatchObject({ alert: 'Tornado Warning', note: 'Stale · 07:06 CDT' });
  expect(shownAt(card, '07:10')).toMatchObject({ alert: 'Tornado Warning', temperature: null });
});

test('once a run is short of time it tries no further model, and still shows the warning', async () => {
  const { ask, http, clock } = await createTestGlance({ place: moore, scenario: 'severe' });
  const lateMs = clock.nowMs() + 20 * SECOND_MS;
  http.on('nomads', async () => {
    await new Promise(setImmediate);
    clock.timeMs = lateMs;
    return { failure: 'timeout' };
  });

  expect((await ask('card')).frames[0]).toMatchObject({ alert: 'Tornado Warning', score: '8' });
  expect(http.requests.filter(url => url.includes('geomet'))).toEqual([]);
});

test('a damaged context file gives the card that asks for a place', async () => {
  const { ask, files } = await createTestGlance({ place: moore });
  await files.set('context.json', '{"version":');
  expect((await ask('card')).frames).toMatchObject([
    { ...BLANK, note: 'Choose a place', link: 'stormwake://search' },
  ]);
});
