import { getLanguageCode, LANGUAGES, SOURCE_LANGUAGE, type Language } from './languages'
import type { LanguageSettings } from './settings'

export type DeviceLocale = {
  /** BCP 47 tags, in order of preference. */
  languageTags: readonly string[]
  /** The device's region setting. It defaults to the region of the first tag. */
  regionCode?: string | null
  uses24HourClock?: boolean | null
}

export type ResolvedLocale = {
  /** The language of text, dates and speech. */
  language: Language
  countingLanguage: Language
  /** For `Intl`: `language` with the device's region and clock, the Gregorian calendar and Latin digits. */
  formatTag: string
  /** `language` with a region for which phones have a voice. */
  speechTag: string
  /** `countingLanguage` with the region that the device lists for it. A recognizer may lack that combination. */
  recognitionTag: string
}

/** The regions with a system voice. The first is the default. */
const VOICE_REGIONS: Record<Language, [string, ...string[]]> = {
  en: ['US', 'AU', 'GB', 'IE', 'IN', 'ZA'],
  es: ['ES', 'MX'],
  de: ['DE'],
  fr: ['FR', 'CA'],
  'pt-BR': ['BR'],
}

const findRegionCode = (text: string | null | undefined): string | undefined => text?.match(/\b([A-Z]{2}|\d{3})\b/)?.[0]

const matchLanguage = (languageTag: string): Language | undefined =>
  LANGUAGES.find(language => getLanguageCode(language) === getLanguageCode(languageTag))

const buildTag = (language: Language, regionCode = VOICE_REGIONS[language][0]): string =>
  `${getLanguageCode(language)}-${regionCode}`

export const resolveLocale = (settings: LanguageSettings, device: DeviceLocale): ResolvedLocale => {
  const { languageTags, uses24HourClock } = device
  const deviceLanguage = languageTags.map(matchLanguage).find(Boolean) ?? SOURCE_LANGUAGE
  const language = settings.language === 'system' ? deviceLanguage : settings.language
  const countingLanguage = settings.countingLanguage === 'interface' ? language : settings.countingLanguage
  const regionCode = findRegionCode(device.regionCode) ?? findRegionCode(languageTags[0])
  const hourCycleSubtags = typeof uses24HourClock === 'boolean' ? `-hc-${uses24HourClock ? 'h23' : 'h12'}` : ''
  const voiceRegionCode = VOICE_REGIONS[language].find(candidate => candidate === regionCode)
  const countingRegionCode = findRegionCode(languageTags.find(tag => matchLanguage(tag) === countingLanguage))
  return {
    language,
    countingLanguage,
    formatTag: `${buildTag(language, regionCode)}-u-ca-gregory${hourCycleSubtags}-nu-latn`,
    speechTag: buildTag(language, voiceRegionCode),
    recognitionTag: buildTag(countingLanguage, countingRegionCode),
  }
}
