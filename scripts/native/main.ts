import { checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';
import { checkKotlinKeys, checkMirroredTypes } from './mirroredTypes';
import { checkModuleSpec } from './moduleSpec';
import { readNativeTree, type Check } from './nativeTree';
import { checkSharedNames } from './sharedNames';
import { checkSyntax } from './syntax';

// None of these compiles anything, so a misspelled platform API passes them all.
const CHECKS: Record<string, Check> = {
  'Swift, Kotlin, XML and plist syntax': checkSyntax,
  'Xcode targets, files, ids and plists': checkIosProject,
  'Android manifest, ids and resources': checkAndroidProject,
  'Native fields against TypeScript': checkMirroredTypes,
  'Kotlin JSON keys': checkKotlinKeys,
  'Names shared with JavaScript': checkSharedNames,
  'Native module against its spec': checkModuleSpec,
};

const tree = readNativeTree();
for (const [title, check] of Object.entries(CHECKS)) {
  const problems = new Set(check(tree));
  console.log(`${problems.size === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.size > 0) process.exitCode = 1;
}
