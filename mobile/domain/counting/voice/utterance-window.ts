import type { TranscriptEvent } from '../counter-inputs'
import type { Lexicon } from './lexicon'
import { readTokens, type Token } from './tokenizer'

/** Results closer together than this do not hold separately spoken words. */
export const MIN_SEPARATION_MS = 500
/** The number of trailing tokens that a later result can still revise. */
const WINDOW_TOKEN_COUNT = 6
/** The characters before the window that are compared to detect a rewrite of earlier text. */
const ANCHOR_LENGTH = 12

/** `recognizedAtMs` is the time of the first result that had a token at this index. */
export type RecognizedToken = Token & { recognizedAtMs: number }

/** The tail of an utterance. Text before `offset` is not read again unless the recognizer rewrites it. */
export type UtteranceWindow = {
  transcript: string
  offset: number
  tokens: readonly RecognizedToken[]
  /** The leading `tokens` that are never decoded again. The others are the open phrase. */
  committedTokenCount: number
  /** The utterance's tokens before `offset`. */
  droppedTokenCount: number
  /** The `referenceValue` of the token at `offset`. */
  referenceValue: number
  /** The count at the start of the utterance. */
  startRepCount: number
}

export const createWindow = (startRepCount: number): UtteranceWindow => ({
  transcript: '',
  offset: 0,
  tokens: [],
  committedTokenCount: 0,
  droppedTokenCount: 0,
  referenceValue: startRepCount,
  startRepCount,
})

const isSameToken = (token: Token | undefined, otherToken: Token | undefined): boolean =>
  token?.meaning.key === otherToken?.meaning.key

const getTokenCount = ({ droppedTokenCount, tokens }: UtteranceWindow): number => droppedTokenCount + tokens.length

/** Whether `revised` starts with all the tokens of `window`. */
export const isExtension = (window: UtteranceWindow, revised: UtteranceWindow): boolean =>
  window.tokens.every((token, index) => isSameToken(token, revised.tokens[index]))

/** Locates the window in a transcript whose earlier text changed. Only this reads a long transcript in full. */
const realignWindow = (window: UtteranceWindow, transcript: string, lexicon: Lexicon): UtteranceWindow => {
  const tokens = readTokens(transcript, 0, window.startRepCount, lexicon)
  const droppedTokenCount = Math.min(window.droppedTokenCount, tokens.length - window.tokens.length)
  const firstToken = tokens[droppedTokenCount]
  if (!firstToken) return createWindow(window.startRepCount)
  return { ...window, droppedTokenCount, offset: firstToken.offset, referenceValue: firstToken.referenceValue }
}

/** A revision can move the last committed token, so it is looked up. If it was replaced, its replacement is open. */
const findCommittedTokenCount = (
  { tokens, committedTokenCount }: UtteranceWindow,
  revisedTokens: readonly Token[]
): number => {
  if (committedTokenCount === 0) return 0
  const lastIndex = committedTokenCount - 1
  for (let distance = 0; distance < WINDOW_TOKEN_COUNT; distance++) {
    if (isSameToken(tokens[lastIndex], revisedTokens[lastIndex + distance])) return committedTokenCount + distance
    if (isSameToken(tokens[lastIndex], revisedTokens[lastIndex - distance])) return committedTokenCount - distance
  }
  return Math.max(0, Math.min(committedTokenCount, revisedTokens.length) - 1)
}

/** Replaces the window's tokens with those of the result. */
export const reviseWindow = (
  window: UtteranceWindow,
  { transcript, timestampMs }: TranscriptEvent,
  lexicon: Lexicon
): UtteranceWindow => {
  const anchor = window.transcript.substring(window.offset - ANCHOR_LENGTH, window.offset)
  const isAligned = transcript.startsWith(anchor, window.offset - anchor.length)
  const aligned = isAligned ? window : realignWindow(window, transcript, lexicon)
  const revisedTokens = readTokens(transcript, aligned.offset, aligned.referenceValue, lexicon)
  const committedTokenCount = findCommittedTokenCount(window, revisedTokens)
  // A token keeps the time of the one that it revises, whose index differs if the committed tokens have moved.
  const indexShift = committedTokenCount - window.committedTokenCount
  const tokens = revisedTokens.map((token, index) => ({
    ...token,
    recognizedAtMs: window.tokens[index - indexShift]?.recognizedAtMs ?? timestampMs,
  }))
  return { ...aligned, transcript, tokens, committedTokenCount }
}

/** The number of leading tokens that `trimWindow` drops. */
export const getOverflowTokenCount = ({ tokens }: UtteranceWindow): number =>
  Math.max(0, tokens.length - WINDOW_TOKEN_COUNT)

/** `repCount` bounds the reference value, which a rejected number may have raised. */
export const trimWindow = (window: UtteranceWindow, repCount: number): UtteranceWindow => {
  const overflowTokenCount = getOverflowTokenCount(window)
  const firstToken = window.tokens[overflowTokenCount]
  if (overflowTokenCount === 0 || !firstToken) return window
  return {
    ...window,
    offset: firstToken.offset,
    tokens: window.tokens.slice(overflowTokenCount),
    committedTokenCount: Math.max(0, window.committedTokenCount - overflowTokenCount),
    droppedTokenCount: window.droppedTokenCount + overflowTokenCount,
    referenceValue: Math.min(repCount, firstToken.referenceValue),
  }
}

/** Whether a result with a new `utteranceIndex` repeats or extends the previous utterance. */
export const isRepeatedResult = (
  previous: UtteranceWindow,
  revised: UtteranceWindow,
  isFinal: boolean,
  intervalMs: number
): boolean => {
  const { tokens } = previous
  if (tokens.length === 0 || !isExtension(previous, revised)) return false
  const addsTokens = revised.tokens.length > tokens.length
  const isDuplicateFinal = isFinal && intervalMs < MIN_SEPARATION_MS
  if (addsTokens || isDuplicateFinal) return true
  // A trainee says "next" again, or one number again after an undo, but not a whole sequence of numbers.
  return tokens.length > 1 && tokens.some(({ meaning }) => meaning.kind === 'number')
}

/** Whether a result after a pause starts a new transcript, although no final result ended the previous one. */
export const isTranscriptReset = (
  previous: UtteranceWindow,
  revised: UtteranceWindow,
  isFinal: boolean,
  repCount: number
): boolean => {
  const hasShrunkByHalf = getTokenCount(revised) <= Math.ceil(getTokenCount(previous) / 2)
  if (!hasShrunkByHalf) return false
  const keepsPrefix = isExtension(previous, revised) || revised.transcript.startsWith(previous.transcript)
  if (keepsPrefix) return false
  // A short final result corrects the transcript, unless it holds a number that has not counted yet.
  return !isFinal || revised.tokens.some(({ meaning }) => meaning.value > repCount)
}
