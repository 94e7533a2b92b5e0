import type { TranscriptEvent } from '../counter-inputs'
import { clampRepCount, type RepCounter } from '../rep-counter'
import { createDecoderState, decodeToken, type DecoderState } from './count-decoder'
import { ENGLISH } from './languages/english'
import { isRepeatedResult, isTranscriptReset } from './utterance-boundary'
import {
  createWindow,
  getEndPosition,
  reviseWindow,
  trimWindow,
  WINDOW_TOKEN_COUNT,
  type UtteranceWindow,
} from './utterance-window'
import type { VoiceCommand, VoiceLanguage } from './voice-language'

/** An interval between results of at least this length separates two phrases. */
const MIN_PAUSE_MS = 900
/** How long the trainee may have been counting before the first result, for the resynchronisation rate limit. */
const MAX_INITIAL_GAP_MS = 10_000

/** A partial result that has not changed for this long is treated as final. */
export const SETTLE_DELAY_MS = 1500

export type VoiceResult = {
  repCount: number
  /** Whether `repCount` rests on a partial result. */
  isProvisional: boolean
  /** Set in one result for each time that the command is said alone. */
  command: VoiceCommand | null
  /** The trainee's latest phrase; empty before the first. */
  heardText: string
  /** The numbers that were said alone and rejected since the latest rep. */
  rejectedNumberCount: number
}

export type VoiceCounter = RepCounter<TranscriptEvent> & {
  /** Treats the latest result as final. Called after `SETTLE_DELAY_MS` without another result. */
  settleTranscript: () => void
  /** Declares that the app starts to say `text`. Returns the function to call when that utterance ends. */
  beginAppSpeech: (text: string, startedAtMs: number) => (endedAtMs: number) => void
  /** Returns the state after the latest input, and consumes its command. */
  takeResult: () => VoiceResult
}

const hasSingleToken = ({ tokens }: UtteranceWindow, kind: 'next' | 'other'): boolean =>
  tokens.length === 1 && tokens[0]?.token.kind === kind && !tokens[0].token.isHomophone

/** Counts spoken numbers and "next". The count decreases when the recogniser revises a result that had counted. */
export const createVoiceCounter = (startRepCount: number, language: VoiceLanguage = ENGLISH): VoiceCounter => {
  let heardText = ''
  let isSettled = true
  let command: VoiceCommand | null = null
  let appSpeechEndMs = -Infinity
  let window = createWindow(startRepCount)
  /** The state before the first token that is in `window` and at or after `committedPosition`. */
  let committedState = createDecoderState(startRepCount, 0)
  let committedPosition = 0
  let repCount = startRepCount
  let utteranceIndex: number | null = null
  let previousTimestampMs = 0
  let hasHeardLoneNext = false

  const decodeWindow = (tokenCount: number, isFinal: boolean): DecoderState =>
    window.tokens.reduce(
      (state, { position }, index, tokens) =>
        index < tokenCount && position >= committedPosition ? decodeToken(state, tokens, index, isFinal) : state,
      committedState
    )

  const commitState = (state: DecoderState): void => {
    committedState = state
    committedPosition = getEndPosition(window)
    repCount = state.repCount
    hasHeardLoneNext = false
  }

  const updateWindow = (event: TranscriptEvent): void => {
    const { transcript, timestampMs, isFinal } = event
    const intervalMs = timestampMs - previousTimestampMs
    const followsPause = intervalMs >= MIN_PAUSE_MS
    const revised = reviseWindow(window, { transcript, timestampMs, followsPause, repCount: committedState.repCount })
    const isSameUtterance =
      event.utteranceIndex === utteranceIndex
        ? !(followsPause && isTranscriptReset(window, revised, isFinal, repCount))
        : isRepeatedResult(window, revised, isFinal, intervalMs)
    if (isSameUtterance) {
      window = revised
      committedPosition = Math.min(committedPosition, getEndPosition(window))
      return
    }
    commitState(decodeWindow(window.tokens.length, true))
    window = reviseWindow(createWindow(repCount), { transcript, timestampMs, followsPause, repCount })
    committedPosition = 0
  }

  const settleTranscript = (): void => {
    isSettled = true
    if (previousTimestampMs < appSpeechEndMs + SETTLE_DELAY_MS) return
    const commands = Object.keys(language.commands) as VoiceCommand[]
    command = commands.find(name => language.commands[name].includes(heardText.toLowerCase())) ?? null
  }

  const takeResult = (): VoiceResult => {
    const { previousNumber } = decodeWindow(window.tokens.length, isSettled)
    const rejectedNumberCount = previousNumber && previousNumber.value > repCount ? previousNumber.runLength : 0
    const result = { repCount, isProvisional: !isSettled, command, heardText, rejectedNumberCount }
    command = null
    return result
  }

  const beginAppSpeech = (): ((endedAtMs: number) => void) => {
    appSpeechEndMs = Infinity
    return endedAtMs => void (appSpeechEndMs = endedAtMs)
  }

  const processInput = (event: TranscriptEvent): number => {
    // Recognisers end a session with an empty result, which retracts nothing.
    if (!/\S/.test(event.transcript)) return repCount
    if (utteranceIndex === null) {
      committedState = createDecoderState(repCount, Math.max(0, event.timestampMs - MAX_INITIAL_GAP_MS))
    }
    updateWindow(event)
    utteranceIndex = event.utteranceIndex
    previousTimestampMs = event.timestampMs

    committedState = decodeWindow(window.tokens.length - WINDOW_TOKEN_COUNT, event.isFinal)
    window = trimWindow(window, event.transcript)
    repCount = decodeWindow(window.tokens.length, event.isFinal).repCount

    // A later number recovers a lost number, but nothing recovers a lost "next": it survives a one-word revision.
    hasHeardLoneNext ||= committedPosition === 0 && hasSingleToken(window, 'next')
    if (hasHeardLoneNext && event.isFinal && hasSingleToken(window, 'other')) {
      commitState(createDecoderState(clampRepCount(repCount + 1), event.timestampMs))
    }
    heardText = event.transcript.slice(window.offset).trim()
    isSettled = false
    if (event.isFinal) settleTranscript()
    return repCount
  }

  return {
    processInput,
    settleTranscript,
    beginAppSpeech,
    takeResult,
    setRepCount: count => commitState(createDecoderState(count, previousTimestampMs)),
  }
}
