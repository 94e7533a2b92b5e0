import type { Language } from '@/mobile/domain/settings/languages'
import { getActiveLocale } from '@/mobile/text/active-locale'

import type { ApiRuntime } from '../unit-of-work'

export const createChannelSync = ({ services: { notifier } }: ApiRuntime): (() => Promise<void>) => {
  let appliedLanguage: Language | undefined
  return async () => {
    const { language } = getActiveLocale()
    if (language === appliedLanguage) return
    await notifier.translateChannels()
    appliedLanguage = language
  }
}
