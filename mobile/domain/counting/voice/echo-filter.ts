import { getElementAt } from '../../arrays'
import type { Lexicon, Meaning } from './lexicon'
import { readTokens, type Token } from './tokenizer'
import { MIN_SEPARATION_MS, type RecognizedToken } from './utterance-window'

/** A recognizer delivers a word, and stops revising it, within this time. */
export const MAX_RECOGNITION_DELAY_MS = 1500
/** Numbers up to this are short words, which a recognizer can write for another word: "eight" for "at". */
const MAX_SHORT_NUMBER = 12

/**
 * 'app': a word of the app's speech. 'uncertain': recognized during that speech but not part of its text, so it is
 * either the trainee or a misrecognition.
 */
export type AttributedToken = RecognizedToken & { speaker: 'trainee' | 'app' | 'uncertain' }

/** `endedAtMs` is Infinity while the app is speaking. */
type SpeechInterval = { startedAtMs: number; endedAtMs: number }
type AppUtterance = SpeechInterval & { tokens: readonly Token[] }
type AppWord = { meaning: Meaning; utterance: AppUtterance; indexInUtterance: number }
/** `wordIndex` is an index into the unmatched words, and `endIndex` the index after the last token of the match. */
type WordMatch = { wordIndex: number; endIndex: number }

type EchoFilter = {
  /** Returns the function to call when the utterance ends. */
  beginAppSpeech: (text: string, startedAtMs: number) => (endedAtMs: number) => void
  /** Attributes the tokens of a phrase. The app's words among the first `consumedTokenCount` never match again. */
  attributeTokens: (tokens: readonly RecognizedToken[], consumedTokenCount: number) => AttributedToken[]
}

const isWithinInterval = (timestampMs: number, { startedAtMs, endedAtMs }: SpeechInterval, marginMs: number): boolean =>
  timestampMs > startedAtMs && timestampMs <= endedAtMs + marginMs

const estimateWordEndMs = ({ utterance: { startedAtMs, endedAtMs, tokens }, indexInUtterance }: AppWord): number =>
  startedAtMs + ((endedAtMs - startedAtMs) * (indexInUtterance + 1)) / tokens.length

const isEchoDue = (word: AppWord, timestampMs: number): boolean =>
  timestampMs < estimateWordEndMs(word) + MAX_RECOGNITION_DELAY_MS

/** The index after the tokens that spell `word` from `startIndex` on, if they do. "12" may have been split into 1 and 2. */
const findWordEnd = ({ meaning }: AppWord, tokens: readonly RecognizedToken[], startIndex: number): number | null => {
  let key = ''
  for (let index = startIndex; index < tokens.length && meaning.key.startsWith(key); index++) {
    key += getElementAt(tokens, index).meaning.key
    if (key === meaning.key) return index + 1
  }
  return null
}

/** A long number can be a misrecognition only if `appToken` is a number of several digits, or is one of its digits. */
const isPossibleMisrecognition = ({ meaning, isExact }: RecognizedToken, appToken: Token): boolean => {
  if (!isExact || meaning.value <= MAX_SHORT_NUMBER) return true
  const { kind, key } = appToken.meaning
  return appToken.isExact && kind === 'number' && (key.length > 1 || meaning.key.includes(key))
}

/**
 * `matchedWords` holds, for each token of the phrase, the app's word that it echoes. `pendingWords` are the app's words
 * after the last of those.
 */
const identifySpeaker = (
  token: RecognizedToken,
  index: number,
  matchedWords: readonly (AppWord | undefined)[],
  pendingWords: readonly AppWord[]
): AttributedToken['speaker'] => {
  if (matchedWords[index]) return 'app'
  const { recognizedAtMs } = token

  // Before an echoed word, the token is an echo too if it can be a misrecognition of a word missing at its position.
  const wordAfter = matchedWords.slice(index).find(word => word && recognizedAtMs > word.utterance.startedAtMs)
  if (wordAfter) {
    const wordBefore = matchedWords.slice(0, index).findLast(word => word?.utterance === wordAfter.utterance)
    const firstMissingIndex = wordBefore ? wordBefore.indexInUtterance + 1 : 0
    const missingTokens = wordAfter.utterance.tokens.slice(firstMissingIndex, wordAfter.indexInUtterance)
    return missingTokens.some(appToken => isPossibleMisrecognition(token, appToken)) ? 'app' : 'uncertain'
  }

  const adjacentWord = matchedWords[index - 1]
  const interruptsEcho = adjacentWord && adjacentWord.indexInUtterance < adjacentWord.utterance.tokens.length - 1
  const isDuringSpeech = pendingWords.some(({ utterance }) => isWithinInterval(recognizedAtMs, utterance, 0))
  return interruptsEcho || isDuringSpeech ? 'uncertain' : 'trainee'
}

