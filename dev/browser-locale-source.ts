import type { LocaleSource } from '@/mobile/services/locale-source/locale-source'
import { expoLocaleSource } from '@/mobile/services/locale-source/native/expo-locale-source'

/** A browser's languages can change while the page is visible. */
export const browserLocaleSource: LocaleSource = {
  ...expoLocaleSource,
  subscribeToChanges: listener => {
    addEventListener('languagechange', listener)
    return () => removeEventListener('languagechange', listener)
  },
}
