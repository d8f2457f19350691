import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import jsonc from 'eslint-plugin-jsonc';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const APP_CODE = 'apps/mobile/**/*.{js,ts,tsx}';
const TESTS = ['**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/**', 'apps/mobile/test/**'];

/** Top to bottom: a layer of the app may import only from the layers after it. */
const APP_LAYERS = [['app'], ['components', 'hooks'], ['stores'], ['services'], ['api'], ['lib']].map((folders) =>
  folders.map((folder) => `apps/mobile/src/${folder}`)
);

const forbiddenImports = [
  { target: 'packages/core', from: ['apps', 'packages/testing'] },
  { target: 'apps/server', from: ['apps/mobile', 'packages/testing'] },
  { target: 'apps/mobile', from: ['apps/server', 'packages/testing'] },
  ...APP_LAYERS.slice(1).map((target, above) => ({ target, from: APP_LAYERS.slice(0, above + 1).flat() })),
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'demo-data/', 'test-results/', 'apps/mobile/{android,ios}/'] },
  { files: [APP_CODE], extends: [expo] },
  // Expo's preset brings its own copy of this plugin.
  { files: ['**/*.{js,ts,tsx}'], ignores: [APP_CODE], plugins: { import: importPlugin } },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/extensions': ['.js', '.ts', '.tsx'],
      'import/resolver': { typescript: { project: ['apps/*/tsconfig.json'], noWarnOnMultipleProjects: true } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: forbiddenImports }],
    },
  },
  {
    files: ['packages/core/src/**/*.ts', 'apps/server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^num\\w+Rows$/]',
          message: 'The PostgreSQL driver counts no rows. Use returning.',
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: ['node:*'], message: 'Core does no I/O.' }] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Core has no clock.' }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['apps/mobile/**/*.js', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/translations/*.json'],
    extends: [jsonc.configs['flat/recommended-with-json']],
    rules: { 'jsonc/sort-keys': 'error' },
  },
  prettier,
]);
