import { bandOf } from '../../src/utils/potential/band';
import { scoreEnvironment } from '../../src/utils/potential/score';
import type { Supercell } from './supercells';

interface Skill {
  scoreAuc: number;
  stpAuc: number;
  significantLowPct: number;
}

/** Every case gets the same watch and no reports, so that only the air tells them apart. */
function scoreOf({ air }: Supercell): number {
  const products = { outlookCategory: null, tornadoProbabilityPct: 0, discussion: null };
  return scoreEnvironment({ ...air, ...products, watch: 'severe', reports: [] }).score;
}

/** The chance that a hit outranks a miss, a tie counting half. */
function auc(hits: number[], misses: number[]): number {
  const wins = hits.flatMap(hit => misses.map(miss => (Math.sign(hit - miss) + 1) / 2));
  return wins.reduce((sum, win) => sum + win, 0) / wins.length;
}

export function measureSkill(cases: Supercell[]): Skill {
  const significant = cases.filter(({ outcome }) => outcome === 'significant');
  const nonTornadic = cases.filter(({ outcome }) => outcome === 'nontornadic');
  const aucOf = (rate: (storm: Supercell) => number): number =>
    auc(significant.map(rate), nonTornadic.map(rate));
  const missed = significant.filter(storm => bandOf(scoreOf(storm)) === 'low');
  return {
    scoreAuc: aucOf(scoreOf),
    stpAuc: aucOf(({ stp }) => stp),
    significantLowPct: (100 * missed.length) / significant.length,
  };
}
