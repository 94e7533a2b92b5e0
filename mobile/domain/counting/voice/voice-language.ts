export type VoiceCommand = 'done' | 'undo' | 'skip' | 'moreTime'

/** The words of one counting language. */
export type VoiceLanguage = {
  /** The recogniser's BCP 47 tag. */
  locale: string
  countingWords: readonly string[]
  commands: Readonly<Record<VoiceCommand, readonly string[]>>
}

/** The phrases toward which the recogniser is biased. */
export const getHintPhrases = ({ countingWords, commands }: VoiceLanguage): string[] => [
  ...countingWords,
  ...Object.values(commands).flat(),
]
