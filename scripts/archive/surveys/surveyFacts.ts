import { basename } from 'node:path';
import * as v from 'valibot';
import type { ShapeSource } from '../../../src/utils/tornadoes/tornado';

/** All that is read of a feature's properties. Its sizes and casualties are preliminary, and often blank. */
export interface SurveyFacts {
  id: number | null;
  timeMs: number | null;
  /** The damage rating, or the kind of storm where it was no tornado. */
  label: string | null;
  source: ShapeSource;
}

type FactsSchema = v.GenericSchema<unknown, SurveyFacts>;

const toolkitFacts: FactsSchema = v.pipe(
  v.object({
    objectid: v.number(),
    efscale: v.nullable(v.string()),
    stormdate: v.nullable(v.number()),
    starttime: v.nullish(v.number()),
  }),
  v.transform(({ objectid, efscale, stormdate, starttime }): SurveyFacts => ({
    id: objectid,
    timeMs: starttime ?? stormdate,
    label: efscale,
    source: 'nwsSurvey',
  })),
);

function facts(isoTime: string, label: string | null, source: ShapeSource): SurveyFacts {
  return { id: null, timeMs: Date.parse(isoTime), label, source };
}

/** Surveys that the toolkit lacks, by file name. Each has properties of its own, and none a full date. */
export const OTHER_SURVEYS: Partial<Record<string, FactsSchema>> = {
  'el-reno-2013.geojson': v.pipe(
    v.unknown(),
    v.transform(() => facts('2013-05-31T23:03Z', null, 'nwsSurvey')),
  ),
  'joplin-2011.geojson': v.pipe(
    v.object({ ef_rating: v.string() }),
    v.transform(band => facts('2011-05-22T22:34Z', band.ef_rating, 'unofficialSurvey')),
  ),
  'oklahoma-1999-05-03.geojson': v.pipe(
    v.object({ F: v.string(), DATETIME: v.pipe(v.string(), v.regex(/^\d\/\d{4}$/)) }),
    v.transform(({ F, DATETIME }) =>
      facts(DATETIME.replace(/(\d)\/(\d\d)(\d\d)/, '1999-05-0$1T$2:$3Z'), `F${F}`, 'nwsSurvey'),
    ),
  ),
};

export function factsSchemaFor(fileName: string): FactsSchema {
  return OTHER_SURVEYS[basename(fileName)] ?? toolkitFacts;
}
