import type { DeviceLocale } from '@/mobile/domain/settings/resolve-locale'
import type { LanguageSettings } from '@/mobile/domain/settings/settings'

export type LocaleSource = {
  getDeviceLocale: () => DeviceLocale
  /** Calls `listener` whenever the device's locale may have changed. The returned function unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void
  /** A copy of the language settings outside the database. It is `undefined` until `saveSettings` has been called. */
  loadSettings: () => Promise<LanguageSettings | undefined>
  saveSettings: (settings: LanguageSettings) => Promise<void>
}
