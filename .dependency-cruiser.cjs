const TEST_FILE = '\\.test\\.tsx?$';
const rule = (name, from, to) => ({
  name,
  severity: 'error',
  from: { ...from, pathNot: [TEST_FILE, ...(from.pathNot ?? [])] },
  to,
});

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('imports-resolve', {}, { couldNotResolve: true, dependencyTypesNot: ['type-only'] }),
    rule('src-has-four-folders', {}, { path: '^src/(?!(screens|store|api|utils)/|App\\.tsx$|glance\\.ts$)' }),
    rule('store-imports-no-screen', { path: '^src/store' }, { path: '^src/screens' }),
    rule('api-imports-only-utils', { path: '^src/api' }, { path: '^src/(screens|store)' }),
    rule(
      'utils-are-pure',
      { path: '^src/utils' },
      { path: '^src/(screens|store|api)|node_modules/(@?react|@reduxjs)' },
    ),
    rule('src-uses-no-node-module', { path: '^src' }, { dependencyTypes: ['core'] }),
    rule('src-ships-alone', { path: '^(src|index\\.js)' }, { path: '^(dev|test|scripts)/' }),
    rule(
      'only-the-phone-entry-imports-device',
      { pathNot: ['^index\\.js$', '^src/api/device'] },
      { path: '^src/api/device' },
    ),
    rule(
      'only-the-phone-entry-imports-built-assets',
      { pathNot: ['^index\\.js$'] },
      { path: '^assets/built' },
    ),
    rule(
      'no-sibling-screens',
      { path: '^src/screens/([^/]+)/', pathNot: ['^src/screens/navigation/'] },
      { path: '^src/screens/', pathNot: '^src/screens/($1|shared|navigation)/' },
    ),
    rule(
      'glance-has-no-ui',
      { path: '^src/glance\\.ts$' },
      { path: '^src/(screens|store)|node_modules/(@?react|@reduxjs)', reachable: true },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|^assets/built' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
