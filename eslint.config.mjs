import { readdirSync } from 'node:fs'
import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

import { LOWER_CASE_TEXT_RESTRICTIONS, translationLint } from './config/translation-lint.mjs'

/** The directories of `mobile`. Each imports only those before it. */
const LAYERS = ['domain', 'theme', 'text', 'widgets', 'services', 'db', 'api', 'workout', 'ui']

/** The same for `mobile/ui`. The features follow these, and `root` is last. */
const SHARED_UI_LAYERS = ['art', 'ds', 'navigation', 'data', 'components']

const FEATURES = readdirSync(new URL('mobile/ui', import.meta.url)).filter(
  name => name !== 'root' && !SHARED_UI_LAYERS.includes(name)
)

const createZone = (parentDirectory, target, forbiddenNames) => ({
  target: `${parentDirectory}/${target}`,
  from: forbiddenNames.map(name => `${parentDirectory}/${name}`),
  message: 'See "Imports" in docs/code-standards.md.',
})

const createOrderZones = (parentDirectory, names) =>
  names.slice(0, -1).map((name, index) => createZone(parentDirectory, name, names.slice(index + 1)))

const layerZones = [
  ...createOrderZones('./mobile', LAYERS),
  createZone('./mobile', 'db', ['theme', 'text', 'widgets']),
  createZone('./mobile', 'api', ['theme', 'widgets']),
  createZone('./mobile', 'workout', ['theme', 'widgets', 'db']),
  createZone('./mobile', 'ui', ['widgets', 'db']),
  ...createOrderZones('./mobile/ui', [...SHARED_UI_LAYERS, ...FEATURES, 'root']),
  // With the reverse order too, no feature imports another.
  ...createOrderZones('./mobile/ui', FEATURES.toReversed()),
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
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{mobile,dev,scripts}/**/*.{ts,tsx}'],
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
    files: ['mobile/{text,ui}/**'],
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
