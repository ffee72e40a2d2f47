import type { Plugin } from 'vite';

export const recordedWarningsPlugin: Plugin = { name: 'recorded-warnings' };
