const { isFirebaseConfigured } = require('./config/firebase-files')

const UNLINKED = { platforms: { ios: null, android: null } }

// Autolinking ignores the plugin list, and unconfigured Firebase pods abort `pod install`.
module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
}