/** Aligns the transcript with what the app has said, in order and each word once. */
export const createTextEchoFilter = (lexicon: Lexicon): EchoFilter => {
  let unmatchedWords: AppWord[] = []
  /** The app's word that the latest consumed token matched. */
  let lastConsumedWord: AppWord | undefined

  const beginAppSpeech: EchoFilter['beginAppSpeech'] = (text, startedAtMs) => {
    const tokens = readTokens(text, 0, null, lexicon)
    const utterance = { startedAtMs, endedAtMs: Infinity, tokens }
    // Headphones give no echo, so older words are dropped once their echo is overdue.
    const previousUtterance = unmatchedWords.at(-1)?.utterance
    unmatchedWords = unmatchedWords
      .filter(word => word.utterance === previousUtterance || isEchoDue(word, startedAtMs))
      .concat(tokens.map(({ meaning }, indexInUtterance) => ({ meaning, utterance, indexInUtterance })))
    return endedAtMs => {
      utterance.endedAtMs = endedAtMs
    }
  }

  /** A word matches while its echo is due, and at any later time beside another word of its utterance. */
  const findMatch = (
    tokens: readonly RecognizedToken[],
    tokenIndex: number,
    lastWordIndex: number
  ): WordMatch | null => {
    const { meaning, recognizedAtMs } = getElementAt(tokens, tokenIndex)
    for (const [wordIndex, word] of unmatchedWords.entries()) {
      if (wordIndex <= lastWordIndex || recognizedAtMs <= word.utterance.startedAtMs) continue
      const endIndex = findWordEnd(word, tokens, tokenIndex)
      if (endIndex === null) continue

      const lastMatchedWord = wordIndex === 0 ? lastConsumedWord : unmatchedWords[lastWordIndex]
      const continuesEcho = word.utterance === lastMatchedWord?.utterance
      const nextMeaning = tokens[endIndex]?.meaning
      // Two numbers in a row are also what the trainee says.
      const isNumberPair = meaning.kind === 'number' && nextMeaning?.kind === 'number'
      const startsEcho = nextMeaning && !isNumberPair && nextMeaning.key === unmatchedWords[wordIndex + 1]?.meaning.key
      if (isEchoDue(word, recognizedAtMs) || continuesEcho || startsEcho) return { wordIndex, endIndex }
    }
    return null
  }

  /** For each token, the index in `unmatchedWords` of the word that it echoes, or -1. */
  const findWordIndexes = (tokens: readonly RecognizedToken[]): number[] => {
    const wordIndexes = tokens.map(() => -1)
    let lastWordIndex = -1
    let tokenIndex = 0
    while (tokenIndex < tokens.length) {
      const match = findMatch(tokens, tokenIndex, lastWordIndex)
      if (match) {
        wordIndexes.fill(match.wordIndex, tokenIndex, match.endIndex)
        lastWordIndex = match.wordIndex
      }
      tokenIndex = match?.endIndex ?? tokenIndex + 1
    }
    return wordIndexes
  }

  const attributeTokens: EchoFilter['attributeTokens'] = (tokens, consumedTokenCount) => {
    const wordIndexes = findWordIndexes(tokens)
    const matchedWords = wordIndexes.map(index => unmatchedWords[index])
    const pendingWords = unmatchedWords.slice(Math.max(-1, ...wordIndexes) + 1)
    const attributedTokens = tokens.map((token, index) => ({
      ...token,
      speaker: identifySpeaker(token, index, matchedWords, pendingWords),
    }))
    if (consumedTokenCount > 0) {
      lastConsumedWord = matchedWords[consumedTokenCount - 1]
      unmatchedWords = unmatchedWords.slice(Math.max(...wordIndexes.slice(0, consumedTokenCount)) + 1)
    }
    return attributedTokens
  }

  return { beginAppSpeech, attributeTokens }
}

/**
 * For speech in another language than the recognizer's, whose echo is transcribed as arbitrary words: a French
 * recognizer writes "sept" for "set". Only the time at which a token is recognized can attribute it.
 */
export const createTimingEchoFilter = (): EchoFilter => {
  const intervals: SpeechInterval[] = []

  const isDuringSpeech = ({ recognizedAtMs }: RecognizedToken, marginMs: number): boolean =>
    intervals.some(interval => isWithinInterval(recognizedAtMs, interval, marginMs))

  const attributeToken = (
    token: RecognizedToken,
    index: number,
    tokens: readonly RecognizedToken[]
  ): AttributedToken => {
    if (!isDuringSpeech(token, MAX_RECOGNITION_DELAY_MS)) return { ...token, speaker: 'trainee' }
    // An echo is a burst of words, whereas a reply is one word after the app has finished.
    const isIsolated = [tokens[index - 1], tokens[index + 1]].every(
      neighbor => !neighbor || Math.abs(neighbor.recognizedAtMs - token.recognizedAtMs) >= MIN_SEPARATION_MS
    )
    const isPossibleReply = isIsolated && !isDuringSpeech(token, MIN_SEPARATION_MS)
    return { ...token, speaker: isPossibleReply ? 'uncertain' : 'app' }
  }

  return {
    beginAppSpeech: (_text, startedAtMs) => {
      const interval = { startedAtMs, endedAtMs: Infinity }
      intervals.push(interval)
      return endedAtMs => {
        interval.endedAtMs = endedAtMs
      }
    },
    attributeTokens: tokens => tokens.map(attributeToken),
  }
}
