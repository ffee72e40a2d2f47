import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fetched, Reading, ReadingState } from '../utils/time/reading';

export interface ReadingEntry<Value = unknown> {
  state: ReadingState<Value>;
  isChecking: boolean;
  /** When the last check ended, well or badly. */
  checkedAtMs: number | null;
}

export const NEVER_CHECKED: ReadingEntry<never> = {
  state: { status: 'loading' },
  isChecking: false,
  checkedAtMs: null,
};

/** Keyed as the cache is, so a slow reply for one place cannot land under another. */
const initialState: Record<string, ReadingEntry> = {};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    checkStarted(readings, { payload: key }: PayloadAction<string>) {
      readings[key] = { ...(readings[key] ?? NEVER_CHECKED), isChecking: true };
    },
    cachedValueFound(readings, { payload }: PayloadAction<{ key: string; cached: Fetched<unknown> }>) {
      const entry = readings[payload.key];
      if (entry?.state.status === 'loading') entry.state = { status: 'unconfirmed', ...payload.cached };
    },
    checkEnded(
      readings,
      { payload }: PayloadAction<{ key: string; reading: Reading<unknown>; atMs: number }>,
    ) {
      readings[payload.key] = { state: payload.reading, isChecking: false, checkedAtMs: payload.atMs };
    },
  },
});

export const { checkStarted, cachedValueFound, checkEnded } = readingsSlice.actions;
