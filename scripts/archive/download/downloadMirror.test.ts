import { utimesSync } from 'node:fs';
import { serveAgencies } from '../../../test/fakes/agencyServer';
import { scratchFolder } from '../../../test/fakes/scratchProject';
import { writeMirror } from '../../../test/fixtures/archiveFiles';
import { findMirrorFiles, missingParts } from '../mirror';
import { readReports } from '../readReports';
import { Tally } from '../Tally';
import { createDownloader } from './downloader';
import { downloadMirror } from './downloadMirror';

const PATIENCE = { firstAnswerMs: 50_000, retryDelaysMs: [0, 0] };

const mirror = writeMirror(scratchFolder());
let agencies, folder;

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation();
  agencies = await serveAgencies(mirror, { maxPageSize: 1 });
  folder = scratchFolder();
});
afterEach(() => agencies.close());

const download = ({ wantsOlderYears = false, ...patience } = {}) =>
  downloadMirror(folder, createDownloader(agencies.address, { ...PATIENCE, ...patience }), wantsOlderYears);
const tornadoesIn = source => readReports(findMirrorFiles(source), new Tally());
const missing = () => missingParts(findMirrorFiles(folder));

test('gives the same tornadoes as the mirror, page by page', async () => {
  expect(await download({ wantsOlderYears: true })).toEqual([]);
  expect(tornadoesIn(folder)).toHaveLength(5);
  expect(tornadoesIn(folder)).toEqual(tornadoesIn(mirror));
  expect(console.log).toHaveBeenCalledWith('Downloading NCEI file 77 of 77');
});

test('leaves the older NCEI years out at first, and asks for nothing twice', async () => {
  await download();
  expect(missing()).toEqual(['narratives']);
  expect(agencies.requests.filter(path => path.includes('StormEvents'))).toHaveLength(1);

  agencies.requests = [];
  await download();
  expect(agencies.requests).toEqual([]);
});

test('tries again after a busy server and a dropped connection', async () => {
  const mishaps = [response => response.writeHead(503).end(), response => response.destroy()];
  agencies.intercept = (path, response) => path.includes('1950-2025') && mishaps.shift()?.(response);
  expect(await download()).toEqual([]);
  expect(mishaps).toEqual([]);
});

test.each([
  ['ec.gc.ca', 200, '<html>We have moved</html>', 'eccc', /ECCC: https:.* no column "YYYY_LOCAL"/],
  ['arcgis.com', 200, '{"error":{"code":400,"message":"Invalid query"}}', 'ntp', /NTP: .*Invalid query/],
  ['arcgis.com', 200, '{"features":[]}', 'ntp', /NTP: .*empty/],
  ['FeatureServer/2', 500, '', 'surveys', /surveys: the server answered HTTP 500/],
  ['StormEvents', 200, 'Not zipped', 'ncei', /NCEI: .*cannot be unzipped/],
])(
  'says why %s failed with %i %s, and spares the other sources',
  async (host, status, body, part, reason) => {
    agencies.intercept = (path, response) => path.includes(host) && response.writeHead(status).end(body);
    expect(await download()).toEqual([expect.stringMatching(reason)]);
    expect(missing()).toEqual([part, 'narratives']);
  },
);

test('keeps an old copy when its refresh brings an error page', async () => {
  await download();
  const before = tornadoesIn(folder);
  utimesSync(findMirrorFiles(folder).eccc[0], 1, 1);
  agencies.intercept = (_path, response) => response.end('<html>Sign in to this network</html>');
  expect(await download()).toEqual([expect.stringContaining('ECCC')]);
  expect(tornadoesIn(folder)).toEqual(before);
});

test('gives up when no agency answers at all', async () => {
  agencies.intercept = () => true;
  expect(await download({ firstAnswerMs: 20 })).toEqual([
    'Could not download ECCC, NTP, SPC, surveys: no connection (no agency answered)',
  ]);
});
