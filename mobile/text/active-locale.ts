import type { Messages } from '@lingui/core'
import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

import { resolveLocale, type DeviceLocale, type ResolvedLocale } from '@/mobile/domain/settings/resolve-locale'
import { DEFAULT_SETTINGS, type LanguageSettings } from '@/mobile/domain/settings/settings'

import compiledCatalogs from './compiled-catalogs.json'
import { i18n } from './translator'

export const localeStore = createStore<ResolvedLocale>(() => resolveLocale(DEFAULT_SETTINGS, { languageTags: [] }))

export const getActiveLocale = localeStore.getState

/** Switches every text, format and voice of this process. Each catalogue is JSON text, parsed only when activated. */
export const activateLocale = (settings: LanguageSettings, device: DeviceLocale): void => {
  const locale = resolveLocale(settings, device)
  if (shallow(locale, getActiveLocale())) return
  const messages = JSON.parse(compiledCatalogs[locale.language]) as Messages
  i18n.loadAndActivate({ locale: locale.language, locales: locale.formatTag, messages })
  localeStore.setState(locale)
}
