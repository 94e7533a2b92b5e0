import type { Lexicon, Meaning } from './lexicon'
import { readTokens } from './tokenizer'
import type { HeardToken } from './utterance-window'

/** A recogniser delivers a word, and stops revising it, within this time. */
export const MAX_RECOGNITION_DELAY_MS = 1500

/**
 * 'app': a word of the app's speech. 'uncertain': heard during that speech but not part of its text, so it is either
 * the trainee or a misrecognition.
 */
export type AttributedToken = HeardToken & { speaker: 'trainee' | 'app' | 'uncertain' }

type AppUtterance = { startedAtMs: number; endedAtMs: number; wordCount: number }
type AppWord = { meaning: Meaning; utterance: AppUtterance; wordIndex: number }

type EchoFilter = {
  /** Returns the function to call when the utterance ends. */
  beginAppSpeech: (text: string, startedAtMs: number) => (endedAtMs: number) => void
  /** Attributes the tokens of a phrase. The app's words among the first `committedCount` never match again. */
  attributeTokens: (tokens: readonly HeardToken[], committedCount: number) => AttributedToken[]
}

const estimateWordEndMs = ({ utterance: { startedAtMs, endedAtMs, wordCount }, wordIndex }: AppWord): number =>
  startedAtMs + ((endedAtMs - startedAtMs) * (wordIndex + 1)) / wordCount

/** The index after the tokens that spell `word` from `startIndex` on, if they do. "12" may have been split into 1 and 2. */
const findWordEnd = ({ meaning }: AppWord, tokens: readonly HeardToken[], startIndex: number): number | null => {
  let key = ''
  for (let index = startIndex; index < tokens.length && meaning.key.startsWith(key); index++) {
    key += tokens[index]?.meaning.key
    if (key === meaning.key) return index + 1
  }
  return null
}

/** Aligns what the recogniser hears with what the app has said, in order and each word once. */
export const createEchoFilter = (lexicon: Lexicon): EchoFilter => {
  let unheardWords: AppWord[] = []
  /** The app's word that the latest committed token matched. */
  let previousWord: AppWord | undefined

  const beginAppSpeech: EchoFilter['beginAppSpeech'] = (text, startedAtMs) => {
    const tokens = readTokens(text, 0, null, lexicon)
    const utterance = { startedAtMs, endedAtMs: Infinity, wordCount: tokens.length }
    // On headphones nothing is heard, so older words are dropped once their echo is overdue.
    const previousUtterance = unheardWords.at(-1)?.utterance
    unheardWords = unheardWords
      .filter(
        word => word.utterance === previousUtterance || startedAtMs < estimateWordEndMs(word) + MAX_RECOGNITION_DELAY_MS
      )
      .concat(tokens.map(({ meaning }, wordIndex) => ({ meaning, utterance, wordIndex })))
    return endedAtMs => {
      utterance.endedAtMs = endedAtMs
    }
  }

  /** A word matches while its echo is due, and at any later time beside another word of its utterance. */
  const findWordIndexes = (tokens: readonly HeardToken[]): number[] => {
    const wordIndexes = tokens.map(() => -1)
    let lastIndex = -1
    tokens.forEach(({ meaning, heardAtMs }, tokenIndex) => {
      for (const [index, word] of unheardWords.entries()) {
        if (wordIndexes[tokenIndex] !== -1) return
        const endIndex =
          index > lastIndex && heardAtMs > word.utterance.startedAtMs && findWordEnd(word, tokens, tokenIndex)
        if (!endIndex) continue
        const isDue = heardAtMs < estimateWordEndMs(word) + MAX_RECOGNITION_DELAY_MS
        const continuesEcho = word.utterance === (index === 0 ? previousWord : unheardWords[lastIndex])?.utterance
        const nextMeaning = tokens[endIndex]?.meaning
        // Two numbers in a row are also what the trainee says.
        const isNumberPair = meaning.kind === 'number' && nextMeaning?.kind === 'number'
        const startsEcho = nextMeaning && !isNumberPair && nextMeaning.key === unheardWords[index + 1]?.meaning.key
        if (!isDue && !continuesEcho && !startsEcho) continue
        wordIndexes.fill(index, tokenIndex, endIndex)
        lastIndex = index
      }
    })
    return wordIndexes
  }

  const attributeTokens: EchoFilter['attributeTokens'] = (tokens, committedCount) => {
    const wordIndexes = findWordIndexes(tokens)
    const words = wordIndexes.map(index => unheardWords[index])
    const getSpeaker = ({ heardAtMs }: HeardToken, index: number): AttributedToken['speaker'] => {
      if (words[index]) return 'app'
      const wordAfter = words.slice(index).find(word => word && heardAtMs > word.utterance.startedAtMs)
      if (wordAfter) {
        const wordBefore = words.slice(0, index).findLast(word => word?.utterance === wordAfter.utterance)
        const replacesWord = wordAfter.wordIndex > (wordBefore?.wordIndex ?? -1) + 1
        return replacesWord ? 'app' : 'uncertain'
      }
      const adjacentWord = words[index - 1]
      const interruptsEcho = adjacentWord && adjacentWord.wordIndex < adjacentWord.utterance.wordCount - 1
      const isConcurrent = unheardWords.some(
        ({ utterance }, wordIndex) =>
          wordIndex > Math.max(...wordIndexes) && heardAtMs > utterance.startedAtMs && heardAtMs <= utterance.endedAtMs
      )
      return interruptsEcho || isConcurrent ? 'uncertain' : 'trainee'
    }
    const attributedTokens = tokens.map((token, index) => ({ ...token, speaker: getSpeaker(token, index) }))
    if (committedCount > 0) {
      previousWord = words[committedCount - 1]
      unheardWords = unheardWords.slice(Math.max(...wordIndexes.slice(0, committedCount)) + 1)
    }
    return attributedTokens
  }

  return { beginAppSpeech, attributeTokens }
}
