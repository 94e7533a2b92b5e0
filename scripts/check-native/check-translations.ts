import assert from 'node:assert/strict'
import path from 'node:path'
import { IOSConfig } from 'expo/config-plugins'

import { translateNativeMessage, USAGE_MESSAGES, WIDGET_MESSAGES } from '@/config/native-texts'
import { LANGUAGES } from '@/mobile/domain/settings/languages'
import widgetNames from '@/mobile/widgets/widget-names.json'

import { WIDGET_TARGET_NAME } from './expectations'
import { readPlist, readText } from './read-file'

const assertFileIncludes = (filePath: string, expectedText: string): void =>
  assert.ok(readText(filePath).includes(expectedText), `${filePath} does not contain ${expectedText}`)

const checkIosTranslations = (projectDirectory: string): void => {
  const appDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory)
  assert.deepEqual(readPlist(appDirectory, 'Info.plist').CFBundleLocalizations, LANGUAGES)
  for (const language of LANGUAGES) {
    const stringsPath = path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`)
    for (const message of Object.values(USAGE_MESSAGES)) {
      assertFileIncludes(stringsPath, `${message.id} = "${translateNativeMessage(message, language)}";`)
    }
  }

  const widgetDirectory = path.join(projectDirectory, 'ios', WIDGET_TARGET_NAME)
  const { strings } = JSON.parse(readText(widgetDirectory, 'Localizable.xcstrings'))
  for (const message of [WIDGET_MESSAGES.todayLabel, WIDGET_MESSAGES.weekDescription]) {
    assertFileIncludes(path.join(widgetDirectory, `${widgetNames.ios}.swift`), `("${message.message}")`)
    for (const language of LANGUAGES) {
      const { stringUnit } = strings[message.message].localizations[language]
      assert.equal(stringUnit.value, translateNativeMessage(message, language))
    }
  }
}

const checkAndroidTranslations = (projectDirectory: string): void => {
  const resolvePath = (filePath: string): string => path.join(projectDirectory, 'android/app/src/main', filePath)
  const manifestPath = resolvePath('AndroidManifest.xml')
  const defaultStringsPath = resolvePath('res/values/strings.xml')
  const { todayLabel, todayDescription, weekLabel, weekDescription } = WIDGET_MESSAGES
  assertFileIncludes(manifestPath, 'android:localeConfig="@xml/locales_config"')
  for (const { id } of [todayLabel, weekLabel]) assertFileIncludes(manifestPath, `android:label="@string/${id}"`)
  for (const { id } of [todayDescription, weekDescription]) assertFileIncludes(defaultStringsPath, `>@string/${id}<`)
  for (const { id, message } of Object.values(WIDGET_MESSAGES))
    assertFileIncludes(defaultStringsPath, `name="${id}">${message}<`)

  for (const language of LANGUAGES) {
    assertFileIncludes(resolvePath('res/xml/locales_config.xml'), `android:name="${language}"`)
    const stringsPath = resolvePath(`res/values-b+${language.replace('-', '+')}/strings.xml`)
    for (const message of Object.values(WIDGET_MESSAGES)) {
      assertFileIncludes(stringsPath, `name="${message.id}">"${translateNativeMessage(message, language)}"<`)
    }
  }
}

export const checkTranslations = (projectDirectory: string): void => {
  checkIosTranslations(projectDirectory)
  checkAndroidTranslations(projectDirectory)
}
