import * as v from 'valibot';
import type { SourceFile } from '../table/sourceFile';

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** The service reports a failure with HTTP 200. */
const failureSchema = v.object({ error: v.object({ message: v.string() }) });

const limitFlag = { exceededTransferLimit: v.optional(v.boolean(), false) };

/** Reads a GeoJSON collection, or throws an error that names the file and the cause. */
export function readSurveyPage<Feature>(
  { name, text }: SourceFile,
  featureSchema: v.GenericSchema<unknown, Feature>,
): { features: Feature[]; hasMore: boolean } {
  function read<T>(schema: v.GenericSchema<unknown, T> | v.GenericSchema<string, T>, input: unknown): T {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new Error([name, v.getDotPath(issue), issue.message].filter(Boolean).join(': '));
  }

  const json = read(jsonSchema, text);
  if (v.is(failureSchema, json)) throw new Error(`${name}: ${json.error.message}`);
  const page = read(
    v.object({ ...limitFlag, properties: v.nullish(v.object(limitFlag)), features: v.array(featureSchema) }),
    json,
  );
  return {
    features: page.features,
    hasMore: page.exceededTransferLimit || page.properties?.exceededTransferLimit === true,
  };
}
