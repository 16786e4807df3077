// Without this, axios uses Expo's fetch, which resolves with undefined data in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@lodev09',
  'saxen',
  'react-error-boundary',
];

function createProject(displayName, platform, extension) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: [`**/*.test.${extension}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/src/testing/mocks/nativeModules.ts'],
    setupFilesAfterEnv: extension === 'tsx' ? ['<rootDir>/src/testing/setupComponents.ts'] : [],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('logic', 'ios', 'ts'),
    createProject('ios', 'ios', 'tsx'),
    createProject('android', 'android', 'tsx'),
  ],
};
