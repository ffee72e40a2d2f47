import fc from 'fast-check';
import { readTypedDate } from './typedDate';
import { readTypedDateRange } from './typedDateRange';

test.each([
  '2011-04-27',
  '2011/4/27',
  '20110427',
  '4/27/2011',
  '4/27/11',
  '27.04.2011',
  'April 27, 2011',
  '  apr 27th 2011 ',
  '27-APR-11',
  'Wed, 27 Apr 2011',
  'the 27th of April 2011',
  '2011-04-27T20:05:00Z',
  '２０１１－０４－２７',
])('reads "%s" as one day', text => {
  expect(readTypedDate(text)).toEqual({ first: '2011-04-27', last: '2011-04-27' });
});

test.each([
  ['2011', '2011-01-01', '2011-12-31'],
  ['1990s', '1990-01-01', '1999-12-31'],
  ['the 90s', '1990-01-01', '1999-12-31'],
  ['April ’74', '1974-04-01', '1974-04-30'],
  ['Feb 2008', '2008-02-01', '2008-02-29'],
  ['Sept. 2018', '2018-09-01', '2018-09-30'],
  ['12/2021', '2021-12-01', '2021-12-31'],
  ['4/4/74', '1974-04-04', '1974-04-04'],
])('reads "%s" as %s to %s', (text, first, last) => {
  expect(readTypedDate(text)).toEqual({ first, last });
});

test.each([
  ['5/3/1999', 'ambiguous'],
  ['2011-02-29', 'noSuchDay'],
  ['13/13/2011', 'noSuchDay'],
  ['0/5/2011', 'noSuchDay'],
  ['April 27', 'unreadable'],
  ['201', 'unreadable'],
  ['last spring', 'unreadable'],
])('does not guess at "%s"', (text, problem) => {
  expect(readTypedDate(text)).toBe(problem);
});

test.each([
  ['2011', '2011', { from: '2011-01-01', to: '2011-12-31' }],
  ['2011-2013', '', { from: '2011-01-01', to: '2013-12-31' }],
  [' ', 'May 1999', { to: '1999-05-31' }],
  ['2012', '2011', { edge: 'to', problem: 'reversed' }],
  ['soon', '', { edge: 'from', problem: 'unreadable' }],
])('reads the range "%s" to "%s" as %j', (from, to, range) => {
  expect(readTypedDateRange({ from, to })).toEqual(range);
});

test('gives real days in order or a problem, whatever is typed', () => {
  const word = fc.oneof(
    fc.nat(3000).map(String),
    fc.nat(40).map(String),
    fc.constantFrom('may', 's'),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), words => {
      const read = readTypedDate(words.join('/'));
      return typeof read === 'string' || Date.parse(read.first) <= Date.parse(read.last);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
