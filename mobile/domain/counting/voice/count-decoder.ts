import { clampRepCount } from '../rep-counter'
import type { TimedToken } from './utterance-window'

/** A number may exceed its predecessor by 2, which recovers one lost number. */
const MAX_STEP = 2
const MIN_REP_INTERVAL_MS = 800
/** Numbers that arrive closer together than this were not spoken separately. */
const MIN_SEPARATION_MS = 500
/** A run of this many ascending numbers resynchronises even when it arrives in one result. */
const CONCLUSIVE_RUN_LENGTH = 3
/** Breath and noise are transcribed as up to this many consecutive words; more is talk. */
const MAX_NOISE_WORD_COUNT = 2
/** The smallest expected number that counts directly after talk. Sentences often end in a smaller one ("at eight"). */
const MIN_COUNT_AFTER_TALK = 13
/** The interval after a count in which the next one is due. An echo of the count arrives earlier. */
const MIN_DUE_INTERVAL_MS = 1600
const MAX_DUE_INTERVAL_MS = 5000

type HeardNumber = { value: number; timestampMs: number; runLength: number }

export type DecoderState = {
  repCount: number
  countedAtMs: number
  /** The latest number heard outside talk, whether or not it was counted. */
  previousNumber: HeardNumber | null
  /** Other words since the phrase's latest number. */
  otherWordCount: number
  /** Whether the phrase has had another word since its latest count. */
  followsOtherWord: boolean
}

export const createDecoderState = (repCount: number, countedAtMs: number): DecoderState => ({
  repCount,
  countedAtMs,
  previousNumber: null,
  otherWordCount: 0,
  followsOtherWord: false,
})

const acceptCount = (value: number, timestampMs: number): DecoderState => ({
  repCount: clampRepCount(value),
  countedAtMs: timestampMs,
  previousNumber: { value, timestampMs, runLength: 1 },
  otherWordCount: 0,
  followsOtherWord: false,
})

const recordOtherWord = (state: DecoderState): DecoderState => ({
  ...state,
  previousNumber: state.otherWordCount < MAX_NOISE_WORD_COUNT ? state.previousNumber : null,
  otherWordCount: state.otherWordCount + 1,
  followsOtherWord: true,
})

const precedesOtherWord = (tokens: readonly TimedToken[], index: number): boolean => {
  const next = tokens[index + 1]
  if (!next || next.startsPhrase) return false
  return next.token.kind === 'other' || (next.token.isHomophone && precedesOtherWord(tokens, index + 1))
}

const isCountDue = ({ countedAtMs }: DecoderState, timestampMs: number): boolean =>
  timestampMs - countedAtMs >= MIN_DUE_INTERVAL_MS && timestampMs - countedAtMs <= MAX_DUE_INTERVAL_MS

const isTeen = (value: number): boolean => value >= 13 && value <= 19

/** Maps 13 to 30, and so on up to 19 and 90, which recognisers confuse; the hundreds are kept. */
const convertTeenToTens = (value: number): number => {
  const remainder = value % 100
  return isTeen(remainder) ? value - remainder + (remainder - 10) * 10 : value
}

/** Whether `value` is `expected` with its leading words omitted ("six" for 96) or its "and" heard as a tens word. */
const isFragmentOf = (value: number, expected: number): boolean => {
  if (expected <= 20 || value % 10 !== expected % 10) return false
  if (value < 100) return value < 10 || value === expected % 100
  const tens = Math.floor((value % 100) / 10) * 10
  return value % 10 !== 0 && tens >= 20 && value - tens === expected
}

/** Whether a two-word utterance, spoken when a count was due, is half of it: "twenty <word>" or "<word> teen". */
const isHalfRecognizedCount = (state: DecoderState, tokens: readonly TimedToken[]): boolean => {
  const [first, second] = tokens
  if (!first || !second || tokens.length > 2 || !state.previousNumber) return false
  if (!isCountDue(state, first.timestampMs)) return false
  const expected = state.repCount + 1
  if (second.token.kind === 'other') return expected > 20 && first.token.value === expected - (expected % 10)
  const { value } = second.token
  return first.token.kind === 'other' && isTeen(expected) && isTeen(value) && value !== state.repCount
}

/** Resynchronises on a number that continues the one heard before it; otherwise records it as evidence. */
const decodeSequence = (state: DecoderState, { token, timestampMs }: TimedToken, isIsolated: boolean): DecoderState => {
  const { value } = token
  const { repCount, countedAtMs, previousNumber, otherWordCount } = state
  if (value <= repCount || otherWordCount > MAX_NOISE_WORD_COUNT) return { ...state, otherWordCount: 0 }

  let runLength = 1
  if (previousNumber && value > previousNumber.value && value - previousNumber.value <= (isIsolated ? MAX_STEP : 1)) {
    runLength += previousNumber.runLength
    const isSeparate = timestampMs - previousNumber.timestampMs >= MIN_SEPARATION_MS
    const isConclusive = isSeparate || (isIsolated && runLength >= CONCLUSIVE_RUN_LENGTH)
    const isReachable = (value - repCount) * MIN_REP_INTERVAL_MS <= timestampMs - countedAtMs
    if (value === repCount + 1 || (isConclusive && isReachable)) return acceptCount(value, timestampMs)
  }
  return { ...state, otherWordCount: 0, previousNumber: { value, timestampMs, runLength } }
}

/** Applies `tokens[index]` to `previousState`. `isFinal` is false while the last token may be half a word. */
export const decodeToken = (
  previousState: DecoderState,
  tokens: readonly TimedToken[],
  index: number,
  isFinal: boolean
): DecoderState => {
  const timedToken = tokens[index]
  if (!timedToken) throw new RangeError(`index ${index} is outside ${tokens.length} tokens`)
  const { token, position, timestampMs, startsPhrase } = timedToken
  const state = startsPhrase ? { ...previousState, otherWordCount: 0, followsOtherWord: false } : previousState
  if (isFinal && index === 1 && isHalfRecognizedCount(state, tokens))
    return acceptCount(state.repCount + 1, timestampMs)
  if (token.kind === 'other') return recordOtherWord(state)

  const expected = state.repCount + 1
  const isBeforeOtherWord = precedesOtherWord(tokens, index)
  if (state.followsOtherWord || isBeforeOtherWord) {
    if (token.kind === 'next' || token.isHomophone) return recordOtherWord(state)
    const isCountAfterTalk = !isBeforeOtherWord && token.value === expected && expected >= MIN_COUNT_AFTER_TALK
    return isCountAfterTalk && isCountDue(state, timestampMs)
      ? acceptCount(expected, timestampMs)
      : decodeSequence(state, timedToken, false)
  }

  const value = token.kind === 'next' ? expected : token.value
  if (value === expected && !token.isHomophone) return acceptCount(expected, timestampMs)

  // An inexact match waits while it may be the start of a sentence ("two hearts") or of a longer number.
  const isIncomplete = !isFinal && index === tokens.length - 1
  // "two ninety two" is also the start of "two ninety, two ninety-one".
  if (isIncomplete && value > 200 && value % 10 === 2) return state
  if (isIncomplete && position === 0) return token.isHomophone ? state : decodeSequence(state, timedToken, true)
  if (convertTeenToTens(value) === convertTeenToTens(expected)) return acceptCount(expected, timestampMs)
  if (!token.isHomophone) {
    if (value === state.repCount + MAX_STEP) return acceptCount(value, timestampMs)
    if (!isIncomplete && isFragmentOf(value, expected)) return acceptCount(expected, timestampMs)
  }
  return decodeSequence(state, timedToken, true)
}
