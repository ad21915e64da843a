const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED = 'nativewind|@gorhom|@shopify/flash-list|gifted-charts-core|supercluster|kdbush';
const [packages, ...otherIgnored] = expoPreset.transformIgnorePatterns;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    '\\.[jt]sx?$': [
      '<rootDir>/tests/support/transformer.js',
      {
        plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
        caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform, supportsReactCompiler: true },
      },
    ],
  },
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.expo'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  globalSetup: '<rootDir>/tests/support/compile-styles.js',
  moduleNameMapper: {
    // Metro takes the source too. The compiled copy's worklets hold the whole of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '\\.css$': '<rootDir>/tests/support/styles.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [packages.replace('(?!(', `(?!(${UNTRANSPILED}|`), ...otherIgnored],
});

// The first test of a file pays for compiling everything that it loads. One process does so once for both platforms.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000, maxWorkers: 1 };
