import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**', 'e2e/**', '*.config.*', '**/vite.config.ts'];

const DEV = {
  regex: '^@nearside/(dev|phone-preview)|(^|/)\\.\\./dev/',
  message: 'Only tests and benchmarks import dev/.',
};
const APPS = {
  regex: '^@nearside/(phone|desktop)|(^|/)\\.\\./apps/(phone|desktop)/',
  message: 'Imports point from dev to apps to link to protocol.',
};
const LINK = { regex: '^@nearside/link', message: 'The link package depends on this package.' };
const NODE = { regex: '^node:', message: 'This code also runs on Hermes or in a browser.' };
const UI = {
  regex: '^(react|expo|@expo/)',
  message: 'Features and the runtime also run without React and Expo.',
};
const DEVICE = {
  regex:
    '^expo-(camera|clipboard|crypto|device|file-system|haptics|image-manipulator|media-library|network|notifications|secure-store|sharing|sqlite)|^expo/fetch|/modules/nearside-|/platform/android',
  message: 'Only src/platform/android imports device modules.',
};

const GLOBALS_ABSENT_FROM_HERMES = ['Buffer', 'document', 'window', 'localStorage', '__dirname'];
/** Those that the `lib` of tsconfig.base.json declares. */
const PROPERTIES_ABSENT_FROM_HERMES = [
  'toSorted',
  'throwIfAborted',
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'apps/phone/android/', 'test-results/']),
  expo,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // tsc checks these, and the plugin's versions parse every dependency.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  restrictImports(['packages/protocol/**', 'packages/design/**'], [DEV, APPS, LINK, NODE]),
  restrictImports(['packages/link/**'], [DEV, APPS, NODE]),
  restrictImports(['functions/**'], [DEV, APPS, LINK]),
  restrictImports(['apps/desktop/**'], [DEV, APPS]),
  restrictImports(['apps/desktop/src/ui/**'], [DEV, APPS, NODE]),
  restrictImports(['apps/phone/index.ts', 'apps/phone/modules/**'], [DEV, APPS, NODE]),
  restrictImports(['apps/phone/src/**'], [DEV, APPS, NODE, DEVICE]),
  restrictImports(['apps/phone/src/platform/android/**'], [DEV, APPS, NODE]),
  restrictImports(['apps/phone/src/{features,runtime,db}/**'], [DEV, APPS, NODE, DEVICE, UI]),
  {
    files: ['packages/*/src/**', 'apps/phone/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_ABSENT_FROM_HERMES],
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'subtle', message: 'Hermes has no crypto.subtle.' },
        ...PROPERTIES_ABSENT_FROM_HERMES.map((property) => ({
          property,
          message: 'Hermes and React Native lack it.',
        })),
      ],
    },
  },
  prettier,
);
