import { t } from '@lingui/core/macro'

import { getCommandWords } from '@/mobile/domain/counting/voice/languages/registry'

import { getActiveLocale } from './active-locale'
import { getLanguageName } from './language-names'

export const getCountingLanguageName = (): string => getLanguageName(getActiveLocale().countingLanguage)

export const getActiveCommandWords = (): ReturnType<typeof getCommandWords> =>
  getCommandWords(getActiveLocale().countingLanguage)

export const formatRecognizedText = (recognizedText: string): string => t`Heard “${recognizedText}”`
