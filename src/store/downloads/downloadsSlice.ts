import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SourceFailure } from '../../utils/time/reading';
import type { DownloadSummary } from '../persistence/downloadRecords';

export type DownloadProblem = SourceFailure['kind'] | 'notSaved' | 'damaged';

export type DownloadState =
  /** `attempt` tells this try from an earlier one that was canceled and is still winding down. */
  | { status: 'running'; attempt: string; progress: number }
  | { status: 'saved'; summary: DownloadSummary }
  | { status: 'failed'; problem: DownloadProblem };

interface Downloads {
  /** Storage is first read when a screen asks, not at launch. */
  listing: 'unread' | 'reading' | 'read';
  byId: Partial<Record<string, DownloadState>>;
}

const initialState: Downloads = { listing: 'unread', byId: {} };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    listingStarted(downloads) {
      downloads.listing = 'reading';
    },
    downloadsListed(downloads, { payload: summaries }: PayloadAction<DownloadSummary[]>) {
      downloads.listing = 'read';
      for (const summary of summaries) downloads.byId[summary.record.id] ??= { status: 'saved', summary };
    },
    downloadProgressed(
      { byId },
      { payload }: PayloadAction<{ id: string; attempt: string; progress: number }>,
    ) {
      byId[payload.id] = { status: 'running', attempt: payload.attempt, progress: payload.progress };
    },
    downloadSaved({ byId }, { payload: summary }: PayloadAction<DownloadSummary>) {
      byId[summary.record.id] = { status: 'saved', summary };
    },
    downloadFailed({ byId }, { payload }: PayloadAction<{ id: string; problem: DownloadProblem }>) {
      byId[payload.id] = { status: 'failed', problem: payload.problem };
    },
    downloadRemoved({ byId }, { payload: id }: PayloadAction<string>) {
      delete byId[id];
    },
    downloadsCleared(downloads) {
      downloads.byId = {};
    },
  },
});

export const {
  listingStarted,
  downloadsListed,
  downloadProgressed,
  downloadSaved,
  downloadFailed,
  downloadRemoved,
  downloadsCleared,
} = downloadsSlice.actions;
