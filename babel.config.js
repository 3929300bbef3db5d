module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // These shorten the prologue that Babel adds to each module.
      assumptions: {
        enumerableModuleMeta: true,
        noIncompleteNsImportDetection: true,
      },
      // Libraries log errors, whose messages can hold alert text.
      plugins: ['transform-remove-console'],
    },
  },
};
