import js from '@eslint/js';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    ignores: ['app/src/**', 'back-office/src/**', 'rules/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js', 'back-office/src/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': hooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, process: 'readonly', require: 'readonly' },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...hooks.configs.recommended.rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['app/src/**'],
    ignores: ['app/src/api/**'],
    rules: forbid(['axios'], 'Only api/ talks to the server.'),
  },
  {
    files: ['server/**'],
    ignores: ['server/models/**', 'server/test/**'],
    rules: forbid(['knex', 'better-sqlite3'], 'Only models/ and migrations/ know SQL.'),
  },
];
