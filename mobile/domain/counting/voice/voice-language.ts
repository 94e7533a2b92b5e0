export const VOICE_COMMANDS = ['done', 'undo', 'skip', 'moreTime'] as const
export type VoiceCommand = (typeof VOICE_COMMANDS)[number]

type NonEmptyStrings = readonly [string, ...string[]]

/** The words of one counting language. Letter case, accents, hyphens and the spaces inside a phrase do not matter. */
export type VoiceLanguage = {
  /** The BCP 47 tags that phone recognizers offer. The first is the default. */
  locales: NonEmptyStrings
  /** Every way to say `value`, from 1 to 300. The first is the standard one. */
  spellNumber: (value: number) => readonly string[]
  /** The other numbers that stand for `value`: those that sound like it, and short forms of this language alone. */
  getSubstituteNumbers: (value: number) => readonly number[]
  /** Each adds one rep. Hints name the first, as they do for a command. */
  nextPhrases: NonEmptyStrings
  /** No phrase may sound like a number, or be said in another sense before a set. */
  commands: Readonly<Record<VoiceCommand, NonEmptyStrings>>
  /**
   * For a word, or a part of one, the words that sound like it. They count only as the expected number, so none may be
   * a word that a trainee says by itself, such as "well". An article that also means 1 ("una") belongs here, because a
   * homophone counts only when it is alone and has settled.
   */
  homophones: Readonly<Record<string, readonly string[]>>
  /** Sounds that accompany counting, and so do not make an adjacent number part of a sentence. */
  fillerWords: readonly string[]
  /** A number after a prefix ("last one") or before a suffix ("five more") is a quantity and never a count. */
  quantityPrefixes: readonly string[]
  quantitySuffixes: readonly string[]
}

/** 1 to 20, and the tens up to 100. */
const BIAS_VALUES = Array.from({ length: 100 }, (_, index) => index + 1).filter(value => value < 20 || value % 10 === 0)

/** The phrases toward which the recognizer is biased. */
export const getBiasPhrases = ({ spellNumber, nextPhrases, commands }: VoiceLanguage): string[] => [
  ...BIAS_VALUES.flatMap(value => spellNumber(value).slice(0, 1)),
  ...nextPhrases,
  ...Object.values(commands).flat(),
]

/** The locales in which to try recognition, in order: `preferredLocale` if recognizers offer it, then the default. */
export const listRecognizerLocales = ({ locales }: VoiceLanguage, preferredLocale: string): NonEmptyStrings => {
  const [defaultLocale, ...regionalLocales] = locales
  return regionalLocales.includes(preferredLocale) ? [preferredLocale, defaultLocale] : [defaultLocale]
}
