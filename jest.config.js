const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@expo',
  'expo',
  'leven',
  'uuid',
];

const sharedOptions = {
  setupFiles: ['<rootDir>/__tests__/support/removePluralRules.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

/** Tests under __tests__/platform load React Native, and run once per phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/__tests__/platform/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/mockNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/platform/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
