import fc from 'fast-check';
import { createDemoHttp } from '../../dev/demo/demoHttp';
import { weatherFeed } from '../../src/api/feeds/weatherFeed';
import { areasInBrief, instructionOf, untilText } from '../../src/utils/alerts/alertWording';
import { reflow } from '../../src/utils/alerts/reflow';
import { CONDITIONS } from '../../src/utils/weather/weatherSnapshot';
import { createTestSources } from '../fakes/createTestSources';
import { testWording } from '../fakes/testWording';
import { boxEastOf, checkAlerts, collection, ecccAlert, nwsAlert, vtec } from '../fixtures/alerts';
import { moore, toronto } from '../fixtures/places';

const SEEDED = { seed: 1950, numRuns: 300 };

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, '', 0, [], {}, 'constructor', '2026-13-45T99:00:00Z', '2026-05-06T10:00'),
);

/** Every [parent, key] in a JSON value. Only the first two items of a list, so that long ones do not crowd out the rest. */
function slotsOf(parent) {
  if (parent === null || typeof parent !== 'object') return [];
  const keys = Object.keys(parent).slice(0, Array.isArray(parent) ? 2 : undefined);
  return keys.flatMap(key => [[parent, key], ...slotsOf(parent[key])]);
}

/** A function that swaps one value, at any depth, for an odd one. */
const damage = fc.tuple(fc.nat(), oddValue).map(([choice, value]) => json => {
  const slots = slotsOf(json);
  const [parent, key] = slots[choice % slots.length];
  parent[key] = value;
  return json;
});

describe.each([
  {
    place: moore,
    warning: () => nwsAlert({ geometry: boxEastOf(moore, -10), parameters: vtec('NEW') }),
    advisory: nwsAlert({ event: 'Frost Advisory' }),
  },
  {
    place: toronto,
    warning: () => ecccAlert({ geometry: boxEastOf(toronto, -10) }),
    advisory: ecccAlert({ id: '102_1', alert_name_en: 'frost advisory' }),
  },
])('at $place.name', ({ place, warning, advisory }) => {
  const wording = testWording();

  function check(...features) {
    const sources = createTestSources();
    sources.http.reply('alerts', collection(...features));
    return checkAlerts(sources, place);
  }

  test('a damaged warning never turns into an all-clear', () =>
    fc.assert(
      fc.asyncProperty(damage, async spoil => {
        expect((await check(spoil(warning()))).isAllClear).toBe(false);
      }),
      SEEDED,
    ));

  test('a damaged warning hides no other alert, and whatever is listed can be worded', () =>
    fc.assert(
      fc.asyncProperty(damage, async spoil => {
        const { alerts } = await check(spoil(warning()), advisory);
        expect(alerts.map(alert => alert.event)).toContain('Frost Advisory');
        const words = alerts.flatMap(alert => [
          untilText(wording, alert, 0, place.timeZone),
          areasInBrief(wording, alert),
          instructionOf(wording, alert),
        ]);
        expect(words.join()).not.toMatch(/undefined|NaN|\[object/);
      }),
      SEEDED,
    ));

  test('damaged weather gives real numbers, nulls or a failure', () =>
    fc.assert(
      fc.asyncProperty(damage, async spoil => {
        const { feeds, http, clock } = createTestSources();
        const demo = createDemoHttp('severe', clock);
        http.on('', async url => {
          const { body } = await demo.getText({ url });
          return {
            status: 200,
            body: /hourly|latest|items\//.test(url) ? JSON.stringify(spoil(JSON.parse(body))) : body,
          };
        });
        const { value, failure } = await feeds.read(weatherFeed, place);
        if (failure) return expect(failure.kind).toBe('malformed');
        const numbers = [
          value.tempC,
          value.windMs,
          value.windFromDeg,
          value.humidityPct,
          ...value.hourly.map(hour => hour.tempC),
        ];
        expect(numbers.filter(number => number !== null && !Number.isFinite(number))).toEqual([]);
        expect([...CONDITIONS, null]).toContain(value.symbol);
      }),
      { ...SEEDED, numRuns: 60 },
    ));
});

test('reflow changes nothing but white space', () => {
  const text = fc.string({
    unit: fc.constantFrom('storm', 'TAKE COVER', '...', '* ', ' ', '   ', '\n', '\r\n'),
    size: 'medium',
  });
  fc.assert(
    fc.property(text, original => {
      expect(reflow(original).join(' ').match(/\S+/g)).toEqual(original.match(/\S+/g));
    }),
    SEEDED,
  );
});
