import { DEFAULT_SETTINGS, type LanguageSettings } from '@/mobile/domain/settings/settings'
import { activateLocale } from '@/mobile/text/active-locale'

import { runBestEffort } from '../best-effort'
import type { LocaleSource } from './locale-source'

/** The screens and Android's widget task can share a process, and so share this. */
let knownSettings: LanguageSettings | undefined

export const applyDeviceLocale = (source: LocaleSource): void =>
  activateLocale(knownSettings ?? DEFAULT_SETTINGS, source.getDeviceLocale())

/** `settings` come from the database. */
export const applyLanguageSettings = (source: LocaleSource, settings: LanguageSettings): void => {
  knownSettings = settings
  applyDeviceLocale(source)
  runBestEffort(() => source.saveSettings(settings))
}

/** For code that cannot read the database. It never overrides the database's settings, and never rejects for the copy. */
export const applySavedLanguageSettings = async (source: LocaleSource): Promise<void> => {
  const savedSettings = await source.loadSettings().catch(() => undefined)
  knownSettings ??= savedSettings
  applyDeviceLocale(source)
}
