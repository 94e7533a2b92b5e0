import { COUNTING_WORDS } from '../vocabulary'
import type { VoiceLanguage } from '../voice-language'

export const ENGLISH: VoiceLanguage = {
  locale: 'en-US',
  countingWords: COUNTING_WORDS,
  commands: { done: ['done'], undo: ['undo'], skip: ['skip'], moreTime: ['more time'] },
}
