import Papa from 'papaparse';
import { readSpc } from '../../scripts/archive/importers/spc';
import { matchLines } from '../../scripts/archive/surveys/matchLines';
import { matchOutlines } from '../../scripts/archive/surveys/matchOutlines';
import { indexTornadoes } from '../../scripts/archive/surveys/nearbyTornadoes';
import { parseSurveys } from '../../scripts/archive/surveys/parseSurveys';
import { surveyedTrack } from '../../scripts/archive/surveys/surveyedTrack';
import { SURVEY_LAYERS } from '../../scripts/archive/surveys/surveyFiles';
import { readSourceFile } from '../../scripts/archive/table/sourceFile';
import { Tally } from '../../scripts/archive/Tally';
import { distanceKm } from '../../src/utils/geo/distance';
import { toPoint } from '../../src/utils/geo/point';
import { createTestSources } from '../fakes/createTestSources';
import { describeShared, sharedPath } from './shared';

const read = path => readSourceFile(sharedPath(path));

const ownersById = matches =>
  new Map([...matches].flatMap(([tornado, shapes]) => shapes.map(({ id }) => [id, tornado])));

/** The share of a link table's rows whose shape we gave to the same tornado. */
function agreement(kind, owners) {
  const rows = Papa.parse(read(`recorded/dat/${kind}-links.csv.gz`).text, { header: true }).data.filter(
    row => row.spc_om,
  );
  const agreeing = rows.filter(row => {
    const owner = owners.get(Number(row[`${kind}_objectid`]));
    const start = { lat: Number(row.spc_slat), lon: Number(row.spc_slon) };
    return owner?.startTimeMs === Date.parse(row.spc_start_utc) && distanceKm(owner.start, start) < 0.02;
  });
  return agreeing.length / rows.length;
}

describeShared('the damage surveys', () => {
  let lineOwners;
  let outlineOwners;

  beforeAll(() => {
    const findTornadoes = indexTornadoes(
      readSpc(read('data/spc/1950-2025_actual_tornadoes.csv.gz'), new Tally()),
    );
    const { lines, outlines } = parseSurveys(
      SURVEY_LAYERS.map(({ path }) => read(path)),
      new Tally(),
    );
    const linesOf = matchLines(lines, findTornadoes);
    const paths = new Map([...linesOf].map(([tornado, own]) => [tornado, surveyedTrack(own, tornado).path]));
    lineOwners = ownersById(linesOf);
    outlineOwners = ownersById(matchOutlines(outlines, findTornadoes, tornado => paths.get(tornado)));
  }, 180_000);

  test('99% of lines go to the tornado that the link table names', () => {
    expect(agreement('line', lineOwners)).toBeGreaterThanOrEqual(0.99);
  });

  test('so do 97% of polygons, though the table also links those that repeat another', () => {
    expect(agreement('polygon', outlineOwners)).toBeGreaterThanOrEqual(0.97);
  });

  test('a derecho, an imagery order and two test entries go to no tornado', () => {
    expect([966978, 2100618, 2606, 970677].filter(id => lineOwners.has(id) || outlineOwners.has(id))).toEqual(
      [],
    );
  });

  test('replies of the live service are read like the mirror', () => {
    const replies = ['lines-2026-autumn', 'polygons-dallas-2019'].map(name =>
      read(`recorded/dat/responses/${name}.geojson`),
    );
    const { lines, outlines } = parseSurveys(replies, new Tally());
    expect(lines[0]).toMatchObject({ id: 2815575, timeMs: 1792883701000 });
    expect(outlines).toMatchObject([{ id: 874975 }]);
  });

  test.each([
    ['Moore 2013, whose line is labelled N/A,', 'us-20130520-1956-3528n9763w', 'surveyed', '012345'],
    ['Wayne 2013, drawn backward,', 'us-20131004-2212-4213n9708w', 'surveyed', undefined],
    ['Beauregard 2019, in two lines,', 'us-20190303-2000-3245n8548w', 'surveyed', '01234'],
    ['Greenfield 2024, with no polygons,', 'us-20240521-1959-4090n9493w', 'surveyed', undefined],
    ['Hackleburg 2011, with no line,', 'us-20110427-2005-3410n8815w', 'centerline', '012345'],
    ['Enid 2026, still preliminary,', 'us-20260424-0111-3633n9793w', 'surveyed', '0234'],
    ['El Reno 2013', 'us-20130531-2303-3549n9810w', 'surveyed', '3'],
    ['Joplin 2011', 'us-20110522-2234-3705n9459w', 'centerline', '12345'],
    ['Bridge Creek–Moore 1999', 'us-19990503-2326-3513n9785w', 'centerline', '5'],
  ])(
    '%s is in the archive with its track pointing forward, and its bands',
    async (_name, id, quality, levels) => {
      const { trackQuality, trackGeo, footprintGeo, start, end } =
        await createTestSources().archive.event(id);
      expect([trackQuality, footprintGeo?.map(({ level }) => level).join('')]).toEqual([quality, levels]);
      expect(distanceKm(toPoint(trackGeo[0]), start)).toBeLessThan(3);
      expect(distanceKm(toPoint(trackGeo.at(-1)), end)).toBeLessThan(3);
    },
  );
});
