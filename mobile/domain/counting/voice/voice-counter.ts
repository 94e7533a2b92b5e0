import type { TranscriptEvent } from '../counter-inputs'
import type { RepCounter } from '../rep-counter'
import { createDecoderState, decodeMisrecognizedPhrase, decodeTokens, startPhrase } from './count-decoder'
import {
  createTextEchoFilter,
  createTimingEchoFilter,
  MAX_RECOGNITION_DELAY_MS,
  type AttributedToken,
} from './echo-filter'
import { getLexicon } from './lexicon'
import {
  createWindow,
  getOverflowCount,
  isExtension,
  isRepeatedResult,
  isTranscriptReset,
  reviseWindow,
  trimWindow,
  type UtteranceWindow,
} from './utterance-window'
import type { VoiceCommand, VoiceLanguage } from './voice-language'

/** Words that are added after an interval of at least this length start a new phrase. */
const MIN_PAUSE_MS = 900

export type VoiceResult = {
  repCount: number
  /** Whether `repCount` rests on a partial result that can still be revised. */
  isProvisional: boolean
  /** Set in one result for each time that the command is said alone. */
  command: VoiceCommand | null
  /** The end of the trainee's latest phrase; empty before the first. */
  recognizedText: string
  /** The numbers that were said alone and rejected since the latest rep. */
  rejectedNumberCount: number
}

/** Timestamps count from the moment at which listening starts. */
type VoiceCounter = RepCounter<TranscriptEvent> & {
  /** When to call `settlePhrase` unless another result arrives first; null when nothing waits for it. */
  getSettleTimeMs: () => number | null
  /** Decodes the open phrase as final. */
  settlePhrase: () => void
  /** Declares that the app starts to say `text`. Returns the function to call when that utterance ends. */
  beginAppSpeech: (text: string, startedAtMs: number) => (endedAtMs: number) => void
  /** Returns the current state, and consumes its command. */
  takeResult: () => VoiceResult
}

const isLoneToken = (tokens: readonly AttributedToken[], kind: 'next' | 'number'): boolean =>
  tokens.length === 1 && tokens[0]?.meaning.kind === kind

/** The tokens after the app's last word. */
const getReply = (tokens: readonly AttributedToken[]): AttributedToken[] =>
  tokens.slice(tokens.findLastIndex(({ speaker }) => speaker === 'app') + 1)

/** The command in `reply`, if the trainee said it, once or repeatedly, and nothing else. */
const findLoneCommand = (reply: readonly AttributedToken[]): VoiceCommand | undefined => {
  const command = reply[0]?.meaning.command
  const isAlone = reply.every(({ speaker, meaning }) => speaker === 'trainee' && meaning.command === command)
  return isAlone ? command : undefined
}

const replacesCommittedTokenWithWord = (previous: UtteranceWindow, revised: UtteranceWindow): boolean =>
  revised.committedCount < previous.committedCount && revised.tokens[revised.committedCount]?.meaning.kind === 'word'

/**
 * Counts spoken numbers and "next", and recognizes commands. Speech is divided into phrases at pauses. The open phrase
 * is decoded again on every result, so its reps can be retracted; a settled phrase is not decoded again.
 *
 * Each result passes through four stages:
 * 1. `utterance-window` keeps the end of the transcript that the recognizer can still revise.
 * 2. `tokenizer` turns that text into numbers, commands and other words, using the language's `lexicon`.
 * 3. `echo-filter` attributes each token to the trainee or the app.
 * 4. `count-decoder` applies the trainee's tokens to the count.
 *
 * `isAppSpeechForeign` is true when the app speaks another language than `language`.
 */
