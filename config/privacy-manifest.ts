import type { ExpoConfig } from 'expo/config'

/**
 * The required-reason APIs of the code that both the app and the widget extension link. `pod install` adds the
 * libraries' own declarations to the app's manifest only.
 */
const REASONS_BY_CATEGORY = {
  // 1C8F.1 is the app group that holds the widgets' timeline; the other three reasons are React Native's.
  UserDefaults: ['1C8F.1', 'CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
}

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
} satisfies NonNullable<ExpoConfig['ios']>['privacyManifests']
