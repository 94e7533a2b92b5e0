import assert from 'node:assert/strict'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'

import { FONT_FAMILIES } from '@/mobile/theme/tokens'
import widgetNames from '@/mobile/widgets/widget-names.json'

import { ANDROID_PERMISSION_USES, type BuildVariant } from './expectations'
import { checkLinkedModules, findLinkedModules } from './linked-modules'

type Manifest = AndroidConfig.Manifest.AndroidManifest

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest

/** Merges as Gradle does, except for the manifests of Maven dependencies, which only a Gradle build downloads. */
const mergePermissions = (manifests: Manifest[]): string[] => {
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $)
  const names = new Set(permissions.map(permission => permission['android:name']))
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name'])
  }
  return [...names].sort()
}

export const checkAndroidProject = async (projectDirectory: string, variant: BuildVariant): Promise<void> => {
  const resolvePath = (filePath: string): string => path.join(projectDirectory, 'android', filePath)
  const readText = (filePath: string): string => readFileSync(resolvePath(filePath), 'utf8')

  const linkedModules = findLinkedModules(projectDirectory, 'android')
  checkLinkedModules(linkedModules, 'android', variant)

  const appManifest = await readAndroidManifestAsync(resolvePath('app/src/main/AndroidManifest.xml'))
  const libraryManifests = await Promise.all(
    linkedModules
      .map(name => path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readAndroidManifestAsync)
  )
  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), Object.keys(ANDROID_PERMISSION_USES).sort())
  assert.ok(AndroidConfig.Scheme.hasScheme('upfold', appManifest), 'The manifest has no intent filter for upfold://')
  assert.equal(getMainApplicationMetaDataValue(appManifest, 'firebase_messaging_auto_init_enabled'), 'false')

  const { receiver = [], service = [] } = getMainApplicationOrThrow(appManifest)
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
    assert.match(
      readText(`app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      /updatePeriodMillis="1800000"/
    )
  }
  assert.deepEqual(
    readdirSync(resolvePath('app/src/main/assets/fonts')).sort(),
    [FONT_FAMILIES.display, FONT_FAMILIES.strong].map(family => `${family}.ttf`).sort()
  )

  assert.match(readText('gradle.properties'), /^android\.minSdkVersion=26$/m)
  assert.equal(existsSync(resolvePath('app/google-services.json')), variant.hasFirebase)
  assert.equal(readText('app/build.gradle').includes('com.google.firebase.crashlytics'), variant.hasFirebase)
}
