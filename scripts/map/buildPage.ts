import { build, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import type { BasemapShapes } from '../../src/screens/shared/map/basemapFormat';
import type { EmbeddedName } from '../../src/screens/shared/map/page/embeddedText';
import { toAscii } from './toAscii';

const PAGE_FOLDER = 'src/screens/shared/map/page';

async function bundle(entry: string, options?: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    ...options,
    write: false,
  });
  return toAscii(outputFiles.map(file => file.text).join(''));
}

function embed(name: EmbeddedName, text: string): string {
  return `<script type="text/plain" id="${name}">${text}</script>`;
}

/** The whole map page as one document, in which no script can run but its own. */
export async function buildPage(outline: BasemapShapes): Promise<string> {
  const [script, worker, style] = await Promise.all([
    bundle(`${PAGE_FOLDER}/main.ts`, { globalName: 'mapPage' }),
    bundle('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    bundle(`${PAGE_FOLDER}/page.css`, { loader: { '.woff2': 'dataurl' } }),
  ]);
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    '<!doctype html><html lang="en"><head>',
    `<meta http-equiv="Content-Security-Policy" content="script-src 'sha256-${scriptHash}' blob:">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${style}</style></head><body>`,
    embed('worker', worker),
    embed('outline', JSON.stringify(outline)),
    `<script>${script}</script></body></html>`,
  ].join('');
}
