// Must be set before the workers start. The fake API's businesses are in the device's time zone.
process.env.TZ = 'America/Sao_Paulo';

const PACKAGES_WITH_UNTRANSPILED_CODE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  '@gorhom',
  '@legendapp/list',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)', '<rootDir>/**/__tests__/*.test.ts?(x)'],
    // Legend State saves in a microtask, and stops saving for good if a timer reset discards one.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js', '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: [
      '<rootDir>/server/node_modules',
      '<rootDir>/server/dist',
      '<rootDir>/dev/dist',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${PACKAGES_WITH_UNTRANSPILED_CODE.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also loads every route.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
