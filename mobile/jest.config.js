// Packages that publish JSX or ES modules, by name prefix.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    // Tests run in Node, which has no XMLHttpRequest for axios's React Native build.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};
