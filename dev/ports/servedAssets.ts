import type { Assets } from '../../src/api/ports';

export const servedAssets: Assets = {
  read: async name => (await fetch(`/built/${name}.json`)).json() as Promise<string>,
};
