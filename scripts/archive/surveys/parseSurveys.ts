import * as v from 'valibot';
import { areaSchema } from '../../../src/api/providers/wireSchemas';
import { RATING_LEVELS, type RatingLevel } from '../../../src/utils/tornadoes/rating';
import type { SourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';
import { factsSchemaFor } from './surveyFacts';
import { readSurveyPage } from './surveyPage';
import type { SurveyLine, SurveyOutline } from './surveyShape';

const OTHER_STORMS = /^(TSTM|Tropical)/i;

const path = v.pipe(v.array(v.tuple([v.number(), v.number()])), v.minLength(2));

const pathsSchema = v.pipe(
  v.variant('type', [
    v.object({ type: v.literal('LineString'), coordinates: path }),
    v.object({ type: v.literal('MultiLineString'), coordinates: v.array(path) }),
  ]),
  v.transform(shape => (shape.type === 'LineString' ? [shape.coordinates] : shape.coordinates)),
);

/** Null for a geometry that is missing or empty, as some hundreds are. */
const shapeSchema = v.fallback(
  v.nullable(
    v.union([
      v.pipe(
        pathsSchema,
        v.nonEmpty(),
        v.transform(paths => ({ paths })),
      ),
      v.pipe(
        areaSchema,
        v.nonEmpty(),
        v.transform(area => ({ area })),
      ),
    ]),
  ),
  null,
);

interface Surveys {
  lines: SurveyLine[];
  outlines: SurveyOutline[];
}

/** "EF3+" counts as 3. "EFU", "UNKNOWN" and "N/A" are unrated. */
function levelOf(label: string | null): RatingLevel | null {
  return RATING_LEVELS[Number(label?.match(/^E?F(\d)/)?.[1])] ?? null;
}

export function parseSurveys(files: SourceFile[], tally: Tally): Surveys {
  const lines: SurveyLine[] = [];
  const outlines: SurveyOutline[] = [];
  const leaveOut = (reason: string): void => tally.add(`Survey shapes left out, ${reason}`);
  const seen = new Set<string>();

  for (const file of files) {
    const featureSchema = v.object({ geometry: shapeSchema, properties: factsSchemaFor(file.name) });
    for (const { geometry, properties } of readSurveyPage(file, featureSchema).features) {
      const { id, timeMs, label, source } = properties;
      const identity = JSON.stringify([timeMs, label, geometry]);
      if (OTHER_STORMS.test(label ?? '')) leaveOut('not a tornado');
      else if (geometry === null) leaveOut('no shape');
      else if (timeMs === null) leaveOut('no date');
      else if (seen.has(identity)) leaveOut('repeated');
      else if ('area' in geometry) outlines.push({ id, timeMs, level: levelOf(label), source, ...geometry });
      else lines.push(...geometry.paths.map(part => ({ id, timeMs, path: part })));
      seen.add(identity);
    }
  }
  return { lines, outlines };
}
