import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importRules } from './dev/lint/imports.js';
import { renderingRules } from './dev/lint/rendering.js';
import { syntaxRules } from './dev/lint/syntax.js';

const TESTS = ['**/tests/**', '**/*.test.*', 'dev/e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/{.data,.next,dist,test-results}/',
    '**/next-env.d.ts',
    'apps/mobile/{android,ios,vendor}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: { globals: globals.node },
    plugins: {
      rafta: { rules: { ...importRules, ...renderingRules, ...syntaxRules } },
      'react-hooks': reactHooks,
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**', 'apps/mobile/{browser/**/*.ts,index.js}'],
    rules: { 'rafta/import-direction': 'error', 'rafta/no-dev-imports': 'error' },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: ['packages/tokens/**'],
    rules: { 'rafta/no-color-literals': 'error' },
  },
  {
    files: ['apps/*/src/**', 'dev/app/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'rafta/device-libraries': 'error',
      'rafta/no-untranslated-text': 'error',
      'rafta/own-strings': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'dev/app/**'],
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      // What the React Compiler can't compile, which would fail the build.
      'react-hooks/todo': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/syntax': 'error',
      'react-hooks/hooks': 'error',
      // Sheets and lists take a second render on purpose, to follow what a native view has done.
      'react-hooks/set-state-in-effect': 'off',
      'rafta/no-outside-reads': 'error',
    },
  },
  {
    files: ['{apps/mobile,packages/*}/src/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  { files: ['apps/web/src/**'], rules: { 'rafta/portable-queries': 'error' } },
  { files: ['apps/web/src/server/platform/db/**'], rules: { 'rafta/portable-columns': 'error' } },
  // Metro's configuration is CommonJS, and Metro finds assets by `require`.
  {
    files: ['apps/mobile/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
  { files: ['dev/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
