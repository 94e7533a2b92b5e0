import { useStore } from 'zustand'

import type { ResolvedLocale } from '@/mobile/domain/settings/resolve-locale'
import { localeStore } from '@/mobile/text/active-locale'

/** Renders the caller again when the locale changes. Screens follow their navigator, so only a `memo` needs this. */
export const useActiveLocale = (): ResolvedLocale => useStore(localeStore)
