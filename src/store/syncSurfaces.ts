import type { ThunkServices, WatchedStore } from './thunk';

export function syncSurfaces(_store: WatchedStore, _services: ThunkServices): void {}
