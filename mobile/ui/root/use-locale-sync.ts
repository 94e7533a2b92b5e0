import { useEffect, useLayoutEffect } from 'react'

import { applyDeviceLocale, applyLanguageSettings } from '@/mobile/services/locale-source/apply-locale'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettingsQuery } from '@/mobile/ui/data/use-settings'

/** Keeps the active locale in step with the settings and the device. */
export const useLocaleSync = (): void => {
  const { localeSource } = useServices()
  const { language, countingLanguage } = useSettingsQuery().data ?? {}
  useLayoutEffect(() => {
    if (language && countingLanguage) applyLanguageSettings(localeSource, { language, countingLanguage })
  }, [localeSource, language, countingLanguage])
  useEffect(() => localeSource.subscribeToChanges(() => applyDeviceLocale(localeSource)), [localeSource])
}
