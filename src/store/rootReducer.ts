import { combineSlices } from '@reduxjs/toolkit';
import { answerSlice } from './answerSlice';
import { downloadsSlice } from './downloads/downloadsSlice';
import { placesSlice } from './places/placesSlice';
import { readingsSlice } from './readingsSlice';
import { settingsSlice } from './settingsSlice';
import { storageProblemSlice } from './storageProblemSlice';

export const rootReducer = combineSlices(
  answerSlice,
  downloadsSlice,
  placesSlice,
  readingsSlice,
  settingsSlice,
  storageProblemSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
