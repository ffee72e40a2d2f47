import { textOf, type Check } from './nativeTree';
import { captures, lacking, unless } from './problems';
import { syntaxTree, type Language } from './syntax';

const TYPESCRIPT_FILES = [
  'src/utils/glance/glanceCard.ts',
  'src/utils/glance/answer.ts',
  'src/api/glance/glanceHost.ts',
  'src/api/glance/sharedContext.ts',
];

const MIRRORS = [
  {
    language: 'swift',
    ending: '.swift',
    types: ['GlanceCard', 'GlanceFrame', 'PlaceOption', 'Answer', 'HostRequest'],
    unused: [],
  },
  // The Android widget has no SF Symbol, no round size and no one-line size.
  {
    language: 'kotlin',
    ending: '.kt',
    types: ['GlanceCard', 'GlanceFrame', 'PlaceOption'],
    unused: ['symbol?', 'badge?', 'badgeDetail?', 'summary'],
  },
] as const;

const NODE_KINDS: Record<Language, { type: string; body: string; field: string }> = {
  TypeScript: { type: 'interface_declaration', body: 'interface_body', field: 'property_signature' },
  swift: { type: 'class_declaration', body: 'class_body', field: 'property_declaration' },
  kotlin: { type: 'class_declaration', body: 'primary_constructor', field: 'class_parameter' },
};

/** Gives the names of a type's fields, with "?" after those that may be null. */
function fieldReader(language: Language, code: string): (typeName: string) => string[] {
  const root = syntaxTree(language, code);
  const { type, body, field } = NODE_KINDS[language];
  return typeName => {
    const declaration = root.find({
      rule: { kind: type, has: { kind: 'type_identifier', regex: `^${typeName}$` } },
    });
    const fields =
      declaration?.findAll({ rule: { kind: field, inside: { kind: body } } }).map(node => node.text()) ?? [];
    return fields.map(text => `${captures(text, /(\w+):/g)[0]}${/(\?|\| null)$/.test(text) ? '?' : ''}`);
  };
}

export const checkMirroredTypes: Check = tree => {
  const ownFields = fieldReader('TypeScript', TYPESCRIPT_FILES.map(path => tree.read(path)).join('\n'));
  return MIRRORS.flatMap(({ language, ending, types, unused }) => {
    const nativeFields = fieldReader(language, textOf(tree, ending));
    return types.flatMap(type => [
      ...unless(ownFields(type).length > 0, `TypeScript lacks ${type}`),
      ...lacking(`${type} in ${language}`, [...nativeFields(type), ...unused], ownFields(type)),
      ...lacking(`${type} in TypeScript`, ownFields(type), nativeFields(type)),
    ]);
  });
};

/** Swift decodes a field by its name. Kotlin spells each key out again. */
export const checkKotlinKeys: Check = tree =>
  [...textOf(tree, 'GlanceCard.kt').matchAll(/(\w+) = \w+\.\w+\("(\w+)"\)/g)].flatMap(([, field, key]) =>
    unless(field === key, `Kotlin reads ${field} from "${key}"`),
  );
