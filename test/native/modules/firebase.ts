import { NativeModules } from 'react-native'

type NativeError = { message: string; frames: { file: string }[] }

export const crashlytics = { nonFatalErrors: [] as NativeError[], fatalErrors: [] as NativeError[] }

/** The `extra` of the embedded app config. */
export const appConfigExtra = { isFirebaseConfigured: false }

/** Makes this a release build with the Firebase files and the settings of firebase.json. Call it before the launch. */
export const linkFirebase = ({ isCollectionEnabled = true, hasDefaultApp = true } = {}) => {
  appConfigExtra.isFirebaseConfigured = true
  NativeModules.NativeRNFBTurboApp = {
    NATIVE_FIREBASE_APPS: hasDefaultApp ? [{ appConfig: { name: '[DEFAULT]' }, options: {} }] : [],
    addListener: () => {},
    removeListeners: () => {},
  }
  NativeModules.NativeRNFBTurboUtils = {}
  NativeModules.NativeRNFBTurboCrashlytics = {
    isCrashlyticsCollectionEnabled: isCollectionEnabled,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
    setAttribute: async () => {},
    recordErrorPromise: async (error: NativeError) => void crashlytics.nonFatalErrors.push(error),
    crashWithStackPromise: async (error: NativeError) => void crashlytics.fatalErrors.push(error),
  }
}
