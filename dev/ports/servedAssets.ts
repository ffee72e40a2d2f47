import type { Assets } from '../../src/api/ports';

/** A wide search asks for dozens of shards at once, and the map page would wait behind them for a connection. */
const priorityOf = (name: string): RequestPriority => (name.startsWith('archive/') ? 'low' : 'high');

export const servedAssets: Assets = {
  read: async name =>
    (await fetch(`/built/${name}.json`, { priority: priorityOf(name) })).json() as Promise<string>,
};
