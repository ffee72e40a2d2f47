import { existsSync, readdirSync, readFileSync } from 'node:fs';

/** The project's files by their path from its root. A test hands in one with a fault in it. */
export interface NativeTree {
  /** Every file of the two native projects. */
  paths: string[];
  exists(path: string): boolean;
  read(path: string): string;
}

/** Returns the problems that it finds, each as one line. */
export type Check = (tree: NativeTree) => string[];

const BUILD_FOLDERS = ['Pods', 'build', 'DerivedData'];

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(entry => !BUILD_FOLDERS.includes(entry.name))
    .flatMap(entry =>
      entry.isDirectory() ? filesUnder(`${folder}/${entry.name}`) : [`${folder}/${entry.name}`],
    );
}

export function readNativeTree(): NativeTree {
  return {
    paths: ['ios', 'android/app/src'].flatMap(filesUnder),
    exists: existsSync,
    read: path => readFileSync(path, 'utf8'),
  };
}

/** The text of every native file with one of the endings. */
export function textOf(tree: NativeTree, ...endings: string[]): string {
  return tree.paths
    .filter(path => endings.some(ending => path.endsWith(ending)))
    .map(path => tree.read(path))
    .join('\n');
}
