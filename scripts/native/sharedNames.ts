import { CONTEXT_FILE } from '../../src/api/glance/sharedContext';
import { appLink } from '../../src/utils/glance/appLink';
import { QUESTION_LINKS } from '../../src/utils/glance/questions';
import { textOf, type Check } from './nativeTree';
import { captures, lacking } from './problems';

/** Looks in each native project for the strings by which it must reach JavaScript. */
export const checkSharedNames: Check = tree => {
  const { name: componentName } = JSON.parse(tree.read('app.json')) as { name: string };
  const hostMethods = captures(tree.read('src/api/glance/glanceHost.ts'), /^ {2}(\w+)\(/gm);
  const headlessTasks = captures(tree.read('index.js'), /registerHeadlessTask\('(\w+)'/g);
  const askLinks = Object.keys(QUESTION_LINKS).map(path => appLink(['ask', path]));
  const stringsIn = (...endings: string[]): string[] => captures(textOf(tree, ...endings), /"(.*?)"/g);
  return [
    ...lacking('The iOS app', stringsIn('.swift'), [
      componentName,
      CONTEXT_FILE,
      ...hostMethods,
      ...Object.values(QUESTION_LINKS),
    ]),
    ...lacking('The Android app', stringsIn('.kt', 'shortcuts.xml'), [
      componentName,
      CONTEXT_FILE,
      ...headlessTasks,
      ...askLinks,
    ]),
  ];
};
