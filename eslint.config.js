import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'tests/**', 'mobile/tests/**'];
const layer = (name) => [`@/${name}/*`, `**/${name}/*`];
const UI_LIBRARIES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', 'zustand'];
const BACKEND = ['@gtd/backend', '**/backend/*'];

/** Node and browsers have these, so no test would catch their use. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((use) => ({ ...use, message: "The phone's engine, Hermes, lacks this." }));

/** On showing a kept screen, React 19.2 reads a store again only if its reader was new at the last render. */
const STEADY_READER = {
  selector:
    'CallExpression[callee.name=/^use(SyncExternal)?Store$/]:not([arguments.1.type="ArrowFunctionExpression"], [arguments.1.callee.name="useShallow"])',
  message: 'Pass an inline reader, or a kept screen will miss what changed while it was hidden.',
};

/** Imports run one way: routes → components → hooks → stores → services → core, and backend → core. */
function forbidImports(files, group) {
  const patterns = [{ group, message: 'Imports run one way; see docs/architecture.md.' }];
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const aboveComponents = [...BACKEND, '@/app/*'];
const aboveHooks = [...aboveComponents, ...layer('components')];
const aboveStores = [...aboveHooks, ...layer('hooks')];
const aboveServices = [...aboveStores, ...layer('stores')];

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Users' text must never reach a log.
      'no-console': 'error',
      'no-restricted-syntax': ['error', STEADY_READER],
    },
  },
  {
    files: ['core/**', 'mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  forbidImports(['core/**'], [...UI_LIBRARIES, ...BACKEND, 'node:*', '@/*', '**/mobile/*']),
  forbidImports(['backend/**'], ['@/*', '**/mobile/*']),
  forbidImports(['mobile/app/**', 'mobile/components/**'], [...aboveComponents, '@/services/*']),
  forbidImports(['mobile/hooks/**'], aboveHooks),
  forbidImports(['mobile/stores/**'], aboveStores),
  forbidImports(['mobile/services/**', 'mobile/utils/**'], aboveServices),
  forbidImports(['mobile/services/{sync,api}/**'], [...aboveServices, ...UI_LIBRARIES]),
  {
    files: [...TESTS, '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
