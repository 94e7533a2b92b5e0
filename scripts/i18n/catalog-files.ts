import { createCompiledCatalog, getCatalogs, type CatalogType } from '@lingui/cli/api'
import { getConfig } from '@lingui/conf'

import { getNativeCatalogPath, USAGE_MESSAGES, WIDGET_MESSAGES } from '@/config/native-texts'
import { getElementAt } from '@/mobile/domain/arrays'
import { LANGUAGES, SOURCE_LANGUAGE, type Language } from '@/mobile/domain/settings/languages'

type Catalog = Awaited<ReturnType<typeof getCatalogs>>[number]

const TARGET_LANGUAGES: Language[] = LANGUAGES.filter(language => language !== SOURCE_LANGUAGE)
const NATIVE_IDS = Object.values({ ...USAGE_MESSAGES, ...WIDGET_MESSAGES }).map(({ id }) => id)

/** No argument selects every language that has a catalog. */
export const parseLanguages = (args: string[]): Language[] => {
  const languages = TARGET_LANGUAGES.filter(language => args.length === 0 || args.includes(language))
  if (languages.length < args.length)
    throw new Error(`languages are ${args.join(', ')}, expected distinct values of ${TARGET_LANGUAGES.join(', ')}`)
  return languages
}

export const openCatalog = async (): Promise<Catalog> => getElementAt(await getCatalogs(getConfig()), 0)

/** Hermes stores a string in one byte per character only if all of it is ASCII. */
const escapeNonAscii = (json: string): string =>
  json.replace(/[\u0080-\uffff]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`)

/** Returns the content of each generated file by its path. An untranslated message is left out, and shows its English. */
export const compileCatalog = (language: Language, entries: CatalogType): Record<string, string> => {
  const appTranslations: Record<string, string> = {}
  const nativeTranslations: Record<string, string> = {}
  for (const [id, { translation }] of Object.entries(entries)) {
    const translations = NATIVE_IDS.includes(id) ? nativeTranslations : appTranslations
    if (translation) translations[id] = translation
  }
  const { messages } = JSON.parse(createCompiledCatalog(language, appTranslations, { namespace: 'json' }).source)
  return {
    [`mobile/text/catalogs/${language}.json`]: `${JSON.stringify(escapeNonAscii(JSON.stringify(messages)))}\n`,
    [getNativeCatalogPath(language)]: `${JSON.stringify(nativeTranslations, null, 2)}\n`,
  }
}
