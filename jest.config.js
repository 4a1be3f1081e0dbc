// The builders in test/ describe times in UTC, and the app formats times in the host's zone.
process.env.TZ = 'UTC';

// These packages publish untranspiled ES modules, JSX, Flow or assets.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'pretendard-std',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // Each screen test file loads the whole app, so a worker grows past 1.5 GB. Releasing that takes
  // longer than the 500 ms that Jest allows a worker to exit. This restarts a worker earlier.
  workerIdleMemoryLimit: '512MB',
  // React Native loads its components lazily, so a cold cache is filled inside the first test.
  testTimeout: 60_000,
};
