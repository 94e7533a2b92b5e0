export const PLATFORMS = ['ios', 'android'] as const

export type Platform = (typeof PLATFORMS)[number]

export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget'

export type BuildVariant = { appVariant: 'development' | 'production'; appId: string; hasFirebase: boolean }

export const BUILD_VARIANTS: BuildVariant[] = [
  { appVariant: 'production', appId: 'com.upfold.app', hasFirebase: false },
  { appVariant: 'production', appId: 'com.upfold.app', hasFirebase: true },
  { appVariant: 'development', appId: 'com.upfold.app.dev', hasFirebase: false },
]

/** Every permission that Upfold may hold, with the feature that uses it. */
export const ANDROID_PERMISSION_USES = {
  'android.permission.CAMERA': 'camera counting',
  'android.permission.INTERNET': 'crash reports, and Metro in a debug build',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'the audio mode for sound cues',
  'android.permission.POST_NOTIFICATIONS': 'rest alerts, reminders and the ongoing notification',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'reminders after a restart',
  'android.permission.HIGH_SAMPLING_RATE_SENSORS': 'motion counting above 5 Hz',
  'android.permission.RECORD_AUDIO': 'voice counting',
  'android.permission.SCHEDULE_EXACT_ALARM': 'rest alerts on time',
  'android.permission.VIBRATE': 'haptic cues',
  'android.permission.health.WRITE_EXERCISE': 'health sync',
}

/** Permissions that Maven dependencies add in a Gradle build, and that the app's manifest must therefore remove. */
export const MAVEN_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'android.permission.READ_PHONE_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
]

export const IOS_USAGE_TEXT_PATTERNS = {
  NSCameraUsageDescription: /^Upfold uses the camera to count your sit-ups\./,
  NSHealthShareUsageDescription: /^Upfold only looks for its own workouts/,
  NSHealthUpdateUsageDescription: /^Upfold adds your finished sit-up workouts to Apple Health\.$/,
  // expo-dev-launcher's build phase removes this key from a release build, provided that the text is its own.
  NSLocalNetworkUsageDescription: /^Expo Dev Launcher/,
  NSMicrophoneUsageDescription: /^Upfold listens while you count your sit-ups out loud\./,
  NSMotionUsageDescription: /^Upfold senses your phone’s movement to count your sit-ups\./,
  NSSpeechRecognitionUsageDescription: /^Upfold .* speech service may process the audio\.$/,
}

export const SHARED_MODULES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@react-native-async-storage/async-storage',
  '@react-native-community/slider',
  'expo',
  'expo-application',
  'expo-asset',
  'expo-audio',
  'expo-constants',
  'expo-crypto',
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-document-picker',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-json-utils',
  'expo-keep-awake',
  'expo-localization',
  'expo-manifests',
  'expo-modules-core',
  'expo-notifications',
  'expo-sensors',
  'expo-sharing',
  'expo-speech',
  'expo-speech-recognition',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-system-ui',
  'expo-updates-interface',
  'react-native-fast-tflite',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-vision-camera',
  'react-native-vision-camera-resizer',
  'react-native-vision-camera-worklets',
  'react-native-worklets',
]

/** Packages that are linked on one platform, and whose JavaScript must stay out of the other's bundle. */
export const PLATFORM_MODULES: Record<Platform, string[]> = {
  ios: [
    '@expo/ui',
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'expo-modules-jsi',
    'expo-widgets',
  ],
  android: ['react-native-android-widget', 'react-native-health-connect'],
}

/** Packages whose JavaScript runs on both platforms, but that have native code for one only. */
export const PARTLY_NATIVE_MODULES: Record<Platform, string[]> = { ios: [], android: ['expo-status-bar'] }

export const FIREBASE_MODULES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
