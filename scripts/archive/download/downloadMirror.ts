import { errorMessage } from '../../assets/command';
import { downloadFeatures } from '../surveys/downloadFeatures';
import { parseSurveys } from '../surveys/parseSurveys';
import { SURVEY_LAYERS } from '../surveys/surveyFiles';
import { downloadEccc, downloadNtp } from './canadianSources';
import { createDownloadCache, type DownloadCache } from './downloadCache';
import type { Download } from './downloader';
import { downloadNcei, downloadSpc } from './usSources';

async function downloadSurveys(download: Download, cache: DownloadCache): Promise<void> {
  for (const { path, address, parameters } of SURVEY_LAYERS.filter(layer => !cache.isFresh(layer.path))) {
    const features = await downloadFeatures(url => download(url).then(String), address, parameters);
    const text = JSON.stringify({ type: 'FeatureCollection', features });
    cache.save(path, { name: address, text }, (file, tally) => parseSurveys([file], tally));
  }
}

/** Brings a mirror up to date from the agencies. One that fails spares the others, and the reasons are returned. */
export async function downloadMirror(
  mirror: string,
  download: Download,
  wantsOlderYears: boolean,
): Promise<string[]> {
  const cache = createDownloadCache(mirror);
  const failures = new Map<string, string[]>();
  const attempt = (source: string, work: Promise<void>): Promise<void> =>
    work.catch((error: unknown) => {
      const reason = errorMessage(error);
      failures.set(reason, [...(failures.get(reason) ?? []), source]);
    });

  await Promise.all([
    attempt('SPC', downloadSpc(download, cache)).then(() =>
      attempt('NCEI', downloadNcei(download, cache, wantsOlderYears)),
    ),
    attempt('ECCC', downloadEccc(download, cache)),
    attempt('NTP', downloadNtp(download, cache)),
    attempt('surveys', downloadSurveys(download, cache)),
  ]);
  return [...failures].map(
    ([reason, sources]) => `Could not download ${sources.sort().join(', ')}: ${reason}`,
  );
}
