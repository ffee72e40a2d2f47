import { gzipSync } from 'node:zlib';
import * as v from 'valibot';
import { spcFile } from '../../../test/fixtures/archiveFiles';
import { readSpc } from '../importers/spc';
import { Tally } from '../Tally';
import { count } from './cells';
import { readTable } from './readTable';
import { toSourceFile } from './sourceFile';

const read = text =>
  readTable(
    toSourceFile('towns.csv', Buffer.from(text)),
    v.object({ town: v.string(), hurt: count }),
    new Tally(),
  );

test.each([
  ['a byte order mark and Windows line ends', '\uFEFFtown,hurt\r\nElie,2\r\n'],
  ['mixed line ends', 'town,hurt\r\n\r\nElie,2\n,\r\n'],
  ['semicolons and capitals', 'Town;HURT\nElie;2'],
  ['other columns, in another order', 'hurt,animals,town\n2,9,Elie'],
  ['quotes, padding and empty rows', '"town", hurt \n\n"Elie", 2.0 \n,\n'],
])('reads a file with %s', (_case, text) => expect(read(text)).toEqual([{ town: 'Elie', hurt: 2 }]));

test.each([
  ['', /towns\.csv: the file is empty/],
  ['<html>Moved</html>', /towns\.csv: no column "town"/],
  ['town,hurt\nElie,2\nBarr', /towns\.csv: the file is cut short/],
  ['town,hurt\n"Elie,2\nBarrie,3', /towns\.csv: row 2: Quoted field unterminated/],
  ['town,hurt\nElie,two\nBarrie,three', /towns\.csv: 2 rows cannot be read, from row 2: hurt is "two"/],
])('names the file and the cause for %j', (text, message) => expect(() => read(text)).toThrow(message));

test('names a zipped file that was cut short', () => {
  const bytes = gzipSync(spcFile({}).text).subarray(0, 60);
  expect(() => toSourceFile('spc.csv.gz', bytes)).toThrow(/spc\.csv\.gz: it cannot be unzipped/);
});

test.each([
  [{ slat: '0.0' }, 'slat is "0.0"'],
  [{ slon: 97.6 }, 'slon is "97.6"'],
  [{ elat: '35.3 N' }, 'elat is "35.3 N"'],
  [{ mag: 6 }, 'mag is "6"'],
  [{ fat: -1 }, 'fat is "-1"'],
  [{ time: '16:75:00' }, 'time is "16:75:00"'],
  [{ time: '' }, 'time is ""'],
  [{ mo: 2, dy: 30 }, 'there is no such date'],
])('counts and reports a row with %j, and keeps the others', (row, problem) => {
  const tally = new Tally();
  expect(readSpc(spcFile({}, row, {}), tally)).toHaveLength(2);
  expect(tally.lines()).toEqual([`Rows of spc.csv left out: 1 (row 3: ${problem})`]);
});
