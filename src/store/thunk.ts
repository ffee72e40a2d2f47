import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Sources } from '../api/createSources';
import type { Ports } from '../api/ports';
import type { RootState } from './rootReducer';

export type ThunkServices = Ports & Sources;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;

/** What a watcher of the store needs. */
export interface WatchedStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}
