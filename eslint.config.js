const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

function forbidImports(workspace, others, packages = []) {
  const group = [...others.flatMap((name) => [`@duckrow/${name}`, `**/../${name}/**`]), ...packages];
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: `${workspace} must not depend on this.` }] },
      ],
    },
  };
}

const notOnHermes = "Hermes, the phone's engine, lacks this.";
const missingMethods = ['toSorted', 'toSpliced', 'formatToParts', 'formatRange'];
const missingStatics = {
  Intl: [
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'DurationFormat',
    'supportedValuesOf',
  ],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  AbortSignal: ['timeout', 'any'],
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'frontend/android/',
    'frontend/ios/',
    'test-results/',
  ]),
  expo,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc' }, groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'] },
      ],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      // An interface that promises may be met by code that has nothing to wait for.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['frontend/src/**', 'domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'document', 'window'].map((name) => ({ name, message: notOnHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingMethods.map((property) => ({ property, message: notOnHermes })),
        ...Object.entries(missingStatics).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: notOnHermes })),
        ),
      ],
    },
  },
  { files: ['frontend/src/**/*.tsx'], ignores: TESTS, rules: { 'react/jsx-no-literals': 'error' } },
  forbidImports('domain', ['frontend', 'backend', 'dev', 'test'], ['node:*', 'react', 'react-native']),
  forbidImports('backend', ['frontend', 'dev', 'test']),
  forbidImports('frontend', ['backend', 'dev', 'test']),
]);
