import { parseTornadoId, tornadoId } from './tornadoId';

const touchdown = {
  country: 'CA',
  startTimeMs: Date.parse('1967-07-31T21:03Z'),
  start: { lat: 53.36, lon: -113.38 },
};

test('an id leads back to its touchdown, with or without an ordinal', () => {
  expect(tornadoId(touchdown)).toBe('ca-19670731-2103-5336n11338w');
  expect(parseTornadoId(tornadoId(touchdown))).toEqual(touchdown);
  expect(parseTornadoId(tornadoId(touchdown, 12))).toEqual(touchdown);
});

test.each(['', '2011-super-outbreak', 'mx-19670731-2103-5336n11338w', 'ca-19670731-2103-5336n11338w/x'])(
  '%j is no id',
  text => expect(parseTornadoId(text)).toBeNull(),
);
