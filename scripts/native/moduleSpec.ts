import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { textOf, type Check } from './nativeTree';
import { captures, lacking, unless } from './problems';

const CODEGEN = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const OUTPUT = 'out/codegen';

function generated(fileName: string): string {
  const path = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).find(file =>
    file.endsWith(fileName),
  );
  return path === undefined ? '' : readFileSync(join(OUTPUT, path), 'utf8');
}

/** "readShared:resolve:reject:" for each method that an Objective-C file defines. */
function selectorsIn(code: string): string[] {
  return captures(code, /^- \(void\)([^{]+)/gm).map(
    heading => captures(heading, /(\w+:)\(/g).join('') || heading.trim(),
  );
}

/** "speak(sentence: String)" for Java's "speak(String sentence)". */
const asKotlin = (javaSignature: string): string => javaSignature.replace(/(\w+) (\w+)/g, '$2: $1');

/** Runs React Native's codegen on the module's spec, and looks for each method that it asks for. */
export const checkModuleSpec: Check = tree => {
  rmSync(OUTPUT, { recursive: true, force: true });
  execFileSync(process.execPath, [CODEGEN, '-p', '.', '-t', 'all', '-o', OUTPUT]);
  const selectors = captures(generated('StormwakeSpec-generated.mm'), /@selector\((.+?)\)/g);
  const methods = captures(generated('NativeGlanceSpec.java'), /abstract \w+ (\w+\(.*\));/g).map(asKotlin);
  return [
    ...unless(selectors.length > 0 && methods.length > 0, 'Codegen found no methods in NativeGlance.ts'),
    ...lacking('RCTNativeGlance.mm', selectorsIn(textOf(tree, 'RCTNativeGlance.mm')), selectors),
    ...lacking(
      'GlanceModule.kt',
      captures(textOf(tree, 'GlanceModule.kt'), /override fun (\w+\(.*\))/g),
      methods,
    ),
  ];
};
