import { runCommand } from '../../assets/command';
import { writeWholeFile } from '../../assets/writeAssets';
import { openArchiveSource } from '../archiveSource';
import { compileArchive } from '../compileArchive';
import { missingParts } from '../mirror';
import { Tally } from '../Tally';
import { notableTexts } from './notableTexts';
import { readNotable } from './readNotable';

runCommand(async () => {
  const { files, remedy } = await openArchiveSource({ isForStore: true, mayDownload: true });
  if (missingParts(files).length > 0) throw new Error(`Some sources are missing. ${remedy}.`);

  const tally = new Tally();
  const notable = readNotable(tally);
  const [problem] = tally.lines();
  if (problem !== undefined) throw new Error(`Nothing was written, so as to lose no row. ${problem}`);

  const archive = compileArchive(files, notable, tally);
  const ids = new Set(archive.events.map(event => event.id));
  const lost = notable.tornadoes.find(({ id, name }) => name !== null && !ids.has(id));
  if (lost) throw new Error(`No tornado has the id ${lost.id} now. Give ${lost.name} its new one first.`);

  for (const [path, text] of Object.entries(notableTexts(archive, notable.outbreaks))) {
    writeWholeFile(path, text);
    console.log(`Wrote ${path}`);
  }
});
