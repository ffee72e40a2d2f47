import { createTestSources } from '../../../test/fakes/createTestSources';
import { at, polygonReply, polygonRow, product, warnedTornado } from '../../../test/fixtures/warningArchive';
import { leadTime } from '../../utils/replay/warnings/leadTime';
import { warningLevel } from '../../utils/replay/warnings/warningLevel';
import { historicWarningsFeed, warningTextFeed } from './historicWarningFeeds';

const clock = timeMs => new Date(timeMs).toISOString().slice(11, 16);
const times = warnings => warnings.map(({ issuedMs, expiresMs }) => `${clock(issuedMs)}–${clock(expiresMs)}`);
const query = url => Object.fromEntries(new URL(url).searchParams);

async function ask(rows, event = warnedTornado) {
  const sources = createTestSources();
  sources.http.reply('sbw_by_line', polygonReply(...rows));
  const reading = await sources.feeds.read(historicWarningsFeed, event);
  return { ...sources, reading, warnings: reading.value };
}

test.each([
  ['still warns, if the warning ran on', '22:00', { status: 'warned', minutes: 20 }],
  ['does not warn, if it canceled the warning', '21:25', { status: 'unwarned' }],
])('a last update with no duration is not drawn, and %s', async (_outcome, expire, lead) => {
  const { warnings } = await ask([
    polygonRow('21:10', '21:25', { expire }),
    polygonRow('21:25', '21:25', { expire }),
  ]);
  expect(times(warnings)).toEqual(['21:10–21:25']);
  expect(leadTime(warnings, { point: warnedTornado.start, timeMs: at('21:30') }, at('21:30'))).toEqual(lead);
});

describe('asking for a tornado’s warnings', () => {
  const curved = {
    ...warnedTornado,
    trackGeo: [
      [-97.5, 35.3],
      [-97.45, 35.331],
      [-97.4, 35.36],
      [-97.3, 35.3],
    ],
  };

  test('covers an hour either side, in UTC, with the follow-up statements', async () => {
    expect((await ask([])).http.requests.map(query)).toEqual([
      {
        start_lat: '35.3',
        start_lon: '-97.5',
        end_lat: '35.3',
        end_lon: '-97.3',
        begints: '2015-05-06T20:30:00Z',
        endts: '2015-05-06T22:50:00Z',
        include_svs: 'true',
      },
    ]);
  });

  test('follows a curved track leg by leg, and lists a warning on both legs once', async () => {
    const { http, warnings } = await ask([polygonRow('21:20', '22:00')], curved);
    expect(http.requests.map(url => query(url).end_lat)).toEqual(['35.36', '35.3']);
    expect(warnings).toHaveLength(1);
  });

  test('fails as a whole when one leg fails', async () => {
    const { http, feeds } = createTestSources();
    http.reply('sbw_by_line', polygonReply(polygonRow('21:20', '22:00')));
    http.on('start_lat=35.36', { status: 429, body: '' });
    expect(await feeds.read(historicWarningsFeed, curved)).toMatchObject({ status: 'failed' });
  });

  test('never sends a line of no length for a bare touchdown', async () => {
    const { http } = await ask([], { ...warnedTornado, end: null });
    expect(http.requests.map(query)).toMatchObject([{ start_lat: '35.3', end_lat: '35.3010' }]);
  });

  test.each([
    ['in September 2007', { startTimeMs: Date.parse('2007-09-30T22:00Z') }],
    ['in Canada', { country: 'CA' }],
  ])('says that polygons are not on record %s, not that there were none', async (_where, change) => {
    const { reading, http } = await ask([], { ...warnedTornado, ...change });
    expect(reading).toEqual({ status: 'failed', failure: { kind: 'notCovered' } });
    expect(http.requests).toEqual([]);
  });

  test.each([
    ['a challenge page', '<html>Just a moment</html>'],
    ['a bare message', '"Unexpected error"'],
    ['a warning with no polygon', polygonReply({ ...polygonRow('21:20', '22:00'), geometry: null })],
  ])('does not take %s for an empty answer', async (_what, body) => {
    const { http, feeds } = createTestSources();
    http.reply('sbw_by_line', body);
    expect(await feeds.read(historicWarningsFeed, warnedTornado)).toMatchObject({
      failure: { kind: 'malformed' },
    });
  });

  test('is done once and kept for good', async () => {
    const sources = await ask([polygonRow('21:20', '22:00')]);
    sources.clock.advance(1e12);
    expect((await sources.feeds.read(historicWarningsFeed, warnedTornado)).status).toBe('fresh');
    expect(sources.http.requests).toHaveLength(1);
  });
});

