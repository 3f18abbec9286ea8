const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const BARRELS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'This barrel adds over 1 MB of bytecode. Import the single icon, function or locale.',
};
const SERVER_CODE = {
  regex: '(^|/)server/(?!src/domain/)',
  message: 'The app imports only server/src/domain from the server.',
};
const TOOLING_CODE = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'The release must build without dev/ and test/.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@kingstinct/react-native-healthkit',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-healthkit/*',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-health-connect',
    'react-native-keychain',
    'react-native-localize',
    'react-native-notify-kit',
    'react-native-share',
  ],
  message: 'Only src/platform imports device libraries. Use the injected Services.',
};
const ALERT = {
  regex: '^react-native$',
  importNames: ['Alert'],
  message: "Alert ignores the theme and the text size. Use the app's own dialog.",
};
const HTTP_CLIENT = {
  regex: '^axios$|^(\\.\\./)+api/',
  allowTypeImports: true,
  message: 'Screens reach data through hooks, and components through props.',
};
const REACT = {
  regex: '^(react|react-native|@tanstack/react-query)$',
  message: 'src/lib and src/api do not depend on React.',
};
const APP_IMPORTS = [BARRELS, SERVER_CODE, TOOLING_CODE, ALERT];

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const METHODS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toSpliced' },
  { property: 'toReversed' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'throwIfAborted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((method) => ({ ...method, message: 'Node and Chromium have it, but a phone may not.' }));

module.exports = defineConfig(
  globalIgnores(['.output', 'android', 'ios', 'server', 'vendor', 'src/api/schema.ts']),
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { eqeqeq: 'error', 'no-warning-comments': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/jest/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-exports': ['error', { restrictDefaultExports: { direct: true } }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(...APP_IMPORTS, DEVICE_LIBRARIES),
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-properties': ['error', ...METHODS_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The app has no browser branch. Adapt the preview in dev/ instead.',
        },
        {
          selector: 'JSXAttribute[name.name="className"] Literal[value=/(^| )(dark|web):/]',
          message: 'The theme provider sets the colors, and the app has no browser styles.',
        },
      ],
    },
  },
  { files: ['src/platform/**'], ignores: TEST_FILES, rules: restrictImports(...APP_IMPORTS) },
  {
    files: ['src/{screens,components}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(...APP_IMPORTS, DEVICE_LIBRARIES, HTTP_CLIENT),
  },
  {
    files: ['src/{lib,api}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(...APP_IMPORTS, DEVICE_LIBRARIES, REACT),
  },
  {
    files: TEST_FILES,
    rules: {
      // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo|fixme)$/]',
          message: 'Every committed test runs.',
        },
        {
          selector: 'MemberExpression[property.name=/^toMatch(Inline)?Snapshot$/]',
          message: 'Assert the specific value instead of a snapshot.',
        },
      ],
    },
  },
);
