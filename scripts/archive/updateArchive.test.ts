import { serveAgencies } from '../../test/fakes/agencyServer';
import { scratchFolder, scratchProject } from '../../test/fakes/scratchProject';
import { SPC_PATH, spcFile, writeMirror } from '../../test/fixtures/archiveFiles';

const mirror = writeMirror(scratchFolder());

describe('over a complete archive', () => {
  const { archive, buildArchive } = scratchProject();
  const expectIntact = async () =>
    expect(await archive().manifest()).toMatchObject({ eventCount: 5, missing: [] });

  beforeAll(async () => {
    expect(await buildArchive({ ARCHIVE_SOURCE: mirror }, '--store')).toMatchObject({
      hasFailed: false,
      complaint: '',
    });
  });

  test('a second run does nothing', async () => {
    expect(await buildArchive({ ARCHIVE_SOURCE: mirror })).toEqual({
      hasFailed: false,
      output: '',
      complaint: '',
    });
  });

  test.each([
    ['yr,mo\n1999,5', 'no column "dy"'],
    [spcFile().text, 'it holds no tornado'],
  ])('a malformed file is named in one line, and changes nothing (%#)', async (text, cause) => {
    const broken = writeMirror(scratchFolder(), { [SPC_PATH]: text });
    const { hasFailed, complaint } = await buildArchive({ ARCHIVE_SOURCE: broken });
    expect(hasFailed).toBe(true);
    expect(complaint.trim().split('\n')).toEqual([expect.stringContaining(`${SPC_PATH}: ${cause}`)]);
    await expectIntact();
  });

  test('a mistyped source is refused', async () => {
    const { hasFailed, complaint } = await buildArchive({ ARCHIVE_SOURCE: 'agency' });
    expect([hasFailed, complaint]).toEqual([
      true,
      expect.stringMatching(/^ARCHIVE_SOURCE must be .*"agency"/),
    ]);
  });

  test('a poorer archive replaces it only when asked for', async () => {
    expect(await buildArchive({}, '--no-download')).toMatchObject({
      hasFailed: false,
      complaint: expect.stringContaining('Kept the fuller archive'),
    });
    await expectIntact();

    await buildArchive({ ARCHIVE_SOURCE: 'none' });
    expect((await archive().manifest()).missing).toContain('spc');
  });
});

test('a fresh clone gets the notable tornadoes while offline, and the rest on a retry', async () => {
  const { archive, buildArchive } = scratchProject();
  const agencies = await serveAgencies(mirror);
  agencies.intercept = (_path, response) => response.destroy();
  const offline = await buildArchive({ ARCHIVE_PROXY: agencies.address });
  expect(offline.hasFailed).toBe(false);
  expect(offline.complaint).toMatch(/^The archive is incomplete\. Missing: SPC, .*npm run assets.*$/m);
  expect(await archive().event('us-20130520-1956-3528n9763w')).toMatchObject({
    name: 'Moore, OK',
    rating: 'EF5',
  });

  agencies.intercept = () => false;
  await buildArchive({ ARCHIVE_PROXY: agencies.address });
  agencies.close();
  expect(await archive().manifest()).toMatchObject({ eventCount: 5, missing: ['narratives'] });
});

test('a store build refuses an incomplete archive', async () => {
  const { hasFailed, complaint } = await scratchProject().buildArchive({ ARCHIVE_SOURCE: 'none' }, '--store');
  expect([hasFailed, complaint]).toEqual([
    true,
    expect.stringMatching(/^A store build needs the whole archive/),
  ]);
});
