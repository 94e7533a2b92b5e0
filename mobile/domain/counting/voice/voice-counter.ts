import type { TranscriptEvent } from '../counter-inputs'
import type { RepCounter } from '../rep-counter'
import {
  createDecoderState,
  decodeMisrecognizedPhrase,
  decodeTokens,
  startPhrase,
  type DecoderState,
} from './count-decoder'
import {
  createTextEchoFilter,
  createTimingEchoFilter,
  MAX_RECOGNITION_DELAY_MS,
  type AttributedToken,
} from './echo-filter'
import { getLexicon } from './lexicon'
import {
  createWindow,
  getOverflowTokenCount,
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

/** What has been decoded up to one token of the transcript. */
type Checkpoint = { state: DecoderState; recognizedText: string }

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
  revised.committedTokenCount < previous.committedTokenCount &&
  revised.tokens[revised.committedTokenCount]?.meaning.kind === 'word'

/**
 * Counts spoken numbers and "next", and recognizes commands. Speech is divided into phrases at pauses. The open phrase
 * is decoded again on every result, so its reps can be retracted. It settles at a final result, a pause or a timeout.
 * Its tokens are then committed: they are not decoded again.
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
  /** Before the open phrase. */
  let committed: Checkpoint = { state: createDecoderState(startRepCount, 0), recognizedText: '' }
  /** After the open phrase. */
  let current = committed
  /** `committed` before the latest phrase, if that was one number, which the final result can still retract. */
  let beforeLoneNumber: Checkpoint | null = null
  /** Whether a partial result of the open phrase was a lone "next" that counted. */
  let wasRecognizedAsNext = false

  const getOpenTokenCount = (): number => window.tokens.length - window.committedTokenCount

  const attributeOpenPhrase = (consumedTokenCount: number): AttributedToken[] =>
    attributeTokens(window.tokens.slice(window.committedTokenCount), consumedTokenCount)

  /** The transcript from the trainee's first token on. An uncertain token that equals `repCount` is theirs too. */
  const getRecognizedText = (reply: readonly AttributedToken[], repCount: number): string => {
    const firstToken = reply.find(({ speaker, meaning }) => speaker === 'trainee' || meaning.key === String(repCount))
    return firstToken ? window.transcript.slice(firstToken.offset).trim() : committed.recognizedText
  }

  const commitPhrase = (checkpoint: Checkpoint): void => {
    committed = checkpoint
    current = checkpoint
    window = { ...window, committedTokenCount: window.tokens.length }
    wasRecognizedAsNext = false
    beforeLoneNumber = null
  }

  const settlePhrase = (): void => {
    const tokenCount = getOpenTokenCount()
    if (tokenCount === 0) return
    const tokens = attributeOpenPhrase(tokenCount)
    const reply = getReply(tokens)
    const command = findLoneCommand(reply)
    if (command) commandQueue.push(command)

    const beforePhrase = committed
    let state = decodeTokens(beforePhrase.state, tokens, { tokenCount, isSettled: true }, lexicon)
    if (state.repCount === beforePhrase.state.repCount) {
      state = decodeMisrecognizedPhrase(state, reply, wasRecognizedAsNext, lexicon)
    }
    commitPhrase({ state: startPhrase(state), recognizedText: getRecognizedText(reply, state.repCount) })
    if (isLoneToken(tokens, 'number')) beforeLoneNumber = beforePhrase
  }

  /** Puts the result into `window`, after settling the open phrase if the result starts a new one. */
  const updateWindow = (event: TranscriptEvent): void => {
    const intervalMs = event.timestampMs - changedAtMs
    if (intervalMs >= MAX_RECOGNITION_DELAY_MS) settlePhrase()

    const followsPause = intervalMs >= MIN_PAUSE_MS
    const revised = reviseWindow(window, event, lexicon)
    // `utteranceIndex` is not enough: recognizers restart a transcript under one index, and repeat it under the next.
    const isNewUtterance =
      event.utteranceIndex === utteranceIndex
        ? followsPause && isTranscriptReset(window, revised, event.isFinal, current.state.repCount)
        : !isRepeatedResult(window, revised, event.isFinal, intervalMs)
    // A recognizer waits for silence before its final result, so the interval before that one shows no pause.
    const isNewPhrase = followsPause && !event.isFinal && getOpenTokenCount() > 0 && isExtension(window, revised)
    if (isNewUtterance || isNewPhrase) {
      // Settling commits more of the window's tokens, which makes `revised` stale.
      settlePhrase()
      window = reviseWindow(isNewUtterance ? createWindow(committed.state.repCount) : window, event, lexicon)
      return
    }

    // The one revision that retracts a settled count: a partial "twelve" whose final result is "shelf".
    if (event.isFinal && beforeLoneNumber && replacesCommittedTokenWithWord(window, revised)) {
      committed = beforeLoneNumber
    }
    window = revised
  }

  /** Commits the tokens that leave the window in a long phrase, which keeps the cost of a result constant. */
  const commitOverflow = (): void => {
    const tokenCount = getOverflowTokenCount(window) - window.committedTokenCount
    if (tokenCount > 0) {
      const state = decodeTokens(
        committed.state,
        attributeOpenPhrase(tokenCount),
        { tokenCount, isSettled: false },
        lexicon
      )
      committed = { ...committed, state }
      beforeLoneNumber = null
    }
    window = trimWindow(window, committed.state.repCount)
  }

  const decodeOpenPhrase = (): void => {
    const tokens = attributeOpenPhrase(0)
    const state = decodeTokens(committed.state, tokens, { tokenCount: tokens.length, isSettled: false }, lexicon)
    wasRecognizedAsNext ||= isLoneToken(tokens, 'next') && state.repCount > committed.state.repCount
    current = { state, recognizedText: getRecognizedText(getReply(tokens), state.repCount) }
  }

  const processInput = (event: TranscriptEvent): number => {
    // Recognizers repeat partial results, and end a session with an empty one, which retracts nothing.
    const isUnchanged = event.utteranceIndex === utteranceIndex && event.transcript === window.transcript
    const isBlank = !/\S/.test(event.transcript)
    if (!isUnchanged && !isBlank) {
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
      getOpenTokenCount() > 0 || commandQueue.length > 0 ? changedAtMs + MAX_RECOGNITION_DELAY_MS : null,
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
