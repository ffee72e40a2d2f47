import {
  box,
  eastbound,
  feature,
  km,
  line,
  outline,
  pointAt,
  surveyFile,
  TOUCHDOWN_MS,
} from '../../../test/fixtures/surveys';
import { distanceToPathKm } from '../../../src/utils/geo/distance';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';
import { Tally } from '../Tally';
import { attachSurveys } from './attachSurveys';

const bend = [km(0), km(10, 1), km(20)];
const surveyed = (features, event = eastbound(20)) =>
  attachSurveys([event], [surveyFile(features)], new Tally())[0];

describe('survey lines', () => {
  test('give a tornado its track and change none of its facts', () => {
    const event = eastbound(20, { fatalities: 57 });
    expect(surveyed([line(bend, { fatalities: 0, width: -99, event_id: 'NULL' })], event)).toEqual({
      ...event,
      trackQuality: 'surveyed',
      trackGeo: bend,
      shapeSource: 'nwsSurvey',
    });
  });

  test.each([
    ['N/A', 'surveyed'],
    ['UNKNOWN', 'surveyed'],
    ['TSTM/Wind', 'endpoints'],
    ['Tropical', 'endpoints'],
  ])('labelled %s leave the track as %s', (efscale, quality) => {
    expect(surveyed([line(bend, { efscale })]).trackQuality).toBe(quality);
  });

  test('drawn backward are turned round', () => {
    expect(surveyed([line(bend.toReversed())]).trackGeo).toEqual(bend);
  });

  test.each([-6, 24])('still match with a clock %i hours off, but only if they fit closely', hours => {
    const stormdate = TOUCHDOWN_MS + hours * HOUR_MS;
    const beside = [km(0, 2.5), km(10, 3.5), km(20, 2.5)];
    expect(surveyed([line(bend, { stormdate })]).trackGeo).toEqual(bend);
    expect(surveyed([line(beside, { stormdate })]).trackGeo).toBeNull();
    expect(surveyed([line(beside)]).trackGeo).toEqual(beside);
  });

  test('match on their start time where they have no storm date', () => {
    expect(surveyed([line(bend, { stormdate: null, starttime: TOUCHDOWN_MS })]).trackGeo).toEqual(bend);
  });

  test('go to the tornado that fits best, not to the first that would do', () => {
    const twin = eastbound(20, { start: pointAt(0, 2), end: pointAt(20, 2) });
    const events = attachSurveys([twin, eastbound(20)], [surveyFile([line(bend), line(bend)])], new Tally());
    expect(events.map(event => event.trackQuality)).toEqual(['endpoints', 'surveyed']);
  });

  test('split at a state line are joined in order, as are the parts of a MultiLineString', () => {
    const parts = [
      [km(60), km(45, -1), km(30)],
      [km(0), km(15, 1), km(30)],
    ];
    const joined = { trackQuality: 'surveyed', trackGeo: [km(0), km(15, 1), km(45, -1), km(60)] };
    expect(
      surveyed(
        parts.map(part => line(part)),
        eastbound(60),
      ),
    ).toMatchObject(joined);
    expect(surveyed([feature({ type: 'MultiLineString', coordinates: parts })], eastbound(60))).toMatchObject(
      joined,
    );
  });

  test('that cover half a track are extended to its recorded end, as an estimate', () => {
    const half = line([km(30, 1), km(45, 2), km(60)], { stormdate: TOUCHDOWN_MS + 20 * MINUTE_MS });
    expect(surveyed([half], eastbound(60))).toMatchObject({
      trackQuality: 'centerline',
      trackGeo: [km(0), km(30, 1), km(45, 2), km(60)],
    });
  });

  test('that begin long before the recorded touchdown are cut there', () => {
    const { trackGeo } = surveyed([line([km(-5), ...bend])]);
    expect(distanceToPathKm(pointAt(-5), trackGeo)).toBeCloseTo(5, 1);
  });

  test('that go out and back never send the tornado backward', () => {
    expect(surveyed([line([...bend, km(10, 0.5), km(0, -0.1)])]).trackGeo).toEqual(bend);
  });

  test('of two vertices are not called surveyed', () => {
    expect(surveyed([line([km(0), km(20)])])).toMatchObject({ trackQuality: 'endpoints', trackGeo: null });
  });

  test('give an end to a record that has only a touchdown', () => {
    const event = surveyed([line([km(2), km(1, 0.3), km(0)])], eastbound(2, { end: null }));
    expect(event.trackGeo[0]).toEqual(km(0));
    expect(event.end.lon).toBeCloseTo(pointAt(2).lon, 3);
  });

  test('are never given to a Canadian tornado', () => {
    expect(surveyed([line(bend)], eastbound(20, { country: 'CA' })).trackGeo).toBeNull();
  });
});

