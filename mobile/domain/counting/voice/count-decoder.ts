import { clampRepCount } from '../rep-counter'
import type { AttributedToken } from './echo-filter'
import type { Lexicon } from './lexicon'
import { expandShortForm, MAX_STEP, resemblesNextNumber } from './number-forms'

const MIN_REP_INTERVAL_MS = 800
/** Results closer together than this do not hold separately spoken words. */
export const MIN_SEPARATION_MS = 500
/** A trainee who starts a set above this number is continuing the previous set's count. */
const MAX_FIRST_COUNT = 6
/** A run of this many ascending numbers resynchronises even when it arrives in one result. */
const CONCLUSIVE_RUN_LENGTH = 3
/** Breath, or one misheard number, is transcribed as up to this many words; more is a sentence. */
export const MAX_NOISE_WORD_COUNT = 2

export type DecoderState = {
  repCount: number
  countedAtMs: number
  hasCounted: boolean
  /** The latest number outside a sentence, whether or not it counted. */
  previousNumber: { value: number; heardAtMs: number; runLength: number } | null
  /** The other words since the phrase's latest number. */
  otherWordCount: number
  /** Whether the phrase has had another word since its latest count. */
  followsOtherWord: boolean
  /** The short phrases since the latest count. Each may be a misheard number. */
  missedPhraseCount: number
  rejectedNumberCount: number
}

export const createDecoderState = (repCount: number, countedAtMs: number): DecoderState => ({
  repCount,
  countedAtMs,
  hasCounted: false,
  previousNumber: null,
  otherWordCount: 0,
  followsOtherWord: false,
  missedPhraseCount: 0,
  rejectedNumberCount: 0,
})

export const acceptCount = (value: number, heardAtMs: number): DecoderState => ({
  ...createDecoderState(clampRepCount(value), heardAtMs),
  hasCounted: true,
  previousNumber: { value, heardAtMs, runLength: 1 },
})

export const startPhrase = (state: DecoderState): DecoderState => ({
  ...state,
  otherWordCount: 0,
  followsOtherWord: false,
})

const recordOtherWord = (state: DecoderState): DecoderState => ({
  ...state,
  previousNumber: state.otherWordCount < MAX_NOISE_WORD_COUNT ? state.previousNumber : null,
  otherWordCount: state.otherWordCount + 1,
  followsOtherWord: true,
})

const isCountToken = ({ meaning: { kind } }: AttributedToken): boolean => kind === 'number' || kind === 'next'

const isTraineeToken = (token: AttributedToken | undefined, kind: AttributedToken['meaning']['kind']): boolean =>
  token?.meaning.kind === kind && token.speaker !== 'app'

/** A homophone is an ordinary word when another one follows it, as in "one for me". */
const precedesOtherWord = (tokens: readonly AttributedToken[], index: number): boolean => {
  const nextToken = tokens[index + 1]
  if (nextToken?.speaker !== 'trainee') return false
  return !isCountToken(nextToken) || (!nextToken.isExact && precedesOtherWord(tokens, index + 1))
}

/** Follows a number that is out of step when what was heard since the latest count leads up to it. */
const resynchronize = (
  state: DecoderState,
  token: AttributedToken,
  isAlone: boolean,
  isOpen: boolean
): DecoderState => {
  const { repCount, previousNumber } = state
  const { meaning, isExact, heardAtMs } = token
  const value = isAlone ? expandShortForm(meaning.value, repCount) : meaning.value
  const isLiteral = isExact && value === meaning.value
  if (state.otherWordCount > MAX_NOISE_WORD_COUNT || (isOpen && !isLiteral)) return { ...state, otherWordCount: 0 }

  const step = previousNumber ? value - previousNumber.value : 0
  // From the count itself, a larger step would give short forms and homophones a tolerance.
  const maxStep = isAlone && previousNumber?.value !== repCount ? MAX_STEP : 1
  const run = previousNumber && step > 0 && step <= maxStep ? previousNumber : null
  const runLength = (run?.runLength ?? 0) + 1
  const isSettledAlone = isAlone && !isOpen
  const hasEvidence =
    (run && heardAtMs - run.heardAtMs >= MIN_SEPARATION_MS) ||
    (isAlone && runLength >= CONCLUSIVE_RUN_LENGTH) ||
    (isSettledAlone && isLiteral && value === repCount + state.missedPhraseCount + 1)
  const isReachable =
    (value - repCount) * MIN_REP_INTERVAL_MS <= heardAtMs - state.countedAtMs &&
    (repCount > 0 || value <= MAX_FIRST_COUNT)
  if ((run && value === repCount + 1) || (value > repCount && hasEvidence && isReachable)) {
    return acceptCount(value, heardAtMs)
  }
  return {
    ...state,
    otherWordCount: 0,
    previousNumber: value > repCount ? { value, heardAtMs, runLength } : previousNumber,
    rejectedNumberCount: state.rejectedNumberCount + (isSettledAlone && isExact && value !== repCount ? 1 : 0),
  }
}

const decodeToken = (
  state: DecoderState,
  tokens: readonly AttributedToken[],
  index: number,
  isOpen: boolean,
  lexicon: Lexicon
): DecoderState => {
  const token = tokens[index]
  if (!token) throw new RangeError(`index ${index} is outside ${tokens.length} tokens`)
  const { meaning, isExact, heardAtMs, speaker } = token
  if (speaker === 'app') return startPhrase(state)

  const expectedValue = state.repCount + 1
  const value = meaning.kind === 'next' ? expectedValue : meaning.value
  const isExpected = isExact && value === expectedValue
  const endsSentence = !precedesOtherWord(tokens, index)
  const isAlone = endsSentence && !state.followsOtherWord
  const isOtherWord =
    !isCountToken(token) ||
    isTraineeToken(tokens[index - 1], 'quantityPrefix') ||
    isTraineeToken(tokens[index + 1], 'quantitySuffix') ||
    (speaker === 'uncertain' && (isOpen || !isExpected || tokens[index + 1]?.speaker === 'uncertain')) ||
    (!isAlone && (meaning.kind === 'next' || !isExact))
  if (isOtherWord) return recordOtherWord(state)

  if (isExpected && isAlone) return acceptCount(value, heardAtMs)
  // The other rules wait while the token is open, because it may be the start of a longer word or of a sentence.
  const isCountAwaited = state.hasCounted || tokens.some(other => other.speaker !== 'trainee')
  if (isExpected && !isOpen && endsSentence && isCountAwaited) return acceptCount(value, heardAtMs)
  if (isAlone && !isOpen) {
    if (resemblesNextNumber(value, state.repCount, lexicon)) return acceptCount(expectedValue, heardAtMs)
    if (isExact && value === state.repCount + MAX_STEP) return acceptCount(value, heardAtMs)
  }
  return resynchronize(state, token, isAlone, isOpen)
}

/** Applies the first `tokenCount` tokens of a phrase to `state`. The last token is open until `isSettled`. */
export const decodeTokens = (
  state: DecoderState,
  tokens: readonly AttributedToken[],
  { tokenCount, isSettled }: { tokenCount: number; isSettled: boolean },
  lexicon: Lexicon
): DecoderState => {
  let nextState = state
  for (let index = 0; index < tokenCount; index++) {
    nextState = decodeToken(nextState, tokens, index, !isSettled && index === tokens.length - 1, lexicon)
  }
  return nextState
}
