import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { loadDownloads } from '../../../store/downloads/downloadThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { TornadoRecord } from '../../../utils/tornadoes/tornado';

/** Has the list of downloads read from storage, and tells whether that is done. */
export function useDownloadsListed(): boolean {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadDownloads()), [dispatch]);
  return useAppSelector(({ downloads }) => downloads.listing === 'read');
}

/** The downloaded tornadoes, latest first, and the room they take. */
export function useDownloads(): { events: TornadoRecord[]; sizeBytes: number } {
  useDownloadsListed();
  const summaries = useAppSelector(
    ({ downloads }) =>
      Object.values(downloads.byId).flatMap(state => (state?.status === 'saved' ? state.summary : [])),
    shallowEqual,
  );
  return useMemo(
    () => ({
      events: summaries.map(({ record }) => record).sort((a, b) => b.startTimeMs - a.startTimeMs),
      sizeBytes: summaries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    }),
    [summaries],
  );
}
