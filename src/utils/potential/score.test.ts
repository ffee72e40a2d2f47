import fc from 'fast-check';
import { testWording } from '../../../test/fakes/testWording';
import { RISK_CATEGORIES } from '../outlooks/outlook';
import { bandOf } from './band';
import { describeIngredients } from './describeIngredients';
import { scoreEnvironment } from './score';
import { trendOf } from './trend';

const primed = {
  mlcape: 3000,
  mlcin: -20,
  shear06Ms: 30,
  srh01: 300,
  dewpointC: 21,
  lclM: 700,
  maxReflectivityDbz: -10,
  maxUpdraftHelicity: 0,
  outlookCategory: null,
  tornadoProbabilityPct: 0,
  discussion: null,
  watch: null,
  reports: [],
};

const scoreWith = changes => scoreEnvironment({ ...primed, ...changes });

test('weighs the ingredients 0.3, 0.3, 0.2, 0.1 and 0.1', () => {
  const reports = [{ kind: 'hail', km: 10, minutesAgo: 5 }];
  const { score, unrounded, subScores } = scoreWith({ mlcape: 750, lclM: 1750, watch: 'severe', reports });
  expect(subScores).toEqual({ instability: 0.5, shear: 1, moisture: 0.25, lift: 0.6, reports: 0.4 });
  expect(unrounded).toBeCloseTo(1 + 9 * (0.15 + 0.3 + 0.05 + 0.06 + 0.04));
  expect(score).toBe(6);
});

test('shares out the weight of a missing ingredient, but not of one that is zero', () => {
  expect(scoreWith({ reports: [] }).unrounded).toBeCloseTo(1 + 9 * 0.8);
  expect(scoreWith({ reports: null }).unrounded).toBeCloseTo(1 + (9 * 0.8) / 0.9);
  const noLift = { maxReflectivityDbz: undefined, tornadoProbabilityPct: null };
  expect(scoreWith({ ...noLift, reports: null })).toMatchObject({ score: 10, subScores: { lift: null } });
});

test.each([
  ['mlcape', 'instability', 0.3],
  ['shear06Ms', 'shear', 0.3],
  ['srh01', 'shear', 0.3],
  ['dewpointC', 'moisture', 0.2],
  ['lclM', 'moisture', 0.2],
])('an unknown %s is not zero: %s is missing', (name, ingredient, weight) => {
  for (const unknown of [null, undefined, NaN]) {
    const { unrounded, subScores } = scoreWith({ [name]: unknown });
    expect(subScores[ingredient]).toBeNull();
    expect(unrounded).toBeCloseTo(1 + (9 * (0.8 - weight)) / (1 - weight));
  }
});

test.each([null, undefined, NaN])('a CIN of %s is no cap', mlcin => {
  expect(scoreWith({ mlcin })).toEqual(scoreWith({ mlcin: 0 }));
});

test('signs of one threat do not add up, nor do reports of one storm', () => {
  const signs = { watch: 'severe', discussion: 'severe', outlookCategory: 'ENH', tornadoProbabilityPct: 10 };
  expect(scoreWith(signs).subScores.lift).toBe(0.7);
  const report = { kind: 'tornado', km: 95, minutesAgo: 120 };
  expect(scoreWith({ reports: [report, report, report] }).subScores.reports).toBe(0.25);
});

test.each([
  [{ mlcape: 25 }, 0],
  [{ mlcape: 250 }, 1],
  [{ mlcin: -250 }, 0],
  [{ mlcin: -100 }, 1],
  [{ dewpointC: 2 }, 0],
  [{ dewpointC: 10 }, 1],
  [{ shear06Ms: 10 }, 0],
  [{ shear06Ms: 18 }, 1],
  [{ srh01: -50 }, 0.25],
  [{ srh01: 250 }, 1],
])('with %j, shear counts for %d', (changes, sub) => {
  expect(scoreWith(changes).subScores.shear).toBe(sub);
});

test('the score is an integer from 1 to 10 whatever it is given', () => {
  const number = fc.oneof(
    fc.double(),
    fc.integer({ min: -400, max: 4000 }),
    fc.constantFrom(NaN, null, undefined),
  );
  const inputs = fc.record({
    ...Object.fromEntries(Object.keys(primed).map(name => [name, number])),
    outlookCategory: fc.constantFrom(null, ...RISK_CATEGORIES),
    tornadoProbabilityPct: fc.option(number),
    discussion: fc.constantFrom(null, 'severe', 'other'),
    watch: fc.constantFrom(null, 'severe', 'tornado'),
    reports: fc.option(
      fc.array(
        fc.record({ kind: fc.constantFrom('tornado', 'hail', 'wind'), km: number, minutesAgo: number }),
      ),
    ),
  });
  const isOnScale = environment =>
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].includes(scoreEnvironment(environment).score);
  fc.assert(fc.property(inputs, isOnScale), { seed: 4, numRuns: 2000 });
});

test('1–3 is Low, 4–6 Elevated and 7–10 High', () => {
  expect([1, 3, 4, 6, 7, 10].map(bandOf)).toEqual(['low', 'low', 'elevated', 'elevated', 'high', 'high']);
});

test('a score that dips and then climbs is rising', () => {
  expect(trendOf([5, 3, 7, 7, 2, 1])).toEqual({ direction: 'rising', index: 2 });
  expect(trendOf([5, 5, 4, 2, null, null])).toEqual({ direction: 'falling', index: 3 });
  expect(trendOf([2, 2, 2, 2, 2, 2])).toEqual({ direction: 'steady' });
  expect(trendOf([5, null, null, null, null, null])).toBeNull();
});

test.each([
  ['shear', {}, 'Winds turn with height, so storms can rotate.'],
  ['shear', { shear06Ms: 16, srh01: 150, mlcin: -155 }, /but a warm layer aloft/],
  ['shear', { mlcape: 0 }, /but there is little or no fuel/],
  ['shear', { dewpointC: -6 }, /but air at the ground is too cold/],
  ['instability', { mlcin: -300 }, /strong updrafts, but a warm layer aloft is capping/],
  ['instability', { shear06Ms: 5 }, /strong updrafts, but weak winds aloft/],
  ['instability', { mlcape: 0 }, /^Stable air/],
  ['moisture', { lclM: 2900 }, /^Cloud bases are higher/],
  ['moisture', { lclM: null }, /other ingredients count for more/],
  ['lift', {}, /no storms forming/],
  ['lift', { discussion: 'other' }, /no storms forming/],
  ['lift', { mlcape: 0, maxReflectivityDbz: 45 }, /precipitation, but/],
  ['lift', { maxReflectivityDbz: undefined }, /^No official forecast/],
  [
    'reports',
    { reports: [{ kind: 'hail', km: 95, minutesAgo: 25 }] },
    'Hail was reported 59 mi away, 25 min earlier.',
  ],
  ['reports', { reports: [{ kind: 'tornado', km: 0.5, minutesAgo: 5 }] }, /reported 0\.3 mi away/],
])('the sentence on %s with %j names what decides it', (key, changes, sentence) => {
  const scored = { environment: { ...primed, ...changes }, ...scoreWith(changes), expectsReports: true };
  const ingredient = describeIngredients(scored, testWording()).find(candidate => candidate.key === key);
  expect(ingredient.text).toMatch(sentence);
});
