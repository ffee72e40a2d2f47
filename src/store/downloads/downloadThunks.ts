import { nanoid } from '@reduxjs/toolkit';
import { toFailure } from '../../api/transport/SourceError';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import type { Download } from '../persistence/downloadRecords';
import { eraseDownloads, listDownloads, readDownload, writeDownload } from '../persistence/downloadStorage';
import { storageFailed } from '../storageProblemSlice';
import type { AppThunk } from '../thunk';
import {
  downloadFailed,
  downloadProgressed,
  downloadRemoved,
  downloadSaved,
  downloadsCleared,
  downloadsListed,
  listingStarted,
  type DownloadState,
} from './downloadsSlice';
import { gatherDownload } from './gatherDownload';

/** Reads the list of downloads, once. */
export function loadDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (getState().downloads.listing !== 'unread') return;
    dispatch(listingStarted());
    const summaries = await listDownloads(storage).catch(() => null);
    if (summaries === null) dispatch(storageFailed('unreadable'));
    dispatch(downloadsListed(summaries ?? []));
  };
}

/** A tornado's download, if it has one. A damaged one stops counting as downloaded. */
export function openDownload(id: string): AppThunk<Promise<Download | null>> {
  return async (dispatch, _getState, { storage }) => {
    const download = await readDownload(storage, id);
    if (download === 'damaged') dispatch(downloadFailed({ id, problem: 'damaged' }));
    return typeof download === 'string' ? null : download;
  };
}

/** Stores a tornado with its warnings and their texts, all or nothing. Removing it meanwhile cancels that. */
export function startDownload(event: TornadoEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { id } = event;
    const attempt = nanoid();
    const current = (): DownloadState | undefined => getState().downloads.byId[id];
    const isWanted = (state = current()): boolean => state?.status === 'running' && state.attempt === attempt;

    dispatch(downloadProgressed({ id, attempt, progress: 0 }));
    try {
      const download = await gatherDownload(event, services, progress => {
        if (!isWanted()) throw new Error('The download was canceled');
        dispatch(downloadProgressed({ id, attempt, progress }));
      });
      const summary = await writeDownload(services.storage, download).catch(() => null);
      if (isWanted())
        dispatch(summary ? downloadSaved(summary) : downloadFailed({ id, problem: 'notSaved' }));
      else if (current() === undefined) await eraseDownloads(services.storage, id);
    } catch (error) {
      if (isWanted()) dispatch(downloadFailed({ id, problem: toFailure(error).kind }));
    }
  };
}

/** Erases what the store has already let go of. Whatever storage will not give up is listed again. */
function erase(onlyId?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      await eraseDownloads(storage, onlyId);
    } catch {
      dispatch(storageFailed('writeFailed'));
      dispatch(downloadsListed(await listDownloads(storage).catch(() => [])));
    }
  };
}

export function removeDownload(id: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(downloadRemoved(id));
    return dispatch(erase(id));
  };
}

export function removeAllDownloads(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(downloadsCleared());
    return dispatch(erase());
  };
}
