import { warningBands } from './warningBands';

const warning = (issuedMs, expiresMs, tags) => ({
  kind: 'tornado',
  pds: false,
  emergency: false,
  issuedMs,
  expiresMs,
  ...tags,
});

test('an emergency has its own band, and leaves no gap in the tornado warning band', () => {
  const warnings = [
    warning(-50, -10, { kind: 'severe' }),
    warning(-20, 40),
    warning(40, 60, { emergency: true }),
    warning(80, 300),
  ];
  expect(warningBands(warnings, { startMs: 0, endMs: 100 })).toEqual([
    {
      level: 'tornado',
      stretches: [
        { from: 0, to: 0.6 },
        { from: 0.8, to: 1 },
      ],
    },
    { level: 'emergency', stretches: [{ from: 0.4, to: 0.6 }] },
  ]);
});

test('a warning over a bare touchdown fills its band', () => {
  expect(warningBands([warning(0, 40)], { startMs: 0, endMs: 0 })).toEqual([
    { level: 'tornado', stretches: [{ from: 0, to: 1 }] },
  ]);
});
