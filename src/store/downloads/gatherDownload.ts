import type { Sources } from '../../api/createSources';
import { historicWarningsFeed, warningTextFeed } from '../../api/feeds/historicWarningFeeds';
import { lastValueOrThrow } from '../../api/feeds/valueOrThrow';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { hasPolygonsOnRecord } from '../../utils/replay/warnings/warningSearch';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import type { Download } from '../persistence/downloadRecords';

/** Hears how much is done, from 0 to 1. It stops the work by throwing. */
type OnProgress = (progress: number) => void;

async function gatherWarnings(
  event: TornadoEvent,
  { feeds }: Sources,
  onProgress: OnProgress,
): Promise<HistoricWarning[]> {
  const bare = lastValueOrThrow(await feeds.read(historicWarningsFeed, event));
  const whole: HistoricWarning[] = [];
  for (const warning of bare) {
    onProgress((whole.length + 1) / (bare.length + 1));
    whole.push({ ...warning, text: lastValueOrThrow(await feeds.read(warningTextFeed, warning)) });
  }
  return whole;
}

/** Rejects if any part cannot be had. What did arrive stays in the cache, so another try carries on from there. */
export async function gatherDownload(
  event: TornadoEvent,
  sources: Sources,
  onProgress: OnProgress,
): Promise<Download> {
  const warnings = hasPolygonsOnRecord(event) ? await gatherWarnings(event, sources, onProgress) : null;
  const narrative = await sources.archive.narrative(event.id);
  onProgress(1);
  return { event: { ...event, downloaded: true }, narrative, warnings, savedAtMs: sources.clock.nowMs() };
}
