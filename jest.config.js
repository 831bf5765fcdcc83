// Expo's fetch needs a native module; this selects the runtime's own, which reaches a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@scure',
  '@shopify',
  'gemoji',
  'standard-navigation',
];

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const unitProject = {
  ...commonConfig,
  displayName: 'unit',
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/(acceptance|native)/'],
};

const acceptanceProjects = ['ios', 'android'].map((platform) => ({
  ...commonConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/acceptance/*.test.ts?(x)'],
  globalSetup: '<rootDir>/__tests__/support/startServers.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServers.js',
}));

module.exports = {
  projects: [unitProject, ...acceptanceProjects],
  // With an empty cache, the first test of a worker also compiles React Native's lazy modules.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
};
