import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { recordedWarningsPlugin } from './dev/demo/iem/recordedWarningsPlugin.mts';
import { standInTilesPlugin } from './dev/map/standInTilesPlugin.mts';
import { workletsPlugin } from './dev/workletsPlugin.mts';

// Libraries ship their browser code in `.web` files. The app has none of its own.
const extensions = ['.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  publicDir: '../assets',
  plugins: [workletsPlugin, react(), standInTilesPlugin, recordedWarningsPlugin],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  // The icon font's table of 7,000 names loads faster as one JSON string.
  json: { namedExports: false },
  build: { outDir: '../out/web', emptyOutDir: true, chunkSizeWarningLimit: 1400 },
}));
