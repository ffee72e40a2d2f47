import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The answer to an `ask` link, kept for as long as the screen that it opened is showing. */
export interface ShownAnswer {
  sentence: string;
  routeName: string | undefined;
  givenAtMs: number;
}

export const answerSlice = createSlice({
  name: 'answer',
  initialState: (): ShownAnswer | null => null,
  reducers: {
    answerGiven: (_answer, { payload }: PayloadAction<ShownAnswer>) => payload,
    answerDismissed: () => null,
  },
});

export const { answerGiven, answerDismissed } = answerSlice.actions;
