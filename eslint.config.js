import { builtinModules } from 'node:module';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', 'testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/testing/**'],
  message: 'Production code must not import dev/ or testing/. Pass the stand-in as an argument.',
};
const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on Hermes, which has no Node API.',
};
const NON_DOMAIN_IMPORTS = {
  regex: '^(react|expo|firebase|@react-|\\.\\./)',
  message: 'The domain package must not import React, Firebase or another project directory.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The plugin's resolver does not read package "exports". The tests and the export resolve every import.
      'import/no-unresolved': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'always' }],
    },
  },
  {
    ignores: ['index.js', 'src/**', 'modules/**', 'functions/domain/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['index.js', 'src/**', 'modules/**', 'functions/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'document',
        'Intl',
        'localStorage',
        'navigator',
        'structuredClone',
        'TextEncoder',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|toLocaleString)$/]',
          message: 'This built-in is missing or incomplete on some Hermes versions.',
        },
      ],
    },
  },
  restrictImports(['functions/**', 'importer/**'], [DEV_IMPORTS]),
  restrictImports(['index.js', 'src/**', 'modules/**'], [DEV_IMPORTS, NODE_IMPORTS]),
  restrictImports(['functions/domain/*.js'], [NODE_IMPORTS, NON_DOMAIN_IMPORTS]),
]);
