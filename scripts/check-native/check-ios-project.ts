import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { IOSConfig } from 'expo/config-plugins'

import { LAYOUT_THEME } from '@/mobile/widgets/ios/layout-theme'
import widgetNames from '@/mobile/widgets/widget-names.json'

import { IOS_USAGE_TEXT_PATTERNS, WIDGET_TARGET_NAME, type BuildVariant } from './expectations'
import { checkLinkedModules, findLinkedModules } from './linked-modules'
import { readPlist, readText } from './read-file'

const getAppGroupEntitlement = (appId: string): object => ({
  'com.apple.security.application-groups': [`group.${appId}`],
})

const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy'

/** Both targets read the app group's `UserDefaults`, for which Apple's reason is 1C8F.1. */
const checkPrivacyManifest = (targetDirectory: string): void =>
  assert.match(
    JSON.stringify(readPlist(targetDirectory, PRIVACY_MANIFEST_NAME).NSPrivacyAccessedAPITypes),
    /"NSPrivacyAccessedAPICategoryUserDefaults"[^}]*"1C8F\.1"/
  )

const listResources = (projectDirectory: string, targetName: string): string[] => {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory)
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, targetName)
  const files: { comment: string }[] = project.pbxResourcesBuildPhaseObj(targetUuid).files
  return files.map(({ comment }) => comment.replace(/ in Resources$/, ''))
}

const checkAppTarget = (projectDirectory: string, { appId, hasFirebase }: BuildVariant): void => {
  const appDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory)
  const targetName = path.basename(appDirectory)
  const infoPlist = readPlist(appDirectory, 'Info.plist')
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))
  assert.deepEqual(usageKeys.sort(), Object.keys(IOS_USAGE_TEXT_PATTERNS).sort())
  for (const [key, pattern] of Object.entries(IOS_USAGE_TEXT_PATTERNS)) assert.match(String(infoPlist[key]), pattern)
  assert.equal(infoPlist.UIBackgroundModes, undefined)
  assert.equal(infoPlist.NSSupportsLiveActivities, true)
  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"upfold"/)

  assert.deepEqual(readPlist(appDirectory, `${targetName}.entitlements`), {
    ...getAppGroupEntitlement(appId),
    'com.apple.developer.healthkit': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  })
  assert.equal(existsSync(path.join(appDirectory, 'GoogleService-Info.plist')), hasFirebase)
  const appDelegate = readText(appDirectory, 'AppDelegate.swift')
  assert.equal(appDelegate.includes('FirebaseApp.configure()'), hasFirebase)

  // Under the scene life cycle, the scene delegate starts React Native with the app delegate's factory.
  assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest ?? null), /"EXExpoAppSceneDelegate"/)
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/)
  assert.doesNotMatch(appDelegate, /startReactNative/)

  checkPrivacyManifest(appDirectory)
  const resources = listResources(projectDirectory, targetName)
  assert.ok(resources.includes(PRIVACY_MANIFEST_NAME), `${targetName} does not bundle ${PRIVACY_MANIFEST_NAME}`)
}

const checkWidgetTarget = (projectDirectory: string, { appId }: BuildVariant): void => {
  const targetDirectory = path.join(projectDirectory, 'ios', WIDGET_TARGET_NAME)
  assert.deepEqual(readPlist(targetDirectory, `${WIDGET_TARGET_NAME}.entitlements`), getAppGroupEntitlement(appId))
  assert.match(
    readText(targetDirectory, `${widgetNames.ios}.swift`),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/
  )
  assert.match(
    readText(targetDirectory, 'index.swift'),
    new RegExp(`${widgetNames.ios}\\(\\)\\s+WidgetLiveActivity\\(\\)`)
  )

  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory)
  const bundleIdentifiers = IOSConfig.Target.getNativeTargets(project).map(([, { name }]) =>
    IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectDirectory, { targetName: name })
  )
  assert.deepEqual(bundleIdentifiers, [appId, `${appId}.widgets`])

  checkPrivacyManifest(targetDirectory)
  const fontFiles = readPlist(targetDirectory, 'Info.plist').UIAppFonts as string[]
  assert.deepEqual(listResources(projectDirectory, WIDGET_TARGET_NAME), [
    ...fontFiles,
    PRIVACY_MANIFEST_NAME,
    'Localizable.xcstrings',
  ])
  const fontData = Buffer.concat(fontFiles.map(fileName => readFileSync(path.join(targetDirectory, fileName))))
  for (const postScriptName of Object.values(LAYOUT_THEME.fonts)) {
    // A font's name table is UTF-16 big-endian.
    const encodedName = Buffer.from(postScriptName, 'utf16le').swap16()
    assert.ok(fontData.includes(encodedName), `No font in the widget extension is named ${postScriptName}`)
  }
}

export const checkIosProject = (projectDirectory: string, variant: BuildVariant): void => {
  checkLinkedModules(findLinkedModules(projectDirectory, 'ios'), 'ios', variant)
  checkAppTarget(projectDirectory, variant)
  checkWidgetTarget(projectDirectory, variant)
  const podfileProperties = JSON.parse(readText(projectDirectory, 'ios/Podfile.properties.json'))
  assert.equal(podfileProperties['ios.useFrameworks'], variant.hasFirebase ? 'static' : undefined)
}
