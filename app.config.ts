// Expo transpiles this file only; tsx loads the TypeScript files that it imports.
import 'tsx/cjs'

import path from 'node:path'
import type { ConfigContext, ExpoConfig } from 'expo/config'

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './config/android-permissions'
import { FIREBASE_FILES, isFirebaseConfigured } from './config/firebase-files'
import { USAGE_MESSAGES } from './config/native-texts'
import { PRIVACY_MANIFEST } from './config/privacy-manifest'
import { getWidgetPlugins } from './config/widget-plugins'
import { withHealthPrivacyLink } from './config/with-health-privacy-link'
import { withLeftToRightLayout } from './config/with-left-to-right-layout'
import { withLocalNotificationsOnly } from './config/with-local-notifications-only'
import { withNativeTranslations } from './config/with-native-translations'
import { withWidgetResources } from './config/with-widget-resources'
import { LANGUAGES } from './mobile/domain/settings/languages'
import { PALETTES } from './mobile/theme/palettes'
import { version } from './package.json'

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development'
const APP_ID = IS_DEVELOPMENT ? 'com.upfold.app.dev' : 'com.upfold.app'

const WIDGET_FONT_PATHS = [
  require.resolve('@expo-google-fonts/saira/600SemiBold/Saira_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/saira-condensed/700Bold/SairaCondensed_700Bold.ttf'),
]

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
]

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  /** Expo resolves paths from `projectRoot`, which is `dev/` for the dev entry. */
  const resolvePath = (filePath: string): `./${string}` =>
    `./${path.relative(projectRoot, path.resolve(__dirname, filePath))}`
  const resolveImage = (name: string): `./${string}` => resolvePath(`assets/images/${name}.png`)
  const widgetFonts = WIDGET_FONT_PATHS.map(resolvePath)
  const { accent, background } = PALETTES.dark

  const config: ExpoConfig = {
    name: IS_DEVELOPMENT ? 'Upfold Dev' : 'Upfold',
    slug: 'upfold',
    scheme: 'upfold',
    version,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: resolveImage('icon'),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSCameraUsageDescription: USAGE_MESSAGES.camera.message },
      privacyManifests: PRIVACY_MANIFEST,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      ...(isFirebaseConfigured && { googleServicesFile: resolvePath(FIREBASE_FILES.ios) }),
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: resolveImage('adaptive-icon'),
        monochromeImage: resolveImage('monochrome-icon'),
        backgroundColor: background,
      },
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      ...(isFirebaseConfigured && { googleServicesFile: resolvePath(FIREBASE_FILES.android) }),
    },
    // Expo resolves the favicon from both `projectRoot` and the working directory, so its path is absolute.
    web: { favicon: path.resolve(projectRoot, resolveImage('favicon')) },
    extra: { isFirebaseConfigured },
    plugins: [
      [
        'expo-build-properties',
        {
          // Health Connect and the camera's frame resizer need API level 26.
          android: { minSdkVersion: 26 },
          ios: {
            // An app that is built with the iOS 27 SDK crashes at launch without the scene life cycle.
            enableSceneSupport: true,
            ...(isFirebaseConfigured && {
              useFrameworks: 'static',
              forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
            }),
          },
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
      ['expo-localization', { supportedLocales: [...LANGUAGES] }],
      ['expo-splash-screen', { image: resolveImage('splash-icon'), imageWidth: 180, backgroundColor: background }],
      ['expo-notifications', { icon: resolveImage('notification-icon'), color: accent }],
      ['expo-audio', { microphonePermission: USAGE_MESSAGES.microphone.message, enableBackgroundPlayback: false }],
      [
        'expo-speech-recognition',
        {
          microphonePermission: USAGE_MESSAGES.microphone.message,
          speechRecognitionPermission: USAGE_MESSAGES.speechRecognition.message,
        },
      ],
      // The accelerometer never prompts, but App Store Connect demands the text because the library links `CMPedometer`.
      ['expo-sensors', { motionPermission: USAGE_MESSAGES.motion.message }],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthUpdateUsageDescription: USAGE_MESSAGES.healthUpdate.message,
          NSHealthShareUsageDescription: USAGE_MESSAGES.healthShare.message,
        },
      ],
      ...getWidgetPlugins(APP_ID, widgetFonts, resolvePath('assets/widget-previews')),
      ...(isFirebaseConfigured ? FIREBASE_PLUGINS : []),
    ],
  }

  // Mods run in reverse order of registration, so these see the output of every entry in `plugins`.
  return withWidgetResources(
    withHealthPrivacyLink(withLeftToRightLayout(withLocalNotificationsOnly(withNativeTranslations(config)))),
    widgetFonts
  )
}
