import { readFileSync } from 'node:fs'
import { formatter } from '@lingui/format-po'

import type { Language } from '@/mobile/domain/settings/languages'

export const readCatalogEntries = (language: Language): { message?: string; translation: string }[] =>
  Object.values(formatter().parse(readFileSync(`locales/${language}.po`, 'utf8')))

/** Matches the translation of `message`, in any of its contexts. `message` has no placeholders. */
export const getTranslationPattern = (language: Language, message: string) => {
  const entries = language === 'en' ? [{ message, translation: message }] : readCatalogEntries(language)
  const texts = entries.flatMap(entry => (entry.message === message && entry.translation) || [])
  if (texts.length === 0) throw new Error(`locales/${language}.po has no translation of "${message}"`)
  return new RegExp(`^(${texts.map(text => text.replace(/[.*+?()]/g, '\\$&').replace(/\s/g, '\\s')).join('|')})$`)
}
