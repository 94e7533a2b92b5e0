const { existsSync } = require('node:fs')
const path = require('node:path')

const FIREBASE_FILES = { ios: 'GoogleService-Info.plist', android: 'google-services.json' }

const isFirebaseConfigured = Object.values(FIREBASE_FILES).every(name => existsSync(path.join(__dirname, '..', name)))

module.exports = { FIREBASE_FILES, isFirebaseConfigured }
