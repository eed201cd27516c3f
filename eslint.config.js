import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', '**/__tests__/**', 'e2e/**'];
const SOURCE = ['apps/*/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const noServer = {
  group: ['@center/server', '**/server/**', 'node:*'],
  message: 'The app shares code with the server only through @center/core.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  { files: ['apps/mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    ignores: ['apps/mobile/**'],
    extends: [typescript.configs.recommended],
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [typescript.configs.base],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['packages/core/src/**'],
    rules: forbidImports({
      regex: '^(?!\\.|zod$|luxon$|@noble/)',
      message: 'Core runs on the phone and the server: no React, Node or database code.',
    }),
  },
  {
    files: ['apps/server/src/**'],
    rules: forbidImports({
      group: ['@center/mobile', '**/mobile/**', 'react*'],
      message: 'The server shares code with the app only through @center/core.',
    }),
  },
  { files: ['apps/mobile/src/**'], ignores: TESTS, rules: forbidImports(noServer) },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'Outside a Text, a space crashes a phone. Inside one, use a template string.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{screens,components}/**'],
    plugins: { i18next },
    rules: {
      ...forbidImports(noServer, {
        group: ['@services/*', 'axios'],
        message: 'Screens and components reach the server through a hook.',
      }),
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['^(label|title|hint|message)$'] },
          'jsx-attributes': {
            include: [
              '^(label|title|subtitle|hint|message|caption|placeholder|alt)$',
              '^(aria-label|accessibilityLabel|accessibilityHint)$',
            ],
          },
          words: { exclude: ['[^A-Za-zÀ-ÿ]+'] },
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{screens,components}/**'],
    ignores: ['**/components/ui/**', '**/{BlockButton,DatePager}.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['View', 'Text', 'Pressable'],
          message: 'View, Text and Touchable of components/ui are much cheaper on the web.',
        },
      ],
    },
  },
);