describe('survey polygons', () => {
  const band = (efscale, halfWidthKm = 0.3) => box([0, -halfWidthKm, 20, halfWidthKm], { efscale });
  const levels = event => event.footprintGeo.map(({ level }) => level);

  test('stack from the weakest up, whatever their order in the file', () => {
    expect(levels(surveyed([band('EF3+', 0.1), band('EF0', 0.5), band('EF2')]))).toEqual([0, 2, 3]);
  });

  test('never show a rating above the tornado’s final one', () => {
    expect(levels(surveyed([band('EF5')]))).toEqual([3]);
  });

  test('without a rating are shown only where there are no others', () => {
    expect(levels(surveyed([band('UNKNOWN')]))).toEqual([null]);
    expect(levels(surveyed([band('UNKNOWN'), band('EF1')]))).toEqual([1]);
  });

  test('keep the smallest patch of the worst damage', () => {
    const lot = box([10, 0, 10.005, 0.005], { efscale: 'EF3' });
    expect(surveyed([band('EF0'), lot]).footprintGeo[1].area).toEqual([lot.geometry.coordinates]);
  });

  test('of a derecho are left out, though they cover the track', () => {
    expect(surveyed([line(bend), box([-20, -70, 120, 70], { efscale: 'EF0' })]).footprintGeo).toBeNull();
  });

  test('give a tornado with no line a centerline that follows their bend', () => {
    const event = surveyed([
      outline([km(0, -0.3), km(10, 2.7), km(20, -0.3), km(20, 0.3), km(10, 3.3), km(0, 0.3)]),
    ]);
    expect(event.trackQuality).toBe('centerline');
    for (const onCourse of [pointAt(0), pointAt(5, 1.5), pointAt(10, 3), pointAt(20)]) {
      expect(distanceToPathKm(onCourse, event.trackGeo)).toBeLessThan(0.15);
    }
  });

  test('give no centerline from one small patch', () => {
    expect(surveyed([box([9, 1, 10, 1.2])])).toMatchObject({
      trackQuality: 'endpoints',
      shapeSource: 'nwsSurvey',
    });
  });

  test('from the Joplin file are not called official', () => {
    const joplin = eastbound(20, { startTimeMs: Date.parse('2011-05-22T22:34Z') });
    const file = surveyFile(
      [{ ...band('EF1'), properties: { ef_rating: 'EF2' } }],
      'other/joplin-2011.geojson',
    );
    expect(attachSurveys([joplin], [file], new Tally())[0].shapeSource).toBe('unofficialSurvey');
  });
});

test('every feature that is left out is counted, with the reason', () => {
  const features = [
    line(bend),
    line(bend),
    line(bend, { efscale: 'TSTM/Wind' }),
    feature(null),
    feature({ type: 'Polygon', coordinates: [] }),
    box([0, 0, 1, 1], { stormdate: null }),
    line([km(300), km(310)]),
  ];
  const tally = new Tally();
  attachSurveys([eastbound(20)], [surveyFile(features)], tally);
  expect(tally.lines()).toEqual([
    'Survey shapes left out, repeated: 1',
    'Survey shapes left out, not a tornado: 1',
    'Survey shapes left out, no shape: 2',
    'Survey shapes left out, no date: 1',
    'Survey shapes left out, no tornado on record: 1',
  ]);
});

test.each([
  ['{"features":[', /^lines\.geojson: Invalid JSON/],
  ['{"type":"FeatureCollection"}', /^lines\.geojson: features/],
  ['{"features":[{"geometry":null,"properties":{}}]}', /^lines\.geojson: features\.0\.properties\.objectid/],
])('a malformed file is named, with the cause: %s', (text, message) => {
  expect(() => attachSurveys([], [{ name: 'lines.geojson', text }], new Tally())).toThrow(message);
});
