import { gapDistance } from '../i18n/gapDistance';
import type { Wording } from '../i18n/wording';
import { MINUTE_MS } from '../time/durations';
import type { AirIngredient } from './airIngredients';
import { airReason } from './airReason';
import type { Environment, NearbyReport } from './environment';
import { modelStorms, strongestLift } from './lift';
import type { Ingredient } from './potentialScore';
import { INGREDIENT_KEYS, type IngredientKey, type SubScores } from './score';
import { REPORT_REACH_KM, weighReports } from './weighReports';

type Measure = Pick<Ingredient, 'value' | 'unit'>;
type Description = Measure & Pick<Ingredient, 'text'>;

interface ScoredEnvironment {
  environment: Environment;
  subScores: SubScores;
  expectsReports: boolean;
}

const STRONG_MODEL_STORMS = 0.5;

const named = (value: string, text: string): Description => ({ value, unit: '', text });

function airSentence(ingredient: AirIngredient, environment: Environment, { t }: Wording): string {
  const { weakness, limit } = airReason(ingredient, environment);
  const state = weakness ? t(`potential:air.weak.${weakness}`) : t(`potential:air.ample.${ingredient}`);
  if (limit === null) return t('potential:air.alone', { state });
  return t(weakness ? 'potential:air.and' : 'potential:air.but', {
    state,
    limit: t(`potential:air.limit.${limit}`),
  });
}

function modelStormsWord(
  environment: Environment,
  sub: number,
): 'silent' | 'none' | 'starved' | 'some' | 'strong' {
  const storms = modelStorms(environment);
  if (storms === null) return 'silent';
  if (storms === 0) return 'none';
  if (sub < storms / 2) return 'starved';
  return storms < STRONG_MODEL_STORMS ? 'some' : 'strong';
}

function describeLift(environment: Environment, { t }: Wording): Description {
  const { watch, outlookCategory, tornadoProbabilityPct } = environment;
  const lift = strongestLift(environment);
  if (lift === null) return named(t('potential:unavailable'), t('potential:lift.missing'));
  switch (lift.sub > 0 ? lift.source : 'model') {
    case 'watch':
      return named(t(`potential:lift.watchName.${watch ?? 'severe'}`), t('potential:lift.watch'));
    case 'discussion':
      return named(t('potential:lift.discussionName'), t('potential:lift.discussion'));
    case 'category':
      return named(t(`outlooks:category.${outlookCategory ?? 'none'}.title`), t('potential:lift.category'));
    case 'tornadoChance':
      return named(
        t('potential:lift.chanceName', { percent: tornadoProbabilityPct ?? 0 }),
        t('potential:lift.chance'),
      );
    case 'model': {
      const word = modelStormsWord(environment, lift.sub);
      return named(t(`potential:lift.modelName.${word}`), t(`potential:lift.model.${word}`));
    }
  }
}

function describeReports(reports: NearbyReport[], wording: Wording): Description {
  const { t, format } = wording;
  const counted = weighReports(reports);
  const [weightiest] = counted;
  if (weightiest === undefined) {
    const reach = format.distance(REPORT_REACH_KM).text;
    return named(t('potential:reports.noneName'), t('potential:reports.none', { reach }));
  }
  const { kind, km, minutesAgo } = weightiest;
  return {
    value: String(counted.filter(report => report.kind === kind).length),
    unit: t(`potential:reports.unit.${kind}`),
    text: t(`potential:reports.${kind}`, {
      distance: gapDistance(wording, km).text,
      age: format.duration(Math.max(minutesAgo, 1) * MINUTE_MS),
    }),
  };
}

/** Each ingredient's value, and a sentence on what it means and what holds it back. */
export function describeIngredients(
  { environment, subScores, expectsReports }: ScoredEnvironment,
  wording: Wording,
): Ingredient[] {
  const { t, format } = wording;
  const air = (
    key: AirIngredient,
    amount: number | null,
    measure: (amount: number) => Measure,
  ): Description =>
    amount === null || subScores[key] === null
      ? named(t('potential:unavailable'), t('potential:air.missing'))
      : { ...measure(amount), text: airSentence(key, environment, wording) };
  const descriptions: Record<IngredientKey, Description> = {
    instability: air('instability', environment.mlcape, cape => ({
      value: format.number(Math.round(cape / 10) * 10),
      unit: t('potential:capeUnit'),
    })),
    shear: air('shear', environment.shear06Ms, shearMs => format.speed(shearMs)),
    moisture: air('moisture', environment.dewpointC, dewpointC => ({
      value: format.temperature(dewpointC),
      unit: t('potential:dewPoint'),
    })),
    lift: describeLift(environment, wording),
    reports: environment.reports
      ? describeReports(environment.reports, wording)
      : named(t('potential:unavailable'), t(`potential:reports.${expectsReports ? 'failed' : 'notCovered'}`)),
  };
  return INGREDIENT_KEYS.map(key => ({ key, sub: subScores[key], ...descriptions[key] }));
}
