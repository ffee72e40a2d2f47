import { createTestGlance } from '../../../test/fakes/createTestGlance';
import { testWording } from '../../../test/fakes/testWording';
import { moore, toronto } from '../../../test/fixtures/places';
import { archiveOf, tornado } from '../../../test/fixtures/tornadoes';
import { checkFeed } from '../../store/checkFeed';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';
import { alertsFeed } from '../feeds/alertsFeed';
import { answerQuestion } from './answerQuestion';

const ALL_CLEAR = /no active alerts/i;
const OWN_ALERTS = /alerts\/active\?.*point=/;
const NEARBY_WARNINGS = /alerts\/active\?.*event=/;
const NO_ALERTS = { type: 'FeatureCollection', features: [] };

describe('active alerts', () => {
  test.each([moore, toronto])('a calm day in $name gets an all-clear', async place => {
    const { ask } = await createTestGlance({ place });
    expect(await ask('alerts')).toEqual({
      sentence: `No active alerts for ${place.name}.`,
      link: `stormwake://alerts?lat=${place.lat}&lon=${place.lon}`,
    });
  });

  test('a tornado warning is said first, with its end and what to do', async () => {
    const { ask } = await createTestGlance({ place: moore, scenario: 'severe' });
    expect((await ask('alerts')).sentence).toMatch(
      /^Tornado Warning for Moore until 07:\d\d CDT\. Take cover now\. Also active: Tornado Watch and Wind Advisory\./,
    );
  });

  test.each([
    ['is offline', { failure: 'offline' }],
    ['times out', { failure: 'timeout' }],
    ['refuses', { status: 503, body: '' }],
    ['is a sign-in page', { status: 200, body: '<html>Sign in</html>' }],
    ['sends no list', { status: 200, body: '{}' }],
    ['sends an unreadable alert', { status: 200, body: JSON.stringify({ ...NO_ALERTS, features: [{}] }) }],
  ])('an all-clear of a moment ago is not repeated when the feed %s', async (_fault, result) => {
    const { ask, http } = await createTestGlance({ place: moore });
    expect((await ask('alerts')).sentence).toMatch(ALL_CLEAR);

    http.on(OWN_ALERTS, result);

    const { sentence } = await ask('alerts');
    expect(sentence).toMatch(/^Could not check alerts for Moore\..*Follow official warnings/);
    expect(sentence).not.toMatch(ALL_CLEAR);
  });

  test('offline, it names a warning that the app saw, until that warning ends', async () => {
    const { ask, http, clock, inApp } = await createTestGlance({ place: moore, scenario: 'severe' });
    await inApp(checkFeed(alertsFeed, moore, true));
    http.isOffline = true;

    clock.advance(10 * MINUTE_MS);
    expect((await ask('alerts')).sentence).toMatch(
      /^Could not check.* Tornado Warning for Moore.* last check was at 07:00 CDT/,
    );

    clock.advance(HOUR_MS);
    expect((await ask('alerts')).sentence).not.toMatch(/Tornado Warning|no active alerts/i);
  });

  test('a tornado warning that misses the place is given with its distance, and no all-clear', async () => {
    const { ask, http } = await createTestGlance({ place: moore, scenario: 'severe' });
    await ask('alerts');
    const { body } = await http.getText({ url: http.requests.find(url => NEARBY_WARNINGS.test(url)) });
    const features = JSON.parse(body).features.filter(({ geometry }) =>
      geometry.coordinates[0].every(([, lat]) => lat > moore.lat),
    );
    http.reply(OWN_ALERTS, NO_ALERTS).reply(NEARBY_WARNINGS, { ...NO_ALERTS, features });

    expect((await ask('alerts')).sentence).toMatch(
      /^Tornado Warning \d+ miles from Moore until 07:\d\d CDT\.$/,
    );
    expect((await ask('card')).frames[0].alert).toMatch(/^Tornado Warning \d+ mi away$/);
  });

  test('a Tornado Emergency is called that, here and nearby', async () => {
    const { ask, http } = await createTestGlance({ place: moore, scenario: 'severe' });
    http.on('alerts/active', async url => {
      const reply = JSON.parse((await http.fallback.getText({ url })).body);
      for (const { properties } of reply.features) {
        if (properties.event === 'Tornado Warning')
          properties.parameters.tornadoDamageThreat = ['CATASTROPHIC'];
      }
      return { status: 200, body: JSON.stringify(reply) };
    });
    expect((await ask('alerts')).sentence).toMatch(
      /^Tornado Emergency for Moore.* Tornado Emergency \d+ miles/,
    );
  });

  test('an all-clear says so when nearby warnings could not be checked', async () => {
    const { ask, http } = await createTestGlance({ place: moore });
    http.on(NEARBY_WARNINGS, { failure: 'timeout' });
    expect((await ask('alerts')).sentence).toContain('Could not check for tornado warnings near Moore.');
  });
});

