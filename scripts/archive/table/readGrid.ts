import Papa from 'papaparse';
import type { SourceFile } from './sourceFile';

/** Splits a CSV file into its header and its records, blank ones aside. */
export function readGrid({ name, text }: SourceFile): { header: string[]; records: string[][] } {
  const { data, errors } = Papa.parse<string[]>(text.replaceAll('\r\n', '\n'), {
    delimitersToGuess: [',', ';', '\t'],
    skipEmptyLines: true,
  });
  const error = errors.find(({ type }) => type === 'Quotes');
  if (error) throw new Error(`${name}: row ${(error.row ?? 0) + 1}: ${error.message}`);
  const [header, ...records] = data.filter(record => record.some(cell => cell.trim() !== ''));
  if (header === undefined) throw new Error(`${name}: the file is empty`);
  if ((records.at(-1) ?? header).length < header.length) throw new Error(`${name}: the file is cut short`);
  return { header: header.map(title => title.trim()), records };
}
