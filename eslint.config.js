import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';
import { projectRules } from './scripts/lint-rules.js';

const APP_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => /^(expo|react)/.test(name));

const oneWay = (target, from) => ({
  target,
  from,
  message: 'Imports run one way; see docs/architecture.md.',
});

export default [
  { ignores: ['native/dist', 'native/.expo', 'data', 'demo-data', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: { project: projectRules },
    settings: { 'import/resolver': { typescript: { project: 'native/jsconfig.json' } } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
      'project/no-folder-cycle': 'error',
      'import/named': 'error',
      // These parse every dependency's source, which takes minutes and finds nothing that `import/named` misses.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            oneWay('contract', ['backend', 'native']),
            oneWay('backend/src/db', ['backend/src/services', 'backend/src/routes', 'backend/src/platform']),
            oneWay('backend/src/platform', ['backend/src/services', 'backend/src/routes']),
            oneWay('backend/src/services', ['backend/src/routes', 'backend/src/pages', 'backend/src/http']),
            oneWay('native/src/lib', ['native/src/components', 'native/src/features', 'native/src/app']),
            oneWay('native/src/components', ['native/src/features', 'native/src/app']),
            oneWay('native/src/features', ['native/src/app']),
          ],
        },
      ],
    },
  },
  {
    ignores: ['native/**'],
    rules: Object.fromEntries(APP_RULES.map((name) => [name, 'off'])),
  },
  { files: ['native/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['native/src/**'],
    plugins: { i18next },
    rules: {
      'project/no-physical-side': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'hint', 'text'] },
          'jsx-attributes': {
            include: ['label', 'title', 'hint', 'text', 'placeholder', 'aria-label', 'accessibilityLabel'],
          },
        },
      ],
    },
  },
];
