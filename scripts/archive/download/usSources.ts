import Papa from 'papaparse';
import { FIRST_YEAR } from '../../../src/utils/tornadoes/recordCoverage';
import { readSpc } from '../importers/spc';
import { lastSpcYear, MIRROR_FOLDERS, nceiEditions } from '../mirror';
import { NCEI_TORNADO, readSegments } from '../ncei/segment';
import { readGrid } from '../table/readGrid';
import { toSourceFile, type SourceFile } from '../table/sourceFile';
import type { DownloadCache } from './downloadCache';
import { Refusal, type Download } from './downloader';

const SPC_FOLDER = 'https://www.spc.noaa.gov/wcm/data/';
const OLDEST_SPC_EDITION = 2025;

const NCEI_FOLDER = 'https://www.ncei.noaa.gov/pub/data/swdi/stormevents/csvfiles/';
/** Saved last, so a fresh copy means that the recent years are all in. */
const NCEI_LISTING_PATH = 'data/ncei/listing.html.gz';

/** SPC's folder has no listing, so editions are tried from last year's back. */
export async function downloadSpc(download: Download, cache: DownloadCache): Promise<void> {
  const nameOf = (year: number | null): string => `1950-${year}_actual_tornadoes.csv`;
  const pathOf = (year: number | null): string => `${MIRROR_FOLDERS.spc}/${nameOf(year)}.gz`;
  if (cache.isFresh(pathOf(lastSpcYear(cache.mirror)))) return;

  for (let year = new Date().getFullYear() - 1; ; year--) {
    try {
      const url = SPC_FOLDER + nameOf(year);
      return cache.save(pathOf(year), toSourceFile(url, await download(url)), readSpc);
    } catch (error) {
      if (!(error instanceof Refusal && error.isFinal) || year <= OLDEST_SPC_EDITION) throw error;
    }
  }
}

/** Link texts can be cut short, so the names are taken from the links themselves. */
function listedFiles({ name, text }: SourceFile): string[] {
  const names = text.match(/StormEvents_details[^"<]*\.gz(?=")/g);
  if (names === null) throw new Error(`${name}: no details file is listed`);
  return names;
}

/** Tornadoes are about one row in forty, and every later build would have to read the rest again. */
function tornadoRows(file: SourceFile): SourceFile {
  const { header, records } = readGrid(file);
  const typeAt = header.indexOf(NCEI_TORNADO.column);
  const kept = records.filter(
    record => record[typeAt] === NCEI_TORNADO.value || record.length !== header.length,
  );
  return { name: file.name, text: Papa.unparse([header, ...kept]) };
}

/** An edition never changes under its name, so each is fetched once. */
export async function downloadNcei(
  download: Download,
  cache: DownloadCache,
  wantsOlderYears: boolean,
): Promise<void> {
  const lastYear = lastSpcYear(cache.mirror);
  if (lastYear === null || (cache.isFresh(NCEI_LISTING_PATH) && !wantsOlderYears)) return;
  const listing = toSourceFile(NCEI_FOLDER, await download(NCEI_FOLDER));
  const listed = listedFiles(listing);
  const older = wantsOlderYears ? nceiEditions(listed, FIRST_YEAR, lastYear) : [];
  const pathOf = (name: string): string => `${MIRROR_FOLDERS.ncei}/${name}`;
  const names = [...nceiEditions(listed, lastYear + 1), ...older].filter(name => !cache.has(pathOf(name)));

  for (const [at, name] of names.entries()) {
    console.log(`Downloading NCEI file ${at + 1} of ${names.length}`);
    const url = NCEI_FOLDER + name;
    cache.save(pathOf(name), tornadoRows(toSourceFile(url, await download(url))), readSegments);
  }
  cache.save(NCEI_LISTING_PATH, listing, listedFiles);
}
