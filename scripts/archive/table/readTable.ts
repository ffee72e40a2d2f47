import Papa from 'papaparse';
import * as v from 'valibot';
import type { Tally } from '../Tally';
import type { SourceFile } from './sourceFile';

/** A few bad rows are the agency's slips. More mean that the format has changed. */
const MAX_UNUSABLE = { rows: 20, share: 0.05 };

export type Cells = Record<string, string | undefined>;

/** An object schema, piped or not, whose keys are the columns that a file must have. */
type RowSchema<Row> = v.GenericSchema<unknown, Row> & { entries: v.ObjectEntries };

export function readGrid({ name, text }: SourceFile): { header: string[]; records: string[][] } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: 'greedy' });
  const [error] = errors;
  if (error !== undefined) throw new Error(`${name}: row ${(error.row ?? 0) + 1}: ${error.message}`);
  const [header, ...records] = data;
  if (header === undefined) throw new Error(`${name}: the file is empty`);
  return { header: header.map(column => column.trim()), records };
}

function describeIssue(issue: v.BaseIssue<unknown>, cells: Cells): string {
  const column = issue.path?.[0].key;
  return typeof column === 'string'
    ? `${column} is ${JSON.stringify(cells[column]?.slice(0, 40))}`
    : issue.message;
}

/** Reads a CSV file by column name. Rows that do not fit are tallied, and a malformed file is an error. */
export function readTable<Row>(
  file: SourceFile,
  schema: RowSchema<Row>,
  tally: Tally,
  isWanted: (cells: Cells) => boolean = () => true,
): Row[] {
  const { header, records } = readGrid(file);
  const columns = Object.keys(schema.entries).map(column => ({ column, index: header.indexOf(column) }));
  const absent = columns.find(({ index }) => index < 0);
  if (absent) throw new Error(`${file.name}: no column "${absent.column}" in the comma-separated first row`);
  if ((records.at(-1) ?? header).length < header.length)
    throw new Error(`${file.name}: the file is cut short`);

  const rows: Row[] = [];
  const problems: string[] = [];
  for (const [at, record] of records.entries()) {
    if (record.length !== header.length) {
      problems.push(`row ${at + 2}: ${record.length} fields in place of ${header.length}`);
      continue;
    }
    const cells: Cells = {};
    for (const { column, index } of columns) cells[column] = record[index]?.trim();
    if (!isWanted(cells)) continue;
    const result = v.safeParse(schema, cells, { abortEarly: true });
    if (result.success) rows.push(result.output);
    else problems.push(`row ${at + 2}: ${describeIssue(result.issues[0], cells)}`);
  }

  const allowed = Math.min(rows.length, Math.max(MAX_UNUSABLE.rows, rows.length * MAX_UNUSABLE.share));
  if (problems.length > allowed)
    throw new Error(`${file.name}: ${problems.length} rows cannot be read, from ${problems[0]}`);
  tally.add(`Rows of ${file.name} left out`, problems.length, problems[0]);
  return rows;
}
