import { basename } from 'node:path';
import { parse as parsePlist } from 'plist';
import { APP_ID, SCHEME_NAME } from './appIdentity';
import { textOf, type Check, type NativeTree } from './nativeTree';
import { captures, lacking, unless } from './problems';
import { readXcodeProject, type XcodeTarget } from './xcodeTargets';

interface ExpectedTarget {
  id: string;
  embeds: string[];
  /** The asset groups that a script phase copies into it. */
  assets: string[];
  /** Text that the value of each key of its Info.plist must hold. */
  info: Record<string, string>;
}

const APP_GROUP = `"group.${APP_ID}"`;
const WIDGET_INFO = { NSExtension: '"com.apple.widgetkit-extension"' };

const TARGETS: Record<string, ExpectedTarget> = {
  Stormwake: {
    id: APP_ID,
    embeds: ['StormwakeWidgets.appex', 'StormwakeWatch.app'],
    assets: ['glance', 'archive'],
    info: {
      CFBundleURLTypes: `["${SCHEME_NAME}"]`,
      NSLocationWhenInUseUsageDescription: 'location',
      UIApplicationSceneManifest: '.SceneDelegate"',
    },
  },
  StormwakeWidgets: { id: `${APP_ID}.widgets`, embeds: [], assets: ['glance'], info: WIDGET_INFO },
  StormwakeWatch: {
    id: `${APP_ID}.watchkitapp`,
    embeds: ['StormwakeWatchWidgets.appex'],
    assets: [],
    info: { WKApplication: 'true', WKCompanionAppBundleIdentifier: `"${APP_ID}"` },
  },
  StormwakeWatchWidgets: { id: `${APP_ID}.watchkitapp.widgets`, embeds: [], assets: [], info: WIDGET_INFO },
};

function checkPlist(
  tree: NativeTree,
  path: string | undefined,
  wanted: [key: string, text: string][],
): string[] {
  if (path === undefined) return ['A target has no Info.plist or no entitlements'];
  const values = parsePlist(tree.read(`ios/${path}`)) as Record<string, unknown>;
  return wanted.flatMap(([key, text]) =>
    unless(JSON.stringify(values[key] ?? null).includes(text), `${key} in ${path} lacks ${text}`),
  );
}

function checkTarget(
  tree: NativeTree,
  { name, files, scriptWords, dependencies, settings }: XcodeTarget,
  { id, embeds, assets, info }: ExpectedTarget,
): string[] {
  const fonts = files
    .filter(path => path.endsWith('.ttf'))
    .map<[string, string]>(path => ['UIAppFonts', basename(path)]);
  return [
    ...lacking(name, files, embeds),
    ...lacking(`${name}'s copy phase`, scriptWords, assets),
    ...lacking(
      `${name}'s list of dependencies`,
      dependencies,
      embeds.map(product => product.replace(/\..*/, '')),
    ),
    ...settings.flatMap(({ PRODUCT_BUNDLE_IDENTIFIER, INFOPLIST_FILE, CODE_SIGN_ENTITLEMENTS }) => [
      ...unless(PRODUCT_BUNDLE_IDENTIFIER === id, `${name}'s bundle id is not ${id}`),
      ...checkPlist(tree, INFOPLIST_FILE, [...Object.entries(info), ...fonts]),
      ...checkPlist(tree, CODE_SIGN_ENTITLEMENTS, [['com.apple.security.application-groups', APP_GROUP]]),
    ]),
  ];
}

/** A target that uses one of our Swift types must also compile the file that declares it. */
function checkMembership(tree: NativeTree, { name, files }: XcodeTarget): string[] {
  const declaredIn = (code: string): string[] => captures(code, /\b(?:class|struct|enum) ([A-Z]\w+)/g);
  const ours = declaredIn(textOf(tree, '.swift'));
  const code = textOf({ ...tree, paths: files.filter(path => tree.exists(path)) }, '.swift').replace(
    /\/\/ .*/g,
    '',
  );
  return lacking(
    name,
    declaredIn(code),
    captures(code, /\b([A-Z]\w+)/g).filter(word => ours.includes(word)),
  );
}

export const checkIosProject: Check = tree => {
  const { targets, sourcePaths } = readXcodeProject(tree);
  return [
    ...sourcePaths.flatMap(path =>
      unless(tree.exists(path), `The Xcode project lists ${path}, which is missing`),
    ),
    ...lacking(
      'The Xcode project',
      targets.flatMap(target => target.files),
      tree.paths.filter(path => /\.(swift|mm)$/.test(path)),
    ),
    ...unless(
      textOf(tree, 'SharedContainer.swift').includes(APP_GROUP),
      `SharedContainer lacks ${APP_GROUP}`,
    ),
    ...Object.entries(TARGETS).flatMap(([name, expected]) => {
      const target = targets.find(candidate => candidate.name === name);
      return target
        ? [...checkTarget(tree, target, expected), ...checkMembership(tree, target)]
        : [`The Xcode project lacks ${name}`];
    }),
  ];
};
