import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins'

/** expo-notifications and expo-widgets add the push entitlement unconditionally. */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })

/** Once Firebase is configured, the Messaging SDK that expo-notifications links would register a push token. */
const withoutPushRegistration: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false'
    )
    return modConfig
  })

export const withLocalNotificationsOnly: ConfigPlugin = config =>
  withoutPushRegistration(withoutPushEntitlement(config))
