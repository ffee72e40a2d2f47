import { useMemo } from 'react';
import type { Feed } from '../../../api/feeds/feed';
import type { Download } from '../../../store/persistence/downloadRecords';
import { useFeed, type LiveReading } from '../hooks/useFeed';
import { useDownload } from './useDownload';

/** Reads a value from a tornado's download, and asks the feed only where `pick` finds none there. */
export function useDownloadFirst<Subject, Value>(
  eventId: string | undefined,
  pick: (download: Download) => Value | undefined,
  feed: Feed<Subject, Value>,
  subject: Subject | null,
): LiveReading<Value> {
  const download = useDownload(eventId);
  const value = download ? pick(download) : undefined;
  const live = useFeed(feed, download !== undefined && value === undefined ? subject : null);
  const stored = useMemo(
    () =>
      download && value !== undefined
        ? { status: 'fresh' as const, value, fetchedAtMs: download.savedAtMs }
        : null,
    [download, value],
  );
  return { ...live, state: stored ?? live.state };
}
