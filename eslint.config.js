const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Imports run one way, from first to last. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib'];
const APP_FILES = LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`);

function restrictImports(layer, index) {
  const outerDirectories = [...LAYERS.slice(0, index), 'dev', 'tests', 'server'].join('|');
  const patterns = [
    {
      regex: `^(@|\\.\\.(/\\.\\.)*)/(${outerDirectories})(/|$)`,
      message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    },
    { regex: '/adapters(/|$)', message: 'Only an entry point imports adapters. Use the Services context.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import icons one by one: the index adds 2.4 MB.',
    },
  ];
  if (layer === 'lib') patterns.push({ regex: '^(react|expo)($|[-/])', message: 'lib runs in plain Node.' });
  return {
    files: [APP_FILES[index]],
    ignores: ['lib/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** These type-check and run in a browser, but Hermes lacks them. */
const MISSING_IN_HERMES = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not have it.' }));

module.exports = defineConfig([
  globalIgnores(['.cache', '**/dist', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc checks imports, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...APP_FILES, '{dev,server}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      // A leaked 0 or '' outside <Text> is an error on a phone.
      'react/jsx-no-leaked-render': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes does not have it. Use createId.' },
        { name: 'Buffer', message: 'Hermes does not have it.' },
        { name: 'parseFloat', message: 'It misreads a decimal comma. Use lib/units.' },
      ],
    },
  },
  ...LAYERS.map(restrictImports),
  // three's elements are not DOM elements.
  { files: ['components/library/model/**'], rules: { 'react/no-unknown-property': 'off' } },
]);
