const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Features that assemble screens from base features. Every other feature is a base feature. */
const COMPOSITE_FEATURES = [
  'calendar',
  'home',
  'inbox',
  'join',
  'me',
  'missed-day',
  'new-pact',
  'onboarding',
  'pact-detail',
  'pact-list',
  'pet-chat',
  'pet-page',
  'recap',
  'sign-in',
  'vote',
  'week-review',
];
const APP_SOURCE = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const SERVER_SOURCE = ['server/src/**/*.ts'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**', 'jest.setup.ts'];

const LAYER_ZONES = [
  { target: './src', from: './app', message: 'Only Expo Router imports routes.' },
  {
    target: ['./src/features', './src/shared', './src/device'],
    from: './src/shell',
    message: 'Only routes and entries import the shell.',
  },
  {
    target: ['./src/shared', './src/device'],
    from: './src/features',
    message: 'src/shared and src/device must not depend on a feature.',
  },
  ...COMPOSITE_FEATURES.map((composite) => ({
    target: `./src/features/!(${composite})/**`,
    from: `./src/features/${composite}`,
    message: `${composite} is a composite feature. Move the shared code to a base feature.`,
  })),
  {
    target: ['./app', './src/shell', './src/features', './src/shared'],
    from: './src/device',
    message: 'Only entries import src/device. Get the adapter from context.',
  },
  {
    target: ['./index.ts', './app', './src', './server/src'],
    from: ['./dev', './test', './e2e', './server/dev', './server/test'],
    message: 'Production code must not import development or test code.',
  },
  {
    target: ['./index.ts', './app', './src', './dev'],
    from: './server',
    message: 'The app must not import server code. Use the types generated from openapi.json.',
  },
  { target: './server', from: ['./app', './src', './dev'], message: 'The server is standalone.' },
  {
    target: './server/src/domain',
    from: './server/src',
    except: ['./domain'],
    message: 'domain/ holds pure rules and imports no other layer.',
  },
];

/** Node and Chromium have these, so no test would notice that Hermes lacks them. */
const METHODS_MISSING_IN_HERMES = [
  'toSorted',
  'isWellFormed',
  'toWellFormed',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const STATICS_MISSING_IN_HERMES = {
  AbortSignal: ['timeout', 'any'],
  Array: ['fromAsync'],
  Intl: [
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'DurationFormat',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers', 'try'],
};
const HERMES_RULES = {
  'no-restricted-globals': ['error', 'crypto', 'Iterator', 'document', 'localStorage'],
  'no-restricted-properties': [
    'error',
    ...METHODS_MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
    ...Object.entries(STATICS_MISSING_IN_HERMES).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: 'Hermes lacks it.' })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!='next']",
      message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
    },
  ],
};

function restrictImports(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.gen.ts',
    'android',
    'ios',
    'coverage',
    'test-results',
    'playwright-report',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // These rules parse every dependency to repeat what the type check already reports.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: [...APP_SOURCE, ...SERVER_SOURCE, 'dev/**/*.{ts,tsx}', 'server/{dev,bench}/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
    },
  },
  {
    files: [...APP_SOURCE, ...SERVER_SOURCE],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: APP_SOURCE, ignores: TESTS, rules: HERMES_RULES },
  {
    files: APP_SOURCE,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro bundles all of it. Import date-fns/<function>.' },
        { name: 'zod', message: 'Metro bundles all of its locales. Import zod/v3.' },
      ],
    },
  },
  restrictImports(
    ['server/src/modules/**/routes.ts'],
    ['**/*[qQ]ueries', '**/*[qQ]ueries.js'],
    'A route calls a service, and the service calls the queries.',
  ),
  restrictImports(
    ['server/src/modules/**/service.ts'],
    ['express', '**/routes', '**/routes.js'],
    'A service must not depend on HTTP routing.',
  ),
  restrictImports(
    ['server/src/modules/**/queries.ts'],
    ['express', '**/routes', '**/routes.js', '**/service', '**/service.js'],
    'Queries must not depend on a service or on HTTP routing.',
  ),
  restrictImports(
    ['server/src/domain/**'],
    ['node:*', 'express', 'pg', 'pino', 'nodemailer', 'socket.io', 'graphile-worker'],
    'domain/ does no I/O.',
  ),
  // Outside the app, `use` is Playwright's fixture callback or Express's method, not React's hook.
  { files: ['e2e/**', 'server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // Playwright requires a destructuring pattern even in a fixture with no dependency.
  { files: ['e2e/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
]);
