// These packages ship ES modules, JSX or TypeScript.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'iconsax-react-native',
  'kdbush',
  'nanoid',
  'standard-navigation',
  'supercluster',
];

const unitProject = {
  displayName: 'unit',
  preset: '@react-native/jest-preset',
  // The preset's environment resolves Firebase to ES modules, which Jest cannot load.
  testEnvironment: 'node',
  // Like Metro's inline requires, this loads only the modules that a test reaches.
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/dev/jest/lazyImportTransformer.js',
  },
  resolver: '<rootDir>/dev/jest/cachedResolver.js',
  roots: [
    '<rootDir>/src',
    '<rootDir>/functions/src',
    '<rootDir>/scripts',
    '<rootDir>/dev',
  ],
  testRegex: '\\.test\\.tsx?$',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setupUnitTests.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  ],
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
  },
};

const emulatorProject = {
  displayName: 'emulator',
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testRegex: '\\.test\\.ts$',
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setupEmulatorTests.ts'],
  transformIgnorePatterns: ['node_modules/(?!@react-native-async-storage)'],
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
  },
};

module.exports = {
  projects: [unitProject, emulatorProject],
  testTimeout: 120_000,
  maxWorkers: 2,
};