describe('tornado outlook', () => {
  test('the warning comes before the outlook, and the outlook before the score', async () => {
    const { ask } = await createTestGlance({ place: moore, scenario: 'severe' });
    const { sentence, link } = await ask('outlook');
    expect(sentence).toMatch(
      /^Tornado Warning.* outlook for Moore: \w+ risk\..* \d+%\..* (8|9|10) out of 10, High\..* informational/,
    );
    expect(link).toMatch(/^stormwake:\/\/outlooks\?/);
  });

  test('Canada has no outlook, and gets an uncalibrated score and the Potential screen', async () => {
    const { ask } = await createTestGlance({ place: toronto });
    const { sentence, link } = await ask('outlook');
    expect(sentence).toMatch(/contiguous U\.S\. only.* Toronto is \d out of 10.* uncalibrated/);
    expect(link).toMatch(/^stormwake:\/\/potential\?/);
  });

  test.each(['offline', 'errors'])('with nothing to go on (%s), it states no risk', async scenario => {
    const { ask } = await createTestGlance({ place: moore, scenario });
    expect((await ask('outlook')).sentence).toMatch(
      /^(Could not check [a-z ]+ for Moore\. ){3}Follow official[^.]+\.$/,
    );
  });

  test('a low score is not left to reassure when the check for warnings fails', async () => {
    const { ask, http } = await createTestGlance({ place: moore });
    http.on(NEARBY_WARNINGS, { failure: 'timeout' });
    expect((await ask('outlook')).sentence).toMatch(
      /^Could not check.* Low\. That may be too low\..* Follow official/,
    );
  });

  test('an outlook whose successor cannot be fetched is given with its time', async () => {
    const { ask, http, clock } = await createTestGlance({ place: moore });
    await ask('outlook');
    http.isOffline = true;
    clock.advance(5 * HOUR_MS);
    expect((await ask('outlook')).sentence).toContain('That is from 07:00 CDT');
  });
});

describe('nearest tornado', () => {
  test('it needs no connection, and links to the tornado', async () => {
    const { ask, http } = await createTestGlance({ place: moore, scenario: 'offline' });
    const { sentence, link } = await ask('nearestTornado');
    expect(sentence).toMatch(
      /to Moore was an E?F\d on \w+ \d+, \d{4}\. Its path passed about [\d.]+ miles? away\./,
    );
    expect(link).toMatch(/^stormwake:\/\/event\/us-/);
    expect(http.requests).toEqual([]);
  });

  test('a bare touchdown is given neither a rating nor a path, and a partial archive is owned up to', async () => {
    const touchdown = tornado({ rating: 'EFU', start: { lat: 35.43, lon: moore.lon }, end: null });
    const { archive } = archiveOf([touchdown], { missing: ['spc'] });
    const { sentence } = await answerQuestion(
      'nearestTornado',
      moore,
      { archive },
      testWording({ region: 'CA' }),
    );
    expect(sentence).toMatch(
      /an unrated one on .* It touched down about 10 kilometers away\. .*notable tornadoes only/,
    );
  });
});

test.each(['nearestTornado', 'outlook', 'alerts'])(
  'before a place is chosen, %s asks for one',
  async question => {
    const { ask } = await createTestGlance();
    expect(await ask(question)).toEqual({
      sentence: expect.stringMatching(/^Choose a place/),
      link: 'stormwake://search',
    });
  },
);

test('an unknown request is refused by name', async () => {
  const { ask } = await createTestGlance({ place: moore });
  await expect(ask('radar')).rejects.toMatchObject({ message: expect.stringContaining('radar') });
});
