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

/** Code that runs on a phone. The browser's PDF writer is reached only from a `.web` file. */
const ON_PHONES = {
  files: ['core/src/**', 'mobile/{App.tsx,index.ts}', 'mobile/app/**'],
  ignores: [...TESTS, '**/*.web.{ts,tsx}', 'mobile/app/Services/reportPdf/**'],
};

const NOT_IN_HERMES = 'Hermes lacks this on iOS, Android or both.';
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'indexedDB',
  'crypto',
  'addEventListener',
  'matchMedia',
];
const HERMES_LACKS = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'].map((property) => ({
    property,
  })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Iterator' },
];

/** The libraries that need a phone, and the files that wrap them for the rest of the app. */
const DEVICE_LIBRARIES =
  /^(@notifee|@sentry|@maplibre|@react-native-(community|picker)|react-native-(mmkv|share)|expo-(?!clipboard))/;
const DEVICE_WRAPPERS = ['mobile/app/Services/**', 'mobile/app/Components/{Form,Map}/**'];

/** A browser draws it, so the web build hides the fault. */
const LOOSE_TEXT = {
  selector: [
    ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(AppText|Text|Amount)$/])',
    ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/], JSXExpressionContainer[expression.callee.name="t"])',
  ].join(' > '),
  message: 'On a phone, text has to be inside AppText.',
};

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
  {
    ...ON_PHONES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Only a .web file may use this.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_LACKS.map((member) => ({ ...member, message: NOT_IN_HERMES })),
      ],
    },
  },
  { files: DEVICE_WRAPPERS, rules: { 'no-restricted-syntax': ['error', LOOSE_TEXT] } },
  {
    files: ['mobile/app/**'],
    ignores: [...TESTS, ...DEVICE_WRAPPERS],
    rules: {
      'no-restricted-syntax': [
        'error',
        LOOSE_TEXT,
        {
          selector: `ImportDeclaration[source.value=${DEVICE_LIBRARIES}], ImportSpecifier[imported.name='Platform']`,
          message:
            'A device capability is a file in Services, with a .web twin where the browser differs.',
        },
      ],
    },
  },
  {
    files: ['mobile/app/**'],
    ignores: ['**/Locales/i18n.ts', '**/TranslationProvider.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'react-i18next', message: '@Hooks/useTranslation costs far less per component.' },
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
