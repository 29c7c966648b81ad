const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Lowest first: a layer imports only from those before it. */
const LAYERS = [
  ['constants', 'utils'],
  ['services'],
  ['store', 'translation'],
  ['hooks', 'contexts', 'components'],
  ['app', 'bootstrap'],
];

const DEVELOPMENT_CODE = {
  regex: '^(@|\\.{1,2})(/\\.\\.)*/(dev|test|e2e)/',
  message: 'Production code imports nothing from dev/, test/ or e2e/.',
};

const layerConfigs = LAYERS.map((directories, layerIndex) => {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const higherLayers = {
    regex: `^@/(${higherDirectories.join('|')})/`,
    message: 'Imports point from routes down to utils.',
  };
  return {
    files: directories.map((directory) => `${directory}/**`),
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, higherLayers] }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-console': 'error',
    },
  };
});

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'types/api.ts', 'test-results', 'expo-env.d.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**', '**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...layerConfigs,
  { files: ['index.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }] } },
  // A Playwright fixture's callback is not React's `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
