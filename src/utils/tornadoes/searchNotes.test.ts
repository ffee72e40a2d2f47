import { testWording } from '../../../test/fakes/testWording';
import { tornado } from '../../../test/fixtures/tornadoes';
import { recordNotes } from './recordCoverage';
import { recordsEnd, searchedSpan, searchNotes } from './searchNotes';

const wording = testWording();
const manifest = {
  missing: ['narratives'],
  lastDay: { spc: '2025-12-28', ncei: '2026-08-27', ntp: '2026-10-09' },
};
const scope = changes => ({ query: {}, manifest, countries: ['US'], ...changes });
const titles = changes => searchNotes(wording, scope(changes)).map(({ title }) => title);
const INCOMPLETE = 'Records incomplete for this period';

test.each([
  [{}, [INCOMPLETE]],
  [{ to: '1979-12-31' }, [INCOMPLETE]],
  [{ from: '1980-01-01', to: '2009-12-31' }, []],
  [{ from: '2009-01-01', to: '2010-01-01' }, [INCOMPLETE]],
  [{ from: '2016-12-31' }, [INCOMPLETE]],
  [{ from: '2017-01-01' }, []],
])('a search of %j that touches Canada notes %j, and one that does not notes nothing', (query, notes) => {
  expect(titles({ query, countries: ['US', 'CA'] })).toEqual(notes);
  expect(titles({ query })).toEqual([]);
});

test('judges an outbreak by its own dates', () => {
  expect(
    titles({ countries: ['US', 'CA'], outbreak: { startDate: '1985-05-31', endDate: '1985-05-31' } }),
  ).toEqual([]);
});

test('says that U.S. records begin in 1950 to someone who looks for 1925', () => {
  expect(titles({ query: { to: '1925-12-31' } })).toEqual(['U.S. records begin in 1950']);
  expect(titles({ query: { from: '1950-01-01' } })).toEqual([]);
});

test('charts no year that lies outside the record', () => {
  const query = { from: '1900-01-01', to: '2099-12-31' };
  expect(searchedSpan(scope({ query }))).toEqual({ from: '1950-01-01', to: '2026-08-27' });
});

test('says when the records end in each country searched', () => {
  expect(recordsEnd(wording, scope())).toBe('Records end Aug 27, 2026');
  expect(recordsEnd(wording, scope({ countries: ['US', 'CA'] }))).toBe(
    'U.S. to Aug 27, 2026 · Canada to Oct 9, 2026',
  );
});

test('with a source missing, says so beside the total, and how much of an outbreak is on hand', () => {
  const partial = scope({
    manifest: { ...manifest, missing: ['spc'] },
    outbreak: { tornadoCount: 355, eventIds: ['a', 'b'] },
  });

  expect(recordsEnd(wording, partial)).toBe('Counts notable tornadoes only');
  expect(searchNotes(wording, partial)).toEqual([
    { title: 'Notable tornadoes only', detail: '2 of this outbreak’s 355 tornadoes are on hand.' },
  ]);
});

test.each([
  [{ end: { lat: 36, lon: -97 } }, []],
  [{ isPreliminary: true }, ['Preliminary', 'Touchdown only']],
  [{ trackQuality: 'surveyed' }, []],
  [{ end: { lat: 36, lon: -97 }, isEndEstimated: true, country: 'CA' }, ['Estimated end', INCOMPLETE]],
])('notes a row of 2015 with %j as %j', (facts, notes) => {
  expect(recordNotes(wording.t, tornado(facts))).toEqual(notes);
});
