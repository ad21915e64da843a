const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED = 'nativewind|@gorhom|@shopify/flash-list|gifted-charts-core|supercluster|kdbush';
const [packages, ...otherIgnored] = expoPreset.transformIgnorePatterns;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.expo'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/no-styles.js', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [packages.replace('(?!(', `(?!(${UNTRANSPILED}|`), ...otherIgnored],
});

// The first test of a file pays for compiling everything that it loads.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
