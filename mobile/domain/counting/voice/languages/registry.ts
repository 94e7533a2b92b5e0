import type { Language } from '../../../settings/languages'
import type { VoiceCommand, VoiceLanguage } from '../voice-language'
import { ENGLISH } from './english'
import { FRENCH } from './french'
import { GERMAN } from './german'
import { PORTUGUESE } from './portuguese'
import { SPANISH } from './spanish'

export const VOICE_LANGUAGES: Record<Language, VoiceLanguage> = {
  en: ENGLISH,
  es: SPANISH,
  de: GERMAN,
  fr: FRENCH,
  'pt-BR': PORTUGUESE,
}

/** The phrases that hints name, whichever language the hint itself is in. */
export const getCommandWords = (countingLanguage: Language): Record<VoiceCommand | 'next', string> => {
  const { nextPhrases, commands } = VOICE_LANGUAGES[countingLanguage]
  const { done, undo, skip, moreTime } = commands
  return { next: nextPhrases[0], done: done[0], undo: undo[0], skip: skip[0], moreTime: moreTime[0] }
}
