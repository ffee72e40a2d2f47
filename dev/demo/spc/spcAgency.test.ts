import { outlookFeed } from '../../../src/api/feeds/outlookFeed';
import { isContiguousUs } from '../../../src/utils/outlooks/contiguousUs';
import { OUTLOOK_DAYS, OUTLOOK_LAYERS, productFor } from '../../../src/utils/outlooks/outlook';
import { riskAt } from '../../../src/utils/outlooks/riskAt';
import { createTestPotential } from '../../../test/fakes/createTestPotential';
import { moore } from '../../../test/fixtures/places';

test('the severe outlook gives every town of the contiguous U.S. a risk', async () => {
  const { feeds, cities } = createTestPotential('severe');
  const { value } = await feeds.read(outlookFeed, productFor(1, 'categorical'));
  const towns = (await cities.within([-130, 20, -60, 50])).filter(isContiguousUs);
  const spared = towns.filter(town => [null, 'TSTM'].includes(riskAt(value, town).category));
  expect(towns.length).toBeGreaterThan(10_000);
  expect(spared.map(town => `${town.name} ${town.lat},${town.lon}`)).toEqual([]);
});

test.each(['severe', 'quiet'])('every %s map can be read, and is in date at any hour', async scenario => {
  for (const hour of ['00', '07', '12']) {
    const { feeds, clock } = createTestPotential(scenario, `2026-05-06T${hour}:05:00Z`);
    for (const product of OUTLOOK_DAYS.flatMap(day => OUTLOOK_LAYERS.map(layer => productFor(day, layer)))) {
      const risk = riskAt((await feeds.read(outlookFeed, product)).value, moore);
      expect(risk.validToMs).toBeGreaterThan(clock.nowMs());
      expect(risk.category !== null || risk.probabilityPct > 0).toBe(scenario === 'severe');
    }
  }
});
