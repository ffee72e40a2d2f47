/** The days that a typed date covers, as YYYY-MM-DD: one day, or a whole month, year or decade. */
export interface DaySpan {
  first: string;
  last: string;
}

export type TypedDateProblem = 'ambiguous' | 'unreadable' | 'noSuchDay';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const FILLER = /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|st|nd|rd|th|of|the)$/;
/** The record starts in 1950, so "74" is 1974 and "11" is 2011. */
const FIRST_SHORT_YEAR = 50;

const isoDay = (year: number, month: number, day: number): string =>
  new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);

function fullYear(typedYear: number): number {
  const century = typedYear < FIRST_SHORT_YEAR ? 2000 : 1900;
  return typedYear < 100 ? century + typedYear : typedYear;
}

function decade(typedYear: number): DaySpan {
  const year = fullYear(typedYear);
  return { first: isoDay(year, 1, 1), last: isoDay(year + 9, 12, 31) };
}

function span(typedYear: number, month?: number, day?: number): DaySpan | TypedDateProblem {
  const year = fullYear(typedYear);
  const first = isoDay(year, month ?? 1, day ?? 1);
  const [, realMonth, realDay] = first.split('-').map(Number);
  if (realMonth !== (month ?? 1) || realDay !== (day ?? 1)) return 'noSuchDay';
  return { first, last: day === undefined ? isoDay(year, (month ?? 12) + 1, 0) : first };
}

/** The U.S. puts the month first and Canada often the day, so only a number above 12 settles it. */
function eitherOrder(a: number, b: number, year: number): DaySpan | TypedDateProblem {
  const [month, day] = [Math.min(a, b), Math.max(a, b)];
  return month > 0 && month < day && day <= 12 ? 'ambiguous' : span(year, month, day);
}

/** By the shape of the words: Y is a full year, M a month's name, and n a number of one or two digits. */
const READERS: Partial<Record<string, (a: number, b: number, c: number) => DaySpan | TypedDateProblem>> = {
  Y: year => span(year),
  Ys: decade,
  ns: decade,
  Yn: (year, month) => span(year, month),
  YM: (year, month) => span(year, month),
  nY: (month, year) => span(year, month),
  MY: (month, year) => span(year, month),
  // A smaller number may be a day with no year.
  Mn: (month, year) => (year < FIRST_SHORT_YEAR ? 'unreadable' : span(year, month)),
  Ynn: span,
  YMn: span,
  MnY: (month, day, year) => span(year, month, day),
  Mnn: (month, day, year) => span(year, month, day),
  nMY: (day, month, year) => span(year, month, day),
  nMn: (day, month, year) => span(year, month, day),
  nnY: eitherOrder,
  nnn: eitherOrder,
};

function readWord(word: string): { shape: string; value: number } {
  if (/^[12]\d{3}$/.test(word)) return { shape: 'Y', value: Number(word) };
  if (/^\d\d?$/.test(word)) return { shape: 'n', value: Number(word) };
  const month = word.length < 3 ? 0 : MONTHS.findIndex(name => name.startsWith(word)) + 1;
  if (month > 0) return { shape: 'M', value: month };
  return { shape: word === 's' ? 's' : '?', value: 0 };
}

/** Reads "2011", "1990s", "April 2011", "4/27/11", "27 Apr 2011", "2011-04-27" and their like. */
export function readTypedDate(text: string): DaySpan | TypedDateProblem {
  const date = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[t\s]\d\d?:\d\d.*/, '')
    .replace(/\b(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3');
  const words = (date.match(/\d+|\p{L}+/gu) ?? []).filter(word => !FILLER.test(word)).map(readWord);
  const [a = 0, b = 0, c = 0] = words.map(word => word.value);
  return READERS[words.map(word => word.shape).join('')]?.(a, b, c) ?? 'unreadable';
}
