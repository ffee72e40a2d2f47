import * as v from 'valibot';

/** Turns the record under a key from one stored format into the next. */
export type Migration = (key: string, data: unknown) => unknown;

/** The first entry upgrades format 1 to format 2. Add one whenever the shape of a record changes. */
const MIGRATIONS: Migration[] = [];

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

export interface DecodedRecord<T> {
  data: T;
  /** A later version of the app wrote it, so it may hold more than this one can read. */
  isNewer: boolean;
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ format: MIGRATIONS.length + 1, data });
}

/** Null when the text is missing or unreadable. */
export function decodeRecord<T>(
  key: string,
  text: string | null,
  schema: v.GenericSchema<unknown, T>,
  migrations = MIGRATIONS,
): DecodedRecord<T> | null {
  try {
    const { format, data } = v.parse(envelopeSchema, text);
    const current = migrations.slice(format - 1).reduce((older, migrate) => migrate(key, older), data);
    return { data: v.parse(schema, current), isNewer: format > migrations.length + 1 };
  } catch {
    return null;
  }
}
