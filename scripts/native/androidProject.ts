import { APP_ID, SCHEME_NAME } from './appIdentity';
import { textOf, type Check, type NativeTree } from './nativeTree';
import { captures, lacking, unless } from './problems';

const REQUIRED_TEXT = {
  'android/app/build.gradle': [`namespace "${APP_ID}"`, `applicationId "${APP_ID}"`],
  'android/app/src/main/AndroidManifest.xml': [
    'android:allowBackup="false"',
    `android:scheme="${SCHEME_NAME}"`,
    '"android.app.shortcuts"',
    '"android.appwidget.action.APPWIDGET_CONFIGURE"',
    '"android.appwidget.action.APPWIDGET_UPDATE"',
    '"android.appwidget.provider"',
    '"android.intent.action.TTS_SERVICE"',
    '"android.permission.ACCESS_COARSE_LOCATION"',
  ],
};

/** As "type/name", such as "string/app_name". */
function definedResources(tree: NativeTree, xml: string): string[] {
  return [
    ...captures(tree.paths.join('\n'), /\/res\/([\w-]+\/\w+)\./g).map(file => file.replace(/-.*\//, '/')),
    ...[...xml.matchAll(/<(string|color|style) name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`),
    ...captures(xml, /@\+(id\/\w+)/g),
  ];
}

function usedResources(xml: string, kotlin: string): string[] {
  const inXml = captures(xml, /[">]@(\w+\/[\w.]+)/g).filter(
    name => !name.startsWith('style/Theme.AppCompat'),
  );
  return [
    ...inXml,
    ...captures(kotlin, /(?<!android\.)\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
  ];
}

function namedClasses(xml: string): string[] {
  return [
    ...captures(xml, /android:name="(\.[\w.]+)"/g).map(name => APP_ID + name),
    ...captures(xml, /android:(?:targetClass|configure)="([\w.]+)"/g),
  ];
}

export const checkAndroidProject: Check = tree => {
  const xml = textOf(tree, '.xml');
  const classes = captures(tree.paths.join('\n'), /\/java\/(.+)\.kt/g).map(path => path.replaceAll('/', '.'));
  return [
    ...Object.entries(REQUIRED_TEXT).flatMap(([path, texts]) =>
      texts.flatMap(text => unless(tree.read(path).includes(text), `${path} lacks ${text}`)),
    ),
    ...lacking('The Android app', [APP_ID], captures(xml, /android:targetPackage="(.*?)"/g)),
    ...lacking('The Android app', classes, namedClasses(xml)),
    ...lacking('The Android app', definedResources(tree, xml), usedResources(xml, textOf(tree, '.kt'))),
  ];
};
