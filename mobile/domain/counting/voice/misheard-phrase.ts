import { acceptCount, MAX_NOISE_WORD_COUNT, type DecoderState } from './count-decoder'
import { MAX_RECOGNITION_DELAY_MS, type AttributedToken } from './echo-filter'
import type { Lexicon } from './lexicon'

/** A shorter piece of a number is too common a word, as in "good one". */
const MIN_FRAGMENT_LENGTH = 4

/** The token as a piece of a number's spelling, or null when it can be none. */
const getFragment = ({ meaning, isExact }: AttributedToken, lexicon: Lexicon): string | null => {
  const fragment =
    meaning.kind === 'word'
      ? [...lexicon.homophones].find(pair => pair.includes(meaning.key))?.[1]
      : lexicon.spellings[meaning.value]?.[0]
  return isExact && fragment && fragment.length >= MIN_FRAGMENT_LENGTH ? fragment : null
}

/** Whether one token is an unknown word and the other is half of `value`: "twenty floor" or "the teen". */
const isHalfRecognized = ([first, second]: readonly AttributedToken[], value: number, lexicon: Lexicon): boolean => {
  const spelling = lexicon.spellings[value]?.[0]
  if (!first || !second || !spelling) return false
  const beginning = second.meaning.kind === 'word' && getFragment(first, lexicon)
  const ending = first.meaning.kind === 'word' && getFragment(second, lexicon)
  return Boolean((beginning && spelling.startsWith(beginning)) || (ending && spelling.endsWith(ending)))
}

/**
 * Decodes a settled phrase that counted nothing. A short one may be a misheard count. It is a rep when half of it is
 * the expected number, or when it had been recognised as "next", which no later number could recover. Otherwise it is
 * remembered, so that the next recognised number can account for it.
 */
export const decodeMisheardPhrase = (
  state: DecoderState,
  tokens: readonly AttributedToken[],
  wasRecognizedAsNext: boolean,
  lexicon: Lexicon
): DecoderState => {
  const [first] = tokens
  const isUnderstood = ({ speaker, meaning: { kind, value } }: AttributedToken): boolean =>
    speaker !== 'trainee' || (kind === 'number' ? value === state.repCount : kind !== 'word')
  if (!first || tokens.length > MAX_NOISE_WORD_COUNT || tokens.some(isUnderstood)) return state

  // Sooner after a count, the phrase may be the rest of that number, or a screen reader that repeats it.
  const followsCount =
    state.previousNumber?.value === state.repCount && first.heardAtMs - state.countedAtMs > MAX_RECOGNITION_DELAY_MS
  const isRep =
    (wasRecognizedAsNext && tokens.length === 1) ||
    (followsCount && isHalfRecognized(tokens, state.repCount + 1, lexicon))
  return isRep
    ? acceptCount(state.repCount + 1, first.heardAtMs)
    : { ...state, missedPhraseCount: state.missedPhraseCount + 1 }
}
