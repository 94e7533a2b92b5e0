import { DEFAULT_SETTINGS, type LanguageSettings } from '@/mobile/domain/settings/settings'
import { activateLocale } from '@/mobile/text/active-locale'

import { runBestEffort } from '../best-effort'
import type { LocaleSource } from './locale-source'

/** Module state, because the screens and Android's widget task can run in one process. */
let knownSettings: LanguageSettings | undefined

export const applyDeviceLocale = (source: LocaleSource): void =>
  activateLocale(knownSettings ?? DEFAULT_SETTINGS, source.getDeviceLocale())

/** `settings` come from the database. */
export const applyLanguageSettings = (source: LocaleSource, settings: LanguageSettings): void => {
  knownSettings = settings
  applyDeviceLocale(source)
  runBestEffort(() => source.saveSettings(settings))
}

/**
 * Applies the copy of the settings in `source`, for code that cannot read the database. Settings from the database take
 * precedence, and a copy that fails to load is ignored.
 */
export const applySavedLanguageSettings = async (source: LocaleSource): Promise<void> => {
  const savedSettings = await source.loadSettings().catch(() => undefined)
  knownSettings ??= savedSettings
  applyDeviceLocale(source)
}
