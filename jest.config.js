const ESM_PACKAGES = [
  '@?react-native',
  '@apidevtools',
  '@react-navigation',
  'agent-base',
  'http_ece',
  'https-proxy-agent',
  'lucide-react-native',
  'p-limit',
  'plist',
  'proxy-agent-negotiate',
  'uuid',
  'web-push',
  'yocto-queue',
];
const TOOLING_TEST_DIRECTORIES = [
  '<rootDir>/__tests__/dev/',
  '<rootDir>/__tests__/native/',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(.*/)?(${ESM_PACKAGES.join('|')}))`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...transformOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupTests.js'],
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    testPathIgnorePatterns: [
      ...TOOLING_TEST_DIRECTORIES,
      platform === 'ios' ? '\\.android\\.test\\.js$' : '\\.ios\\.test\\.js$',
    ],
  };
}

module.exports = {
  // With a cold cache, the first test to render also compiles React Native.
  testTimeout: 180000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...transformOptions,
      displayName: 'tooling',
      testMatch: TOOLING_TEST_DIRECTORIES.map(path => `${path}**/*.test.js`),
    },
  ],
};
