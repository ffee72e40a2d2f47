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
  build: { outDir: '../out/web', emptyOutDir: true },
}));
