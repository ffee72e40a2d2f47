import * as v from 'valibot';
import type { Tally } from '../Tally';
import { readGrid } from './readGrid';
import type { SourceFile } from './sourceFile';

/** A few bad rows are the agency's slips. More mean that the format has changed. */
const MAX_UNUSABLE = { rows: 20, share: 0.05 };

type Cells = Record<string, string | undefined>;

/** An object schema, piped or not, whose keys are the columns that a file must have. */
type RowSchema<Row> = v.GenericSchema<unknown, Row> & { entries: v.ObjectEntries };

function findColumns(
  file: SourceFile,
  header: string[],
  columns: string[],
): { column: string; index: number }[] {
  return columns.map(column => {
    const index = header.findIndex(title => title.toLowerCase() === column.toLowerCase());
    if (index < 0) throw new Error(`${file.name}: no column "${column}" in the first row`);
    return { column, index };
  });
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
  const columns = findColumns(file, header, Object.keys(schema.entries));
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
