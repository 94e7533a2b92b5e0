import AsyncStorage from '@react-native-async-storage/async-storage'
import { getCalendars, getLocales } from 'expo-localization'
import { AppState } from 'react-native'

import { languageSettingsSchema } from '@/mobile/domain/settings/settings'

import type { LocaleSource } from '../locale-source'

const SETTINGS_KEY = 'upfold.language-settings'

export const expoLocaleSource: LocaleSource = {
  getDeviceLocale: () => {
    const locales = getLocales()
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      uses24HourClock: getCalendars()[0].uses24hourClock,
    }
  },
  // The library exports its change events only through hooks. The system settings are changed in another app.
  subscribeToChanges: listener => {
    const subscription = AppState.addEventListener('change', state => state === 'active' && listener())
    return () => subscription.remove()
  },
  loadSettings: async () =>
    languageSettingsSchema.safeParse(JSON.parse((await AsyncStorage.getItem(SETTINGS_KEY)) ?? 'null')).data,
  saveSettings: settings => AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
}
