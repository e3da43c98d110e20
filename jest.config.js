const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  moduleNameMapper: {
    '^yaml$': '<rootDir>/node_modules/yaml/dist/index.js',
    // The package's `react-native` entry, which Metro uses. Its CommonJS build has no usable worklets.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  // These packages ship ES modules only, so they join the preset's list of those to transform.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom/bottom-sheet|immer|react-redux|'),
  ),
});

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
