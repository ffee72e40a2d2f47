const { transformSync } = require('esbuild');

// Plain logic needs nothing from React Native's Babel preset, which is slow and makes slow code.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('x') ? 'tsx' : 'ts',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      sourcemap: 'both',
    }),
};
