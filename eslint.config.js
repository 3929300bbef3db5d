const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  'axios',
  'react-native-background-fetch',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-notify-kit',
  'react-native-skeleton-placeholder',
  'react-native-vision-camera*',
  'socket.io-client',
  'uuid',
];

const devImports = {
  regex: '(^|/)(dev|__tests__)/|^react-native-web|^react-dom',
  message: 'Release code must not import development code.',
};
const deviceLibraryImports = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/adapters may import a device or network library.',
};
const reactImports = {
  regex: '^(@?react|lucide-react|zustand$)',
  message: 'This layer must run without React and React Native.',
};

const UI_LAYERS = ['components', 'hooks', 'navigation', 'screens', 'theme'];

function createLayerRule(files, forbiddenLayers, forbiddenLibraries) {
  const layerImports = {
    regex: `^\\.(.*/)(${forbiddenLayers.join('|')})(/|$)`,
    message: `This layer must not import ${forbiddenLayers.join(', ')}.`,
  };
  const patterns = [devImports, layerImports, ...forbiddenLibraries];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    languageOptions: { globals: globals.es2024 },
    rules: { 'react-native/no-inline-styles': 'error' },
  },
  {
    files: ['**/*.mjs', '{__tests__,benchmarks,integration}/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{__tests__,benchmarks,integration}/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['**/*.test.js'], rules: { 'jest/expect-expect': 'error' } },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [devImports] }],
    },
  },
  createLayerRule(
    ['src/domain/**'],
    ['adapters', 'application', ...UI_LAYERS],
    [deviceLibraryImports, reactImports],
  ),
  createLayerRule(
    ['src/application/**'],
    ['adapters', ...UI_LAYERS],
    [deviceLibraryImports, reactImports],
  ),
  createLayerRule(['src/adapters/**'], ['application', ...UI_LAYERS], []),
  createLayerRule(
    ['src/hooks/**'],
    ['adapters', 'components', 'navigation', 'screens'],
    [deviceLibraryImports],
  ),
  createLayerRule(
    ['src/{components,theme}/**'],
    ['adapters', 'application', 'navigation', 'screens'],
    [deviceLibraryImports],
  ),
  createLayerRule(
    ['src/{navigation,screens}/**', 'src/*.js'],
    ['adapters', 'application'],
    [deviceLibraryImports],
  ),
];
