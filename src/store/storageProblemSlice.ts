import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageProblem = 'writeFailed' | 'unreadable';

export const storageProblemSlice = createSlice({
  name: 'storageProblem',
  initialState: (): StorageProblem | null => null,
  reducers: {
    storageFailed: (_problem, { payload }: PayloadAction<StorageProblem>) => payload,
    storageProblemDismissed: () => null,
  },
});

export const { storageFailed, storageProblemDismissed } = storageProblemSlice.actions;
