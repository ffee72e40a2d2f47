import { TRACK_QUALITIES } from '../../src/utils/tornadoes/tornado';
import { scratchFolder } from '../../test/fakes/scratchProject';
import {
  inMay,
  nceiFile,
  nceiPath,
  ntpFile,
  SPC_PATH,
  spcFile,
  writeMirror,
} from '../../test/fixtures/archiveFiles';
import { compileArchive } from './compileArchive';
import { findMirrorFiles, NO_FILES } from './mirror';
import { readNotable } from './notable/readNotable';
import { Tally } from './Tally';

const NTP_PATH = 'data/ntp/event-summaries-2026-10-13.csv.gz';
const MOORE_2013 = { yr: 2013, time: '13:56:00', slat: 35.284, slon: -97.628, elat: 35.341, elon: -97.3999 };

const notable = readNotable(new Tally());

const compile = changes =>
  compileArchive(findMirrorFiles(writeMirror(scratchFolder(), changes)), notable, new Tally());
const from = (source, { events }) => events.filter(event => event.source === source);
const withSpc = (...rows) => from('spc', compile({ [SPC_PATH]: spcFile(...rows).text }));
const touchdown = (st, slat, slon) => ({ st, f1: 0, slat, slon, elat: 0, elon: 0 });

describe('with no source at all', () => {
  const { events, outbreaks, manifest } = compileArchive(NO_FILES, notable, new Tally());

  test('has the notable tornadoes, in all three track qualities, and says what it lacks', () => {
    expect(events.length).toBeGreaterThan(650);
    expect(new Set(events.map(event => event.trackQuality))).toEqual(new Set(TRACK_QUALITIES));
    expect(manifest).toEqual({ eventCount: events.length, missing: Object.keys(NO_FILES), lastDay: {} });
  });

  test.each(['Moore, OK', 'Mayfield, KY'])('has the track and the footprint of %s', name => {
    const { trackGeo, footprintGeo } = events.find(event => event.name === name);
    expect(trackGeo.length).toBeGreaterThan(20);
    expect(footprintGeo.map(band => band.level)).toEqual(expect.arrayContaining([0, 1, 2, 3, 4]));
  });

  test('gives an outbreak its full totals beside the few tornadoes on hand', () => {
    const { tornadoCount, fatalities, eventIds } = outbreaks.find(
      ({ name }) => name === '2011 Super Outbreak',
    );
    expect([tornadoCount, fatalities, eventIds.length]).toEqual([355, 324, 15]);
  });
});

test('lets the notable table stand in for just the source that is missing', () => {
  const archive = compile({ [NTP_PATH]: null });
  expect(from('spc', archive)).toHaveLength(1);
  expect(from('ntp', archive).map(({ name }) => name)).toContain('Didsbury, AB');
  expect(archive.manifest.missing).toEqual(['ntp']);
  expect(archive.manifest.lastDay).toEqual({ spc: '1999-05-20', ncei: '2026-05-20', eccc: '1990-07-04' });
});

test('counts no year twice once SPC has published it', () => {
  const archive = compile({ 'data/spc/1950-2026_actual_tornadoes.csv.gz': spcFile({ yr: 2026 }).text });
  expect(archive.events.filter(event => event.country === 'US')).toMatchObject([{ isPreliminary: false }]);
});

test('reads the newest edition of a revised file', () => {
  const archive = compile({
    [nceiPath(2026, '20261119')]: nceiFile({ ...inMay(2026), TOR_F_SCALE: 'EF3' }).text,
    'data/ntp/event-summaries-2026-12-01.csv.gz': ntpFile({ Damage: 'ef2' }).text,
  });
  expect([...from('ncei', archive), ...from('ntp', archive)].map(({ rating }) => rating)).toEqual([
    'EF3',
    'EF2',
  ]);
});

test('fails on two tornadoes with one id', () => {
  expect(() => withSpc({ yr: 2026 })).toThrow('Two tornadoes have the id us-20260520-2200-3520n9760w');
});

test('names a famous tornado, and counts in its outbreak only what touched down in its states', () => {
  expect(withSpc(MOORE_2013, { yr: 2013, ...touchdown('FL', 28.5, -81.4) })).toMatchObject([
    { name: 'Moore, OK', outbreakId: '2013-moore' },
    { name: null, outbreakId: null },
  ]);
});

test.each([
  [
    'the town that it struck, far from its touchdown',
    { ...MOORE_2013, yr: 1999 },
    'Moore, OK',
    'America/Chicago',
  ],
  ['a town in the other zone of a state', touchdown('KS', 39.35, -101.72), 'Goodland, KS', 'America/Denver'],
  [
    'a town on its own side of the border',
    touchdown('MN', 48.99, -97.2),
    'St. Vincent, MN',
    'America/Chicago',
  ],
  ['a town ashore', touchdown('FL', 24.1, -81.8), 'Key West, FL', 'America/New_York'],
])('titles a tornado after %s', (_case, row, nearPlace, timeZone) => {
  expect(withSpc(row)).toMatchObject([{ nearPlace, timeZone }]);
});

test('lists a tornado that crossed the border once for each country, as their agencies do', () => {
  const crossing = {
    Year: 1999,
    Month: 5,
    Day: 20,
    'Time (Local)': 1600,
    'Time (UTC)': 2200,
    x: -78.93,
    y: 42.9,
  };
  const { events } = compile({
    [SPC_PATH]: spcFile(touchdown('NY', 42.89, -78.89)).text,
    [NTP_PATH]: ntpFile({ ...crossing, 'Event Name': 'Fort Erie', Province: 'Ontario' }).text,
  });
  const titles = events.filter(({ id }) => id.includes('-19990520-2200-')).map(({ nearPlace }) => nearPlace);
  expect(titles).toEqual(['Fort Erie, ON', 'Buffalo, NY']);
});