export const createVoiceCounter = (
  startRepCount: number,
  language: VoiceLanguage,
  { isAppSpeechForeign = false } = {}
): VoiceCounter => {
  const lexicon = getLexicon(language)
  const { beginAppSpeech, attributeTokens } = isAppSpeechForeign
    ? createTimingEchoFilter()
    : createTextEchoFilter(lexicon)
  const commandQueue: VoiceCommand[] = []
  let window = createWindow(startRepCount)
  let utteranceIndex: number | null = null
  let changedAtMs = 0
  /** The states before and after the open phrase. */
  let committed = { state: createDecoderState(startRepCount, 0), recognizedText: '' }
  let current = committed
  /** `committed` before the latest phrase, if that was one number, which the final result can still retract. */
  let beforeLoneNumber: typeof committed | null = null
  /** Whether a partial result of the open phrase was a lone "next" that counted. */
  let wasRecognizedAsNext = false

  const getOpenCount = (): number => window.tokens.length - window.committedCount

  const readOpenPhrase = (committedCount: number): AttributedToken[] =>
    attributeTokens(window.tokens.slice(window.committedCount), committedCount)

  const getRecognizedText = (reply: readonly AttributedToken[], repCount: number): string => {
    const firstToken = reply.find(({ speaker, meaning }) => speaker === 'trainee' || meaning.key === String(repCount))
    return firstToken ? window.transcript.slice(firstToken.offset).trim() : committed.recognizedText
  }

  const commitPhrase = (result: typeof committed): void => {
    current = committed = result
    window = { ...window, committedCount: window.tokens.length }
    wasRecognizedAsNext = false
    beforeLoneNumber = null
  }

  const settlePhrase = (): void => {
    const tokenCount = getOpenCount()
    if (tokenCount === 0) return
    const tokens = readOpenPhrase(tokenCount)
    const reply = getReply(tokens)
    const command = findLoneCommand(reply)
    if (command) commandQueue.push(command)
    let state = decodeTokens(committed.state, tokens, { tokenCount, isSettled: true }, lexicon)
    if (state.repCount === committed.state.repCount)
      state = decodeMisrecognizedPhrase(state, reply, wasRecognizedAsNext, lexicon)
    const previous = committed
    commitPhrase({ state: startPhrase(state), recognizedText: getRecognizedText(reply, state.repCount) })
    if (isLoneToken(tokens, 'number')) beforeLoneNumber = previous
  }

  /** Puts the result into `window`, after settling the open phrase if the result starts a new one. */
  const updateWindow = (event: TranscriptEvent): void => {
    const intervalMs = event.timestampMs - changedAtMs
    if (intervalMs >= MAX_RECOGNITION_DELAY_MS) settlePhrase()
    const followsPause = intervalMs >= MIN_PAUSE_MS
    const revised = reviseWindow(window, event, lexicon)
    const isNewUtterance =
      event.utteranceIndex === utteranceIndex
        ? followsPause && isTranscriptReset(window, revised, event.isFinal, current.state.repCount)
        : !isRepeatedResult(window, revised, event.isFinal, intervalMs)
    // A recognizer waits for silence before its final result, so the interval before that one shows no pause.
    const isNewPhrase = followsPause && !event.isFinal && getOpenCount() > 0 && isExtension(window, revised)
    if (!isNewUtterance && !isNewPhrase) {
      if (event.isFinal && beforeLoneNumber && replacesCommittedTokenWithWord(window, revised)) {
        committed = beforeLoneNumber
      }
      window = revised
      return
    }
    settlePhrase()
    window = reviseWindow(isNewUtterance ? createWindow(committed.state.repCount) : window, event, lexicon)
  }

  /** Commits the tokens that leave the window in a long phrase, which keeps the cost of a result constant. */
  const commitOverflow = (): void => {
    const tokenCount = getOverflowCount(window) - window.committedCount
    if (tokenCount > 0) {
      const state = decodeTokens(committed.state, readOpenPhrase(tokenCount), { tokenCount, isSettled: false }, lexicon)
      committed = { ...committed, state }
      beforeLoneNumber = null
    }
    window = trimWindow(window, committed.state.repCount)
  }

  const decodeOpenPhrase = (): void => {
    const tokens = readOpenPhrase(0)
    const state = decodeTokens(committed.state, tokens, { tokenCount: tokens.length, isSettled: false }, lexicon)
    wasRecognizedAsNext ||= isLoneToken(tokens, 'next') && state.repCount > committed.state.repCount
    current = { state, recognizedText: getRecognizedText(getReply(tokens), state.repCount) }
  }

  const processInput = (event: TranscriptEvent): number => {
    // Recognizers repeat partial results, and end a session with an empty one, which retracts nothing.
    const isUnchanged = event.utteranceIndex === utteranceIndex && event.transcript === window.transcript
    if (!isUnchanged && /\S/.test(event.transcript)) {
      updateWindow(event)
      commitOverflow()
      changedAtMs = event.timestampMs
      utteranceIndex = event.utteranceIndex
    }
    if (event.isFinal) {
      changedAtMs = event.timestampMs
      settlePhrase()
    }
    decodeOpenPhrase()
    return current.state.repCount
  }

  return {
    processInput,
    beginAppSpeech,
    settlePhrase,
    getSettleTimeMs: () =>
      getOpenCount() > 0 || commandQueue.length > 0 ? changedAtMs + MAX_RECOGNITION_DELAY_MS : null,
    setRepCount: repCount => {
      const { hasCounted } = current.state
      commitPhrase({ ...current, state: { ...createDecoderState(repCount, changedAtMs), hasCounted } })
    },
    takeResult: () => ({
      repCount: current.state.repCount,
      isProvisional: current.state.repCount !== committed.state.repCount,
      command: commandQueue.shift() ?? null,
      recognizedText: current.recognizedText,
      rejectedNumberCount: current.state.rejectedNumberCount,
    }),
  }
}
