import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { extname } from 'node:path';
import { parse as parsePlist } from 'plist';
import type { Check } from './nativeTree';

registerDynamicLanguage({ kotlin, swift });

export type Language = 'swift' | 'kotlin' | 'TypeScript';

export function syntaxTree(language: Language, code: string): SgNode {
  return parse(language, code).root();
}

/** The parser stands an empty leaf in for a missing bracket, and calls that no error. */
function faults(node: SgNode): SgNode[] {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node] : node.children().flatMap(faults);
}

function checkCode(language: Language, code: string): void {
  const [fault] = faults(syntaxTree(language, code));
  if (fault) throw new Error(`syntax error on line ${fault.range().start.line + 1}`);
}

function checkXml(text: string): void {
  const result = XMLValidator.validate(text);
  if (result !== true) throw new Error(`${result.err.msg} (line ${result.err.line})`);
}

function checkPlist(text: string): void {
  checkXml(text);
  parsePlist(text);
}

const PARSERS: Partial<Record<string, (text: string) => unknown>> = {
  '.swift': code => checkCode('swift', code),
  '.kt': code => checkCode('kotlin', code),
  '.json': JSON.parse,
  '.xml': checkXml,
  '.storyboard': checkXml,
  '.xcscheme': checkXml,
  '.plist': checkPlist,
  '.entitlements': checkPlist,
  '.xcprivacy': checkPlist,
};

export const checkSyntax: Check = tree =>
  tree.paths.flatMap(path => {
    try {
      PARSERS[extname(path)]?.(tree.read(path));
      return [];
    } catch (error) {
      return [`${path}: ${String(error)}`];
    }
  });
