import { buildSync } from 'esbuild';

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
    metafile: true,
    write: false,
  });
  return { code: outputFiles.map(file => file.text).join(''), modules: Object.keys(metafile.inputs) };
}
