import { getElementAt } from '../../arrays'
import { clampReps } from '../rep-counter'
import { MAX_RECOGNITION_DELAY_MS, type AttributedToken } from './echo-filter'
import type { Lexicon, Meaning } from './lexicon'
import { expandShortForm, MAX_STEP, resemblesExpectedNumber } from './number-forms'
import { MIN_SEPARATION_MS } from './utterance-window'

const MIN_REP_INTERVAL_MS = 800
/** A trainee who starts a set above this number is continuing the previous set's count. */
const MAX_FIRST_COUNT = 6
/** A run of this many ascending numbers resynchronizes even when it arrives in one result. */
const CONCLUSIVE_RUN_LENGTH = 3
/** Breath, or one misrecognized number, is transcribed as up to this many words; more is a sentence. */
const MAX_NOISE_WORD_COUNT = 2
/** A shorter piece of a number is too common a word, as in "good one". */
const MIN_FRAGMENT_LENGTH = 4

/** `runLength` is the length of the run of ascending numbers that ends in `value`. */
type RecognizedNumber = { value: number; recognizedAtMs: number; runLength: number }

/** An "other word" is a token that is not read as a count. A few of them in a row are a sentence. */
export type DecoderState = {
  repCount: number
  countedAtMs: number
  /** Whether a spoken number or "next" has counted in this set. */
  hasCounted: boolean
  /** The latest number outside a sentence, whether or not it counted. */
  previousNumber: RecognizedNumber | null
  /** The other words since the phrase's latest number. */
  otherWordCount: number
  /** Whether the phrase has had another word since its latest count. */
  followsOtherWord: boolean
  /** The short phrases since the latest count. Each may be a misrecognized number. */
  missedPhraseCount: number
  /** The numbers since the latest count that were said alone and did not count. */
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

const acceptCount = (value: number, recognizedAtMs: number): DecoderState => ({
  ...createDecoderState(clampReps(value), recognizedAtMs),
  hasCounted: true,
  previousNumber: { value, recognizedAtMs, runLength: 1 },
})

export const startPhrase = (state: DecoderState): DecoderState => ({
  ...state,
  otherWordCount: 0,
  followsOtherWord: false,
})

/** A run of numbers continues across noise, but not across a sentence. */
const recordOtherWord = (state: DecoderState): DecoderState => ({
  ...state,
  previousNumber: state.otherWordCount < MAX_NOISE_WORD_COUNT ? state.previousNumber : null,
  otherWordCount: state.otherWordCount + 1,
  followsOtherWord: true,
})

const isCountToken = ({ meaning: { kind } }: AttributedToken): boolean => kind === 'number' || kind === 'next'

const isNonEchoOfKind = (token: AttributedToken | undefined, kind: Meaning['kind']): boolean =>
  token?.meaning.kind === kind && token.speaker !== 'app'

/** Whether `tokens[index]` is part of a quantity, such as "last one" or "five more". */
const isQuantity = (tokens: readonly AttributedToken[], index: number): boolean =>
  isNonEchoOfKind(tokens[index - 1], 'quantityPrefix') || isNonEchoOfKind(tokens[index + 1], 'quantitySuffix')

/** A homophone is an ordinary word when another one follows it, as in "one for me". */
const precedesOtherWord = (tokens: readonly AttributedToken[], index: number): boolean => {
  const nextToken = tokens[index + 1]
  if (nextToken?.speaker !== 'trainee') return false
  return !isCountToken(nextToken) || (!nextToken.isExact && precedesOtherWord(tokens, index + 1))
}

/** A token's position in its phrase. */
type TokenContext = {
  /** Whether the token is outside a sentence: no other word precedes it since the latest count, or follows it. */
  isAlone: boolean
  /** Whether a later result can still make it the start of a longer word or of a sentence. */
  isOpen: boolean
}

/** Returns `state.previousNumber` if `value` continues an ascending run from it. */
const findRunPredecessor = (
  { previousNumber, repCount }: DecoderState,
  value: number,
  { isAlone, isOpen }: TokenContext
): RecognizedNumber | null => {
  if (!previousNumber) return null
  // From the count itself, a larger step would give short forms and homophones a tolerance.
  const maxStep = isAlone && !isOpen && previousNumber.value !== repCount ? MAX_STEP : 1
  const step = value - previousNumber.value
  return step > 0 && step <= maxStep ? previousNumber : null
}

/** Whether the trainee can have advanced to `value` between the latest count and `recognizedAtMs`. */
const isReachable = ({ repCount, countedAtMs }: DecoderState, value: number, recognizedAtMs: number): boolean =>
  value > repCount &&
  (value - repCount) * MIN_REP_INTERVAL_MS <= recognizedAtMs - countedAtMs &&
  (repCount > 0 || value <= MAX_FIRST_COUNT)

/**
 * Accepts an unexpected number if the tokens since the latest count lead up to it. Otherwise records it as
 * `previousNumber`, so that its successor can.
 */
const resynchronizeCount = (
  state: DecoderState,
  { meaning, isExact, recognizedAtMs }: AttributedToken,
  { isAlone, isOpen }: TokenContext
): DecoderState => {
  const { repCount } = state
  const value = isAlone ? expandShortForm(meaning.value, repCount) : meaning.value
  const isExactFullForm = isExact && value === meaning.value
  const followsSentence = state.otherWordCount > MAX_NOISE_WORD_COUNT
  // An open homophone or short form may be the beginning of other words, so it is no evidence yet.
  if (followsSentence || (isOpen && !isExactFullForm)) return { ...state, otherWordCount: 0 }

  const predecessor = findRunPredecessor(state, value, { isAlone, isOpen })
  // Only noise separates the expected number from its predecessor.
  if (predecessor && value === repCount + 1) return acceptCount(value, recognizedAtMs)

  const runLength = (predecessor?.runLength ?? 0) + 1
  const isSettledAlone = isAlone && !isOpen
  const isSpokenSeparately = predecessor !== null && recognizedAtMs - predecessor.recognizedAtMs >= MIN_SEPARATION_MS
  const isConclusiveRun = isAlone && runLength >= CONCLUSIVE_RUN_LENGTH
  const matchesMissedPhrases = isSettledAlone && isExactFullForm && value === repCount + state.missedPhraseCount + 1
  const hasEvidence = isSpokenSeparately || isConclusiveRun || matchesMissedPhrases
  if (hasEvidence && isReachable(state, value, recognizedAtMs)) return acceptCount(value, recognizedAtMs)

  const isRejected = isSettledAlone && isExact && value !== repCount
  return {
    ...state,
    otherWordCount: 0,
    previousNumber: value > repCount ? { value, recognizedAtMs, runLength } : state.previousNumber,
    rejectedNumberCount: state.rejectedNumberCount + (isRejected ? 1 : 0),
  }
}

/** Applies the first rule that matches `tokens[index]`. "Voice" in docs/counting.md has examples. */
const decodeToken = (
  state: DecoderState,
  tokens: readonly AttributedToken[],
  index: number,
  isOpen: boolean,
  lexicon: Lexicon
): DecoderState => {
  const token = getElementAt(tokens, index)
  const { meaning, isExact, recognizedAtMs, speaker } = token
  if (speaker === 'app') return startPhrase(state)
  if (!isCountToken(token) || isQuantity(tokens, index)) return recordOtherWord(state)

  const expectedValue = state.repCount + 1
  const value = meaning.kind === 'next' ? expectedValue : meaning.value
  const isExpected = isExact && value === expectedValue
  const endsSentence = !precedesOtherWord(tokens, index)
  const isAlone = endsSentence && !state.followsOtherWord

  // Of the tokens that may be a misrecognized echo, only the last can count, and only as the exact expected number.
  const isPossibleEcho =
    speaker === 'uncertain' && (isOpen || !isExpected || tokens[index + 1]?.speaker === 'uncertain')
  // In a sentence, "next" and the homophones have their ordinary meanings.
  const isOrdinaryWord = !isAlone && (meaning.kind === 'next' || !isExact)
  if (isPossibleEcho || isOrdinaryWord) return recordOtherWord(state)

  if (isExpected && isAlone) return acceptCount(value, recognizedAtMs)
  if (!isOpen) {
    // A sentence can end in a count once the trainee has begun counting, or in reply to the app.
    const canCountInSentence = state.hasCounted || tokens.some(other => other.speaker !== 'trainee')
    if (isExpected && endsSentence && canCountInSentence) return acceptCount(value, recognizedAtMs)

    const resemblesExpected = isAlone && resemblesExpectedNumber(value, state.repCount, lexicon)
    if (resemblesExpected) return acceptCount(expectedValue, recognizedAtMs)

    const followsLostNumber = isAlone && isExact && value === state.repCount + MAX_STEP
    if (followsLostNumber) return acceptCount(value, recognizedAtMs)
  }
  return resynchronizeCount(state, token, { isAlone, isOpen })
}

/**
 * Applies the first `tokenCount` tokens of a phrase to `state`. Until `isSettled`, the last token is open. So is the one
 * before a trailing homophone, because "one to" can become "one to go".
 */
export const decodeTokens = (
  state: DecoderState,
  tokens: readonly AttributedToken[],
  { tokenCount, isSettled }: { tokenCount: number; isSettled: boolean },
  lexicon: Lexicon
): DecoderState => {
  const firstOpenIndex = tokens.length - (tokens.at(-1)?.isExact ? 1 : 2)
  let nextState = state
  for (let index = 0; index < tokenCount; index++) {
    nextState = decodeToken(nextState, tokens, index, !isSettled && index >= firstOpenIndex, lexicon)
  }
  return nextState
}

/** A piece of a number that is no phrase itself is known only from the homophones: "teen" and "team" give "teen". */
const findHomophoneTarget = (word: string, { homophones }: Lexicon): string | undefined => {
  for (const [homophone, target] of homophones) {
    if (word === homophone || word === target) return target
  }
  return undefined
}

/** The token as a piece of a number's spelling, or null when it can be none. */
const getFragment = ({ meaning, isExact }: AttributedToken, lexicon: Lexicon): string | null => {
  const fragment =
    meaning.kind === 'word' ? findHomophoneTarget(meaning.key, lexicon) : lexicon.spellings[meaning.value]?.[0]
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
 * Decodes a settled phrase that counted nothing. A short one may be a misrecognized count. It is a rep when half of it
 * is the expected number, or when it had been recognized as "next", which no later number could recover. Otherwise it
 * adds to `missedPhraseCount`, so that the next recognized number can account for it.
 */
export const decodeMisrecognizedPhrase = (
  state: DecoderState,
  tokens: readonly AttributedToken[],
  wasRecognizedAsNext: boolean,
  lexicon: Lexicon
): DecoderState => {
  const [first] = tokens
  // An echo, a command or a repetition of the count was recognized correctly.
  const mayBeMisrecognized = ({ speaker, meaning: { kind, value } }: AttributedToken): boolean =>
    speaker === 'trainee' && (kind === 'word' || (kind === 'number' && value !== state.repCount))
  if (!first || tokens.length > MAX_NOISE_WORD_COUNT || !tokens.every(mayBeMisrecognized)) return state

  // Sooner after a count, the phrase may be the rest of that number, or a screen reader that repeats it.
  const followsCount =
    state.previousNumber?.value === state.repCount &&
    first.recognizedAtMs - state.countedAtMs > MAX_RECOGNITION_DELAY_MS
  const isRevisedNext = wasRecognizedAsNext && tokens.length === 1
  const isRep = isRevisedNext || (followsCount && isHalfRecognized(tokens, state.repCount + 1, lexicon))
  return isRep
    ? acceptCount(state.repCount + 1, first.recognizedAtMs)
    : { ...state, missedPhraseCount: state.missedPhraseCount + 1 }
}
