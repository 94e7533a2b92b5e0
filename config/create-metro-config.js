const { createHash } = require('node:crypto')
const { readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const MIGRATIONS_DIRECTORY = join(__dirname, '../drizzle')

const hashMigrations = () =>
  readdirSync(MIGRATIONS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.sql'))
    .reduce((hash, fileName) => hash.update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName))), createHash('sha256'))
    .digest('hex')

exports.createMetroConfig = projectDirectory => {
  const config = getDefaultConfig(projectDirectory)
  // @mediapipe/pose ships its detector, a TFLite model, with the extension `data`.
  config.resolver.assetExts.push('tflite', 'data')
  // Babel inlines the SQL files into their importer, whose cache key does not cover them.
  config.cacheVersion = hashMigrations()
  return config
}
