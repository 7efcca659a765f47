/** Packages that ship ES modules or Flow, which Babel must transform. */
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  'react-native[^/]*',
  'react-error-boundary',
  'standard-navigation',
  'd3-[^/]+',
  'internmap',
  'nanoid',
  'qr',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!src/core/device/specs/**'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { branches: 85, functions: 90, lines: 92, statements: 92 } },
};
