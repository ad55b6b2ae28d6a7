import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'TextDecoder'];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  engine: ['domain'],
  csv: ['domain'],
  services: ['domain'],
  theme: ['assets'],
  i18n: ['domain'],
  state: ['domain', 'engine', 'csv', 'services'],
  components: ['domain', 'services', 'theme', 'i18n', 'assets'],
  screens: [
    'domain',
    'engine',
    'csv',
    'services',
    'theme',
    'i18n',
    'assets',
    'state',
    'components',
  ],
};

export default typescript.config(
  { ignores: ['android', 'ios', '**/dist', 'build', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks, 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'device/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS, '__DEV__'],
      'no-restricted-properties': ['error', ...NETWORK_GLOBALS.map((property) => ({ property }))],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: './device' },
            { target: ['./src', './device'], from: ['./dev', './test', './bench'] },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowed].map((name) => `./${name}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,engine,csv}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', '*redux*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Pure modules take `today` as an argument and do not read the clock.',
        },
      ],
    },
  },
  {
    files: ['src/components/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['*redux*'] }] },
  },
);
