import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'

import { FONT_FAMILIES } from '@/mobile/theme/tokens'
import widgetNames from '@/mobile/widgets/widget-names.json'

import { ANDROID_PERMISSION_USES, MAVEN_PERMISSIONS, type BuildVariant } from './expectations'
import { checkLinkedModules, findLinkedModules } from './linked-modules'
import { readText } from './read-file'

type Manifest = AndroidConfig.Manifest.AndroidManifest

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest

/** Merges as Gradle does. `MAVEN_PERMISSIONS` represents the manifests that only a Gradle build downloads. */
const mergePermissions = (manifests: Manifest[]): string[] => {
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $)
  const names = new Set([...MAVEN_PERMISSIONS, ...permissions.map(permission => permission['android:name'])])
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name'])
  }
  return [...names].sort()
}

const HEALTH_PRIVACY_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
]

/** Returns the activities that an intent with `actionName` can start, directly or through an alias. */
const resolveActivities = (manifest: Manifest, actionName: string): (string | undefined)[] => {
  const { activity = [], 'activity-alias': aliases = [] } = getMainApplicationOrThrow(manifest)
  return ([...activity, ...aliases] as AndroidConfig.Manifest.ManifestActivity[])
    .filter(component =>
      component['intent-filter']?.some(({ action }) => action?.some(({ $ }) => $['android:name'] === actionName))
    )
    .map(({ $ }) => $['android:targetActivity'] ?? $['android:name'])
}

const checkPrivacyActivity = (sourceDirectory: string, manifest: Manifest, appId: string): void => {
  for (const actionName of HEALTH_PRIVACY_ACTIONS) {
    assert.deepEqual(resolveActivities(manifest, actionName), ['.PrivacyLinkActivity'])
  }
  const activitySource = readText(sourceDirectory, 'java', ...appId.split('.'), 'PrivacyLinkActivity.kt')
  assert.match(activitySource, new RegExp(`^package ${appId}\n.*"upfold://privacy"`, 's'))
}

const checkWidgets = (sourceDirectory: string, manifest: Manifest): void => {
  const { receiver = [], service = [] } = getMainApplicationOrThrow(manifest)
  const names = Object.values(widgetNames.android)
  assert.deepEqual(
    receiver.map(({ $ }) => $['android:name']),
    names.map(name => `.widget.${name}`)
  )
  assert.deepEqual(
    service.map(({ $ }) => $['android:name']),
    ['com.reactnativeandroidwidget.RNWidgetCollectionService']
  )
  for (const name of names) {
    const providerXml = readText(sourceDirectory, `res/xml/widgetprovider_${name.toLowerCase()}.xml`)
    assert.match(providerXml, /updatePeriodMillis="1800000"/)
  }
  assert.deepEqual(
    readdirSync(path.join(sourceDirectory, 'assets/fonts')).sort(),
    [FONT_FAMILIES.display, FONT_FAMILIES.strong].map(family => `${family}.ttf`).sort()
  )
}

export const checkAndroidProject = async (projectDirectory: string, variant: BuildVariant): Promise<void> => {
  const androidDirectory = path.join(projectDirectory, 'android')
  const sourceDirectory = path.join(androidDirectory, 'app/src/main')

  const linkedModules = findLinkedModules(projectDirectory, 'android')
  checkLinkedModules(linkedModules, 'android', variant)

  const appManifest = await readAndroidManifestAsync(path.join(sourceDirectory, 'AndroidManifest.xml'))
  const libraryManifests = await Promise.all(
    linkedModules
      .map(name => path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readAndroidManifestAsync)
  )
  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), Object.keys(ANDROID_PERMISSION_USES).sort())
  assert.ok(AndroidConfig.Scheme.hasScheme('upfold', appManifest), 'The manifest has no intent filter for upfold://')
  assert.equal(getMainApplicationMetaDataValue(appManifest, 'firebase_messaging_auto_init_enabled'), 'false')

  const { $: attributes } = getMainApplicationOrThrow(appManifest)
  assert.equal(attributes['android:supportsRtl'], 'false')
  assert.match(String(attributes['tools:replace']), /android:supportsRtl/)

  checkPrivacyActivity(sourceDirectory, appManifest, variant.appId)
  checkWidgets(sourceDirectory, appManifest)

  const appBuildScript = readText(androidDirectory, 'app/build.gradle')
  assert.match(readText(androidDirectory, 'gradle.properties'), /^android\.minSdkVersion=26$/m)
  assert.equal(existsSync(path.join(androidDirectory, 'app/google-services.json')), variant.hasFirebase)
  assert.equal(appBuildScript.includes('com.google.firebase.crashlytics'), variant.hasFirebase)
}
