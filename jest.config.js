/** Packages outside the presets' list whose React Native entry is an ES module or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@kingstinct',
  'lucide-react-native',
  'n2words',
  'nitro-core',
  'p-limit',
  'p-timeout',
  'yocto-queue',
]

const createProject = platform => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [babelJest, babelOptions] = Object.values(preset.transform).find(Array.isArray)
  const [packagePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      // Jest's cache key would not cover the SQL files that babel.config.js inlines into this module.
      'drizzle/migrations\\.js$': [babelJest, { ...babelOptions, configFile: false, presets: ['babel-preset-expo'] }],
      '\\.sql$': '<rootDir>/test/native/support/sql-transformer.js',
      '\\.mjs$': [babelJest, babelOptions],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/install-native-modules.ts'],
    fakeTimers: {
      enableGlobally: true,
      now: new Date(2027, 0, 7, 12).getTime(),
      doNotFake: ['nextTick', 'queueMicrotask'],
    },
  }
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 }
