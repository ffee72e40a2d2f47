import { historicWarningsFeed } from '../../../api/feeds/historicWarningFeeds';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import type { TornadoEvent } from '../../../utils/tornadoes/tornado';
import { useDownloadFirst } from '../downloads/useDownloadFirst';
import type { LiveReading } from '../hooks/useFeed';

/** The warnings along a tornado's path, oldest first. It fails as `notCovered` where polygons are not on record. */
export function useHistoricWarnings(event: TornadoEvent | null): LiveReading<HistoricWarning[]> {
  return useDownloadFirst(event?.id, ({ warnings }) => warnings ?? undefined, historicWarningsFeed, event);
}
