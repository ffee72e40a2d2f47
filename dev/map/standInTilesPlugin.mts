import type { Plugin } from 'vite';

export const standInTilesPlugin: Plugin = { name: 'stand-in-tiles' };
