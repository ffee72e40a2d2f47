import { buildSync } from 'esbuild';
import { toAscii } from '../map/toAscii';

export interface GlanceBundle {
  /** Defines the global `Glance`, with the exports of `src/glance.ts`. */
  code: string;
  /** The paths of the files that it was made from. */
  modules: string[];
}

export function bundleGlance(): GlanceBundle {
  const { outputFiles, metafile } = buildSync({
    entryPoints: ['src/glance.ts'],
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'Glance',
    target: 'safari17',
    // Otherwise valibot's unused emoji pattern is kept, and compiled at every run.
    supported: { 'regexp-unicode-property-escapes': true },
    metafile: true,
    write: false,
  });
  return {
    code: toAscii(outputFiles.map(file => file.text).join('')),
    modules: Object.keys(metafile.inputs),
  };
}
