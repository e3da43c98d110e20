const fs = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const featureNames = fs.readdirSync('src/features');

const publicIndexZones = featureNames.map((name) => ({
  target: [
    ...featureNames.filter((other) => other !== name).map((other) => `./src/features/${other}`),
    './src/screens',
    './src/navigation',
  ],
  from: `./src/features/${name}`,
  except: ['./index.js'],
  message: 'Import a feature through its index.js.',
}));

module.exports = defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'test-results/', 'src/api/schema.d.ts'],
  },
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: './dev', message: 'Product code never imports dev/.' },
            {
              target: './src/features',
              from: './src/screens',
              message: 'Screens use features, not the reverse.',
            },
            {
              target: './src/components',
              from: './src/features',
              message: 'Shared components know no feature.',
            },
            ...publicIndexZones,
          ],
        },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '.ci/*.js', 'dev/start.js', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures receive a function named `use`.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
