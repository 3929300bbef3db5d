const RELEASE_OPTIONS = {
  // These shorten the prologue that Babel adds to each module.
  assumptions: {
    enumerableModuleMeta: true,
    noIncompleteNsImportDetection: true,
  },
  // Libraries log errors, whose messages can hold alert text.
  plugins: ['transform-remove-console'],
};

module.exports = api => {
  // The preview is a production bundle too, but must keep its console output.
  const isPreview = api.caller(caller => caller?.platform === 'web');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    env: { production: isPreview ? {} : RELEASE_OPTIONS },
  };
};
