import { parse } from '@bacons/xcode/json';
import { posix } from 'node:path';
import type { NativeTree } from './nativeTree';

/** The fields that the checks read, of any kind of object in the project file. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  mainGroup?: string;
  target?: string;
  shellScript?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
  buildPhases?: string[];
  children?: string[];
  dependencies?: string[];
  files?: string[];
}

export interface XcodeTarget {
  name: string;
  /** What its phases compile, copy or embed: a source's path, or a product's name. */
  files: string[];
  /** The words of its script phases. */
  scriptWords: string[];
  dependencies: string[];
  /** For each build configuration. */
  settings: Partial<Record<string, string>>[];
}

/** Reads the Xcode project, and throws if it refers to an object that it does not hold. */
export function readXcodeProject(tree: NativeTree): { targets: XcodeTarget[]; sourcePaths: string[] } {
  const project = parse(tree.read('ios/Stormwake.xcodeproj/project.pbxproj'));
  const objects = project.objects as Partial<Record<string, ProjectObject>>;
  const pathsById = new Map<string | undefined, string>();

  function object(id = ''): ProjectObject {
    const found = objects[id];
    if (found === undefined) throw new Error(`The Xcode project has no object "${id}"`);
    return found;
  }

  function collectPaths(id: string | undefined, folder: string): void {
    const { path = '', sourceTree, children } = object(id);
    if (sourceTree !== '<group>' || path === 'Pods') return;
    if (children) children.forEach(child => collectPaths(child, posix.join(folder, path)));
    else pathsById.set(id, posix.join(folder, path));
  }

  const all = (ids: string[] = []): ProjectObject[] => ids.map(id => object(id));
  const describe = ({
    name = '',
    buildPhases,
    dependencies,
    buildConfigurationList,
  }: ProjectObject): XcodeTarget => ({
    name,
    files: all(buildPhases)
      .flatMap(phase => all(phase.files))
      .map(({ fileRef }) => pathsById.get(fileRef) ?? object(fileRef).path ?? ''),
    scriptWords: all(buildPhases).flatMap(phase => phase.shellScript?.split(/\s/) ?? []),
    dependencies: all(dependencies).map(({ target }) => object(target).name ?? ''),
    settings: all(object(buildConfigurationList).buildConfigurations).map(
      ({ buildSettings = {} }) => buildSettings,
    ),
  });

  collectPaths(object(project.rootObject).mainGroup, 'ios');
  const targets = all(Object.keys(objects)).filter(({ isa }) => isa === 'PBXNativeTarget');
  return { targets: targets.map(describe), sourcePaths: [...pathsById.values()] };
}
