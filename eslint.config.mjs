import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

import { LOWER_CASE_TEXT_RESTRICTIONS, translationLint } from './config/translation-lint.mjs'

const resolveLayers = (...layers) => layers.map(layer => `./mobile/${layer}`)

// Imports point one way: ui → workout → api → db → domain. Only entry files import a service's `native/` directory.
const layerZones = [
  {
    target: resolveLayers('domain'),
    from: resolveLayers('db', 'api', 'workout', 'ui', 'services', 'theme', 'widgets'),
  },
  { target: resolveLayers('db'), from: resolveLayers('api', 'workout', 'ui', 'theme', 'widgets') },
  { target: resolveLayers('api'), from: resolveLayers('workout', 'ui', 'theme', 'widgets') },
  { target: resolveLayers('workout'), from: resolveLayers('db', 'ui', 'theme', 'widgets') },
  { target: resolveLayers('ui'), from: resolveLayers('db', 'widgets') },
  { target: resolveLayers('services', 'widgets', 'theme', 'text'), from: resolveLayers('ui', 'workout', 'api', 'db') },
  {
    target: ['./mobile/{api,db,ui,workout}/**/*', './mobile/app.ts*'],
    from: './mobile/services/*/native/**/*',
    message: 'Depend on the service interface; only entry files import adapters.',
  },
]

const releaseZone = { target: './mobile', from: ['./dev', './test', './scripts'] }

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/public', 'drizzle', 'ios', 'android', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [releaseZone, ...layerZones] }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['mobile/**/*.test.ts'], rules: { 'import-x/no-restricted-paths': ['error', { zones: layerZones }] } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{mobile,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['mobile/**'], rules: { 'no-restricted-globals': ['error', '__DEV__'], 'no-console': 'error' } },
  {
    files: ['mobile/**'],
    rules: {
      // Metro does not shake trees, so these entry points would add every locale, function or icon to the bundles.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'zod', message: 'Import zod/v3.' },
        { name: 'date-fns', message: 'Import date-fns/<function>.' },
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<icon>.', allowTypeImports: true },
      ],
    },
  },
  {
    files: ['mobile/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass the time in.' }],
    },
  },
  translationLint,
  {
    files: ['mobile/ui/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a palette token.' },
        { selector: 'Property[key.name="fontSize"] > Literal', message: 'Use a TEXT_SIZES token.' },
        ...LOWER_CASE_TEXT_RESTRICTIONS,
      ],
    },
  }
)
