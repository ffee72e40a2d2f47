import { configureStore, type Store } from '@reduxjs/toolkit';
import { loadUserState } from './persistence/loadUserState';
import { saveUserState } from './persistence/saveUserState';
import { rootReducer, type RootState } from './rootReducer';
import { syncSurfaces } from './syncSurfaces';
import type { ThunkServices, WatchedStore } from './thunk';

export type AppStore = WatchedStore & Store<RootState>;

/** Starts a store from what the user has saved, and keeps storage and the widgets in step with it. */
export async function openStore(services: ThunkServices): Promise<AppStore> {
  const { storage, locale, clock } = services;
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await loadUserState(storage, locale.region),
    // The two development checks would walk every polygon of every reading on each action.
    middleware: defaults =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
  saveUserState(store, storage, clock);
  syncSurfaces(store, services);
  return store;
}
