import type { Messages } from '@lingui/core'
import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

import type { Language } from '@/mobile/domain/settings/languages'
import { resolveLocale, type DeviceLocale, type ResolvedLocale } from '@/mobile/domain/settings/resolve-locale'
import { DEFAULT_SETTINGS, type LanguageSettings } from '@/mobile/domain/settings/settings'

import germanCatalog from './catalogs/de.json'
import spanishCatalog from './catalogs/es.json'
import frenchCatalog from './catalogs/fr.json'
import portugueseCatalog from './catalogs/pt-BR.json'
import { i18n } from './translator'

/** `npm run i18n` compiles each catalog to JSON text, which is parsed only when its language is activated. */
const CATALOGS: Record<Language, string> = {
  en: '{}',
  es: spanishCatalog,
  de: germanCatalog,
  fr: frenchCatalog,
  'pt-BR': portugueseCatalog,
}

export const localeStore = createStore<ResolvedLocale>(() => resolveLocale(DEFAULT_SETTINGS, { languageTags: [] }))

export const getActiveLocale = localeStore.getState

/** Switches every text, format and voice of this process. */
export const activateLocale = (settings: LanguageSettings, device: DeviceLocale): void => {
  const locale = resolveLocale(settings, device)
  if (shallow(locale, getActiveLocale())) return
  const messages = JSON.parse(CATALOGS[locale.language]) as Messages
  i18n.loadAndActivate({ locale: locale.language, locales: locale.formatTag, messages })
  localeStore.setState(locale)
}
