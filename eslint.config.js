import js from '@eslint/js';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const SQL = {
  group: ['knex', 'better-sqlite3'],
  message: 'Only models/ and migrations/ know SQL.',
};
const AXIOS = { group: ['axios'], message: 'Only api/ talks to the server.' };

const upwards = (folders) => ({
  group: folders.map((folder) => `**/${folder}/**`),
  message: 'Imports run one way: see docs/architecture.md.',
});

/** The files in `folders` import nothing from the folders `above` them. */
const layer = (root, folders, above, ...more) => ({
  files: folders.map((folder) => `${root}/${folder}/**`),
  rules: forbid(upwards(above), ...more),
});

const HTTP = ['routes', 'middleware', 'controllers', 'pages'];
const BELOW_HTTP = ['services', 'commands', 'import', 'storage', 'memory', 'realtime', 'demo'];
const VIEWS = ['navigation', 'screens'];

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
  { files: ['app/src/**'], ignores: ['app/src/api/**'], rules: forbid(AXIOS) },
  layer('app/src', ['screens'], ['navigation'], AXIOS),
  layer('app/src', ['components'], VIEWS, AXIOS),
  layer('app/src', ['hooks'], [...VIEWS, 'components'], AXIOS),
  layer('app/src', ['stores'], [...VIEWS, 'components', 'hooks'], AXIOS),
  layer('app/src', ['api'], [...VIEWS, 'components', 'hooks']),
  layer('back-office/src', ['dialogs'], ['pages']),
  layer('back-office/src', ['components', 'api'], ['pages', 'dialogs']),
  { files: ['server/**'], ignores: ['server/test/**'], rules: forbid(SQL) },
  layer('server', ['routes'], ['services', 'models', 'memory', 'storage', 'import'], SQL),
  layer('server', ['middleware', 'controllers', 'pages'], ['routes'], SQL),
  layer('server', BELOW_HTTP, HTTP, SQL),
  layer('server', ['storage'], [...HTTP, 'services', 'commands'], SQL),
  layer('server', ['schemas', 'search'], [...HTTP, ...BELOW_HTTP, 'models'], SQL),
  layer('server', ['models', 'migrations'], [...HTTP, ...BELOW_HTTP]),
];
