import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const NO_TOOLING = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Source must not import development or test code.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }],
  };
}

export default defineConfig(
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.data',
      'test-results',
      'app/android',
      'app/ios',
      'server/src/db/types.ts',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,domain,server}/src/**/*.{ts,tsx}', '{bench,dev,drill,scripts}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,domain,server}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'Source must not depend on the environment. Pass a service in.',
        },
      ],
    },
  },
  {
    files: ['domain/src/**/*.ts'],
    rules: restrictImports({
      regex: '^(@portal/|node:)',
      message: 'domain imports no other workspace and does no I/O.',
    }),
  },
  {
    files: ['server/src/**/*.{ts,tsx}'],
    rules: restrictImports({ regex: '^@portal/app', message: 'server must not import app.' }),
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: restrictImports(
      {
        regex: '^@portal/server/(?!router$)',
        message: "app imports only the router's type from server.",
      },
      { regex: '^@portal/server/router$', allowTypeImports: true, message: 'Use "import type".' },
      {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message: 'Import each icon from lucide-react-native/icons/<name>.',
      },
      { regex: '^@portal/domain/phone$', message: 'libphonenumber adds 41 kB to the download.' },
    ),
  },
);