describe('the versions of a warning', () => {
  test('each have their own time and tags, which can fall as well as rise', async () => {
    const { warnings } = await ask([
      polygonRow('21:45', '22:00', { is_pds: false }),
      polygonRow('21:07', '21:21'),
      polygonRow('21:21', '21:45', { is_pds: true }),
    ]);
    expect(times(warnings)).toEqual(['21:07–21:21', '21:21–21:45', '21:45–22:00']);
    expect(warnings.map(warningLevel)).toEqual(['tornado', 'pds', 'tornado']);
  });

  test('last until the next begins, and a cancellation is never drawn', async () => {
    const rows = [
      polygonRow('21:00', '21:40'),
      polygonRow('21:24', '21:24'),
      polygonRow('21:31', '21:47'),
      polygonRow('21:47', '21:47'),
    ];
    expect(times((await ask(rows)).warnings)).toEqual(['21:00–21:24', '21:24–21:31', '21:31–21:47']);
  });

  test('carry on where one statement both cancels a part and continues the rest', async () => {
    const rows = [polygonRow('21:00', '21:20'), polygonRow('21:20', '22:00'), polygonRow('21:20', '21:20')];
    expect(times((await ask(rows)).warnings)).toEqual(['21:00–21:20', '21:20–22:00']);
  });

  test('never outlive the warning', async () => {
    const stretched = polygonRow('21:20', '2015-06-06T02:54:00Z', { expire: '22:00' });
    expect((await ask([stretched])).warnings[0].expiresMs).toBe(at('22:00'));
  });

  test('stay one warning across New Year, and link to the year it began', async () => {
    const expire = '2016-01-01T00:15:00Z';
    const { warnings } = await ask([
      polygonRow('2015-12-31T23:50:00Z', expire, { expire }),
      polygonRow('2016-01-01T00:00:00Z', expire, { expire, vtec_year: 2016 }),
    ]);
    expect(times(warnings)).toEqual(['23:50–00:00', '00:00–00:15']);
    expect(warnings[1].archiveUrl).toBe(
      'https://mesonet.agron.iastate.edu/vtec/?year=2015&wfo=KOUN&phenomena=TO&significance=W&eventid=0028&tab=textdata&update=201601010000',
    );
  });

  test.each([
    ['HFO', 'PHFO'],
    ['JSJ', 'TJSJ'],
  ])('from %s link to the archive as %s', async (wfo, callSign) => {
    const { warnings } = await ask([polygonRow('21:20', '22:00', { wfo })]);
    expect(query(warnings[0].archiveUrl).wfo).toBe(callSign);
  });

  test('leave floods out, even unreadable ones', async () => {
    const flood = { ...polygonRow('21:00', '22:00', { phenomena: 'FA' }), geometry: null };
    expect((await ask([flood])).warnings).toEqual([]);
  });

  test.each([
    ['TO', 'CONSIDERABLE', { kind: 'tornado', pds: true, emergency: false }],
    ['TO', 'CATASTROPHIC', { kind: 'tornado', emergency: true }],
    ['SV', 'CONSIDERABLE', { kind: 'severe', pds: false, emergency: false }],
    ['SV', 'DESTRUCTIVE', { kind: 'severe', pds: false, emergency: false }],
  ])('read a %s warning’s %s tag for what it means there', async (phenomena, damagetag, tags) => {
    expect((await ask([polygonRow('21:20', '22:00', { phenomena, damagetag })])).warnings).toMatchObject([
      tags,
    ]);
  });
});

describe('a warning’s text', () => {
  async function textFrom(result, row = {}) {
    const { http, feeds, warnings } = await ask([polygonRow('21:20', '22:00', row)]);
    http.on(/nwstext\/201505062120-KOUN-WFUS54-TOROUN\?nolimit=true/, result);
    return feeds.read(warningTextFeed, warnings[0]);
  }

  test('is its own where two products share an id, without control characters', async () => {
    const { value } = await textFrom({
      status: 200,
      body: product(27, 'Not this.') + product(28, 'Take cover.'),
    });
    expect(value).toMatch(/^WFUS54 KOUN 062120\n.*0028.*\n\nTake cover\.\n\n\$\$$/);
  });

  test.each([
    ['the archive lacks it', { status: 404, body: '{"detail":"Product not found."}' }, {}],
    ['only another warning’s comes back', { status: 200, body: product(27, 'Not this.') }, {}],
    ['the row names no product', { status: 422, body: '' }, { product_id: null }],
  ])('is not on record where %s', async (_when, result, row) => {
    expect(await textFrom(result, row)).toMatchObject({ status: 'fresh', value: null });
  });

  test.each([
    { status: 503, body: '"Service Unavailable"' },
    { status: 200, body: '<!DOCTYPE html><title>Sign in to Wi-Fi</title>' },
    { status: 200, body: 'WFUS54 KOUN 062120 Take co' },
  ])('is not given up for lost after a reply of $status $body', async result => {
    expect((await textFrom(result)).status).toBe('failed');
  });
});
