import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const REACT_NATIVE_FILES = ['mobile/**/*.js', 'dev/preview/**/*.js', 'test/app/**/*.js'];
const PRODUCTION_FILES = ['mobile/**/*.js', 'backend/**/*.js', 'common/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

/** Returns zones that stop each layer from importing the layers listed before it. */
function createLayerZones(workspace, layers) {
  const toPaths = (directories) => directories.map((directory) => `${workspace}/${directory}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
  }));
}

const importZones = [
  { target: ['mobile', 'backend', 'common'], from: ['dev', 'test', 'benchmarks'] },
  { target: 'common', from: ['mobile', 'backend'] },
  { target: 'mobile', from: 'backend' },
  { target: 'backend', from: 'mobile' },
  ...createLayerZones('mobile', [['screens'], ['components', 'modals'], ['services', 'state']]),
  ...createLayerZones('backend', [['routes'], ['controllers'], ['services'], ['models']]),
  {
    target: ['screens', 'components', 'modals', 'services', 'state', 'hooks', 'utils'].map(
      (directory) => `mobile/${directory}`,
    ),
    from: 'mobile/device',
    message: 'Device adapters come from the entry point: call useDevice().',
  },
];

const apisMissingFromHermes = [
  ...[
    'RelativeTimeFormat',
    'DisplayNames',
    'Segmenter',
    'ListFormat',
    'Locale',
    'DurationFormat',
    'supportedValuesOf',
  ].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['toSorted', 'toBase64', 'throwIfAborted', 'isSubsetOf', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Not available on Hermes.' }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
          pathGroups: [{ pattern: '@majung/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: [...REACT_NATIVE_FILES, 'common/**'],
    languageOptions: { globals: globals.node },
    // These rules protect Metro's inlining of environment variables, which Node code does not use.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['mobile/**/*.js', 'common/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...apisMissingFromHermes],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmationSheet.' },
        { name: 'dayjs/plugin/timezone', message: 'Use common/rules/timeZones.js.' },
      ],
    },
  },
  {
    files: ['mobile/{screens,components,modals,navigation}/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colors belong in mobile/theme.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.test.js', 'test/app/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
