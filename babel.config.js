module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro handles `import()` itself. Jest needs it turned into `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    // Leaves out the parts of Paper that the app does not use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
