import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { AndroidConfig, withAndroidManifest, withMainActivity, type ConfigPlugin } from 'expo/config-plugins'

const ACTIVITY_NAME = 'PrivacyLinkActivity'

/** React Native's `Linking` reports only an `ACTION_VIEW` intent with a URI, which Health Connect's intents are not. */
const ACTIVITY_SOURCE = `
import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val link = Intent(Intent.ACTION_VIEW, Uri.parse("upfold://privacy"), this, MainActivity::class.java)
    startActivity(link)
    finish()
  }
}
`

/** Receives the link up to Android 13. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] }],
}

/** Receives the link from Android 14. */
const ACTIVITY_ALIAS: NonNullable<AndroidConfig.Manifest.ManifestApplication['activity-alias']>[number] = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
}

const upsertComponent = <Component extends { $?: { 'android:name': string } }>(
  components: Component[] = [],
  component: Component
): Component[] => [...components.filter(({ $ }) => $?.['android:name'] !== component.$?.['android:name']), component]

const withManifestEntries: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.activity = upsertComponent(application.activity, ACTIVITY)
    application['activity-alias'] = upsertComponent(application['activity-alias'], ACTIVITY_ALIAS)
    return modConfig
  })

const withActivitySource: ConfigPlugin = config =>
  withMainActivity(config, modConfig => {
    const { path: mainActivityPath, contents } = modConfig.modResults
    const packageDeclaration = contents.match(/^package .+$/m)?.[0]
    if (!packageDeclaration) throw new Error(`${mainActivityPath} has no package declaration`)
    const sourcePath = path.join(path.dirname(mainActivityPath), `${ACTIVITY_NAME}.kt`)
    writeFileSync(sourcePath, `${packageDeclaration}\n${ACTIVITY_SOURCE}`)
    return modConfig
  })

/**
 * Opens the Privacy screen from Health Connect's privacy policy link. It replaces the plugin of
 * react-native-health-connect, which sends the same two intents to `MainActivity`, where they open Today.
 */
export const withHealthPrivacyLink: ConfigPlugin = config => withActivitySource(withManifestEntries(config))
