import { checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';
import { checkKotlinKeys, checkMirroredTypes } from './mirroredTypes';
import { readNativeTree } from './nativeTree';
import { checkSharedNames } from './sharedNames';
import { checkSyntax } from './syntax';

const tree = readNativeTree();

const withEdit = (fileName, before, after) => ({
  ...tree,
  read: path => (path.endsWith(fileName) ? tree.read(path).replace(before, after) : tree.read(path)),
});

// prettier-ignore
test.each([
  ['a missing Swift brace', checkSyntax, 'PendingLink.swift', /}\n$/, '', /PendingLink.swift.*syntax error/],
  ['a missing Kotlin bracket', checkSyntax, 'Speaker.kt', '"answer")', '"answer"', /Speaker.kt.*syntax error/],
  ['an unclosed XML tag', checkSyntax, 'shortcuts.xml', '</shortcut>', '', /shortcuts.xml/],
  ['a plist key with no value', checkSyntax, 'Watch/Info.plist', '<true/>', '', /Info.plist/],
  ['a wrong bundle id', checkIosProject, 'pbxproj', 'stormwake.widgets', 'other.widgets', /bundle id/],
  ['a wrong companion app', checkIosProject, 'Watch/Info.plist', 'app.stormwake', 'app.other', /WKCompanion/],
  ['a wrong app group', checkIosProject, '.entitlements', 'group.app', 'group.org', /application-groups/],
  ['a reference to no file', checkIosProject, 'pbxproj', 'path = Palette.swift', 'path = Gone.swift', /Gone.swift/],
  ['a type from another target', checkIosProject, 'PhoneLink.swift', 'GlanceCard.', 'GlanceEngine.', /Watch lacks GlanceEngine/],
  ['an archive left out of the app', checkIosProject, 'pbxproj', 'glance archive', 'glance', /copy phase lacks archive/],
  ['an unlisted font', checkIosProject, 'Stormwake/Info.plist', 'Inter-Bold', 'Inter', /Inter-Bold.ttf/],
  ['backup turned on', checkAndroidProject, 'Manifest.xml', 'Backup="false"', 'Backup="true"', /allowBackup/],
  ['a renamed view', checkAndroidProject, 'widget_card.xml', 'id/note', 'id/footer', /lacks id\/note/],
  ['a receiver with no class', checkAndroidProject, 'Manifest.xml', 'ConditionsWidget', 'Gone', /glance.Gone/],
  ['a field that only TypeScript has', checkMirroredTypes, 'glanceCard.ts', 'link:', 'wind: string; link:', /swift lacks wind/],
  ['a Swift field that refuses null', checkMirroredTypes, 'GlanceCard.swift', 'score: String?', 'score: String', /lacks score\?/],
  ['a misspelled Kotlin key', checkKotlinKeys, 'GlanceCard.kt', '"note"', '"notes"', /note from "notes"/],
  ['a renamed task', checkSharedNames, 'index.js', "'WriteWidgetCards'", "'Cards'", /Android app lacks Cards/],
])('the native checks find %s', (_fault, check, fileName, before, after, problem) => {
  expect(check(withEdit(fileName, before, after))).toContainEqual(expect.stringMatching(problem));
});
