import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins'

import { LANGUAGES, SOURCE_LANGUAGE, type Language } from '../mobile/domain/settings/languages'
import { translateNativeMessage, USAGE_MESSAGES, WIDGET_MESSAGES, type NativeMessage } from './native-texts'

const translateMessages = (messages: Record<string, NativeMessage>, language: Language): Record<string, string> =>
  Object.fromEntries(Object.values(messages).map(message => [message.id, translateNativeMessage(message, language)]))

/** An Xcode string catalog. SwiftUI looks a widget's name and description up by their English text. */
export const buildWidgetStringCatalog = (): string => {
  const strings = Object.values(WIDGET_MESSAGES).map(message => {
    const localizations = LANGUAGES.map(language => [
      language,
      { stringUnit: { state: 'translated', value: translateNativeMessage(message, language) } },
    ])
    return [message.message, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }]
  })
  return JSON.stringify({ sourceLanguage: SOURCE_LANGUAGE, strings: Object.fromEntries(strings), version: '1.0' })
}

/** Translates iOS's permission prompts and Android's widget picker. */
export const withNativeTranslations: ConfigPlugin = config => {
  const locales = LANGUAGES.map(language => [
    language,
    { ios: translateMessages(USAGE_MESSAGES, language), android: translateMessages(WIDGET_MESSAGES, language) },
  ])
  // `locales` writes no default resources, which a phone in any other language needs.
  return withStringsXml({ ...config, locales: Object.fromEntries(locales) }, modConfig => {
    const items = Object.values(WIDGET_MESSAGES).map(({ id, message }) =>
      AndroidConfig.Resources.buildResourceItem({ name: id, value: message })
    )
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults)
    return modConfig
  })
}
