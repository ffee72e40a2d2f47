import { measureSkill } from '../../scripts/score/measureSkill';
import { readSupercells } from '../../scripts/score/supercells';
import { scoreEnvironment } from '../../src/utils/potential/score';
import { describeShared, readShared } from './shared';

describeShared('the skill of the score', () => {
  const { environments } = JSON.parse(readShared('data/sars/reference-environments.json'));

  test.each(environments)('$name scores $mustScore.min to $mustScore.max', ({ inputs, mustScore }) => {
    const { score } = scoreEnvironment(inputs);
    expect(score).toBeGreaterThanOrEqual(mustScore.min);
    expect(score).toBeLessThanOrEqual(mustScore.max);
  });

  test('tells significant tornadoes from supercells that made none, and seldom calls one Low', () => {
    const cases = readSupercells(readShared('data/sars/supercells.csv'));
    const { scoreAuc, stpAuc, significantLowPct } = measureSkill(cases);
    expect(cases).toHaveLength(476);
    expect(stpAuc).toBeCloseTo(0.881, 3);
    expect(scoreAuc).toBeGreaterThanOrEqual(0.84);
    expect(significantLowPct).toBeLessThanOrEqual(5);
  });
});
