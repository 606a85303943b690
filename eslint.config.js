import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const SERVER_IMPORT = '^@planner/server|^(\\.\\./)+server/';

/** A layer of the app may not import the layers above it. */
const appLayer = (folders, above) =>
  forbidImports(
    folders.map((folder) => `mobile/app/${folder}/**`),
    `${SERVER_IMPORT}|^(@|(\\.\\./)+)(${above.join('|')})/`,
    'Imports run Routes → Screens → Components, Hooks → Stores → Services → core.',
  );

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.data*', 'mobile/{ios,android}']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'mobile/app/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load these as CommonJS, and Jest's mock factories cannot import.
    files: ['mobile/**/*.js', 'mobile/**/testing/**', 'mobile/**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(
    ['core/src/**'],
    '^(node:|react|expo|@planner/|(\\.\\./)+(server|mobile)/)',
    'core has no React, Node or I/O, and imports neither side.',
  ),
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Math'][callee.property.name='random']",
          message: 'The clock and ids are passed in.',
        },
      ],
    },
  },
  forbidImports(
    ['server/src/**'],
    '^@planner/mobile|^(\\.\\./)+mobile/',
    'The server never imports the app.',
  ),
  forbidImports(['mobile/**'], SERVER_IMPORT, 'The app never imports the server.'),
  appLayer(['Screens'], ['Routes']),
  appLayer(['Components', 'Hooks'], ['Routes', 'Screens']),
  appLayer(['Stores'], ['Routes', 'Screens', 'Components', 'Hooks']),
  appLayer(
    ['Services', 'Constants', 'Locales'],
    ['Routes', 'Screens', 'Components', 'Hooks', 'Stores'],
  ),
);
