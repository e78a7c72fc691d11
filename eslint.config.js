import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Each layer may import only those after it. */
const oneWay = (folder, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${folder}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${folder}/${above}`),
  }));

const forbid = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

const APP_CODE = ['mobile/**', 'dev/app/**', 'test/screens/**'];

export default [
  { ignores: ['**/dist/', '**/.expo/', '.dev-data/', '.test-output/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['mobile', 'backend'], from: ['dev', 'test', 'bench', 'scripts'] },
            { target: ['mobile', 'backend/domain'], from: 'backend/app' },
            { target: 'backend/app/routes', from: 'backend/app/models' },
            {
              target: ['mobile/src/navigation', 'mobile/src/components'],
              from: 'mobile/src/services',
            },
            ...oneWay('backend/app', ['routes', 'services', 'models']),
            ...oneWay('mobile/src', ['navigation', 'components', 'store', 'services', 'theme']),
          ],
        },
      ],
    },
  },
  { ignores: APP_CODE, languageOptions: { globals: globals.nodeBuiltin } },
  {
    files: ['test/browser/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/screens/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: APP_CODE,
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        requestAnimationFrame: 'readonly',
      },
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      'import/named': 'error',
      'import/default': 'error',
    },
  },
  { files: ['{dev/app,mobile}/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['backend/domain/**'],
    rules: forbid('^(firebase|react|node:)', 'The domain runs on the server and on phones alike.'),
  },
  {
    files: ['mobile/src/{navigation,components,store}/**'],
    rules: forbid(
      '^(firebase|@react-native-async-storage)',
      'Only services/ talks to Firebase and the disk.',
    ),
  },
  {
    files: ['mobile/**', 'backend/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|FUNCTIONS_EMULATOR|connect.+Emulator)$/]',
          message: 'The dev entry points hand stand-ins in; the product never picks one.',
        },
      ],
    },
  },
];
