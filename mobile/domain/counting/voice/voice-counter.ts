import type { TranscriptEvent } from '../counter-inputs'
import { clampRepCount, type RepCounter } from '../rep-counter'
import { createDecoderState, decodeToken, type DecoderState } from './count-decoder'
import { isRepeatedResult, isTranscriptReset } from './utterance-boundary'
import {
  createWindow,
  getEndPosition,
  reviseWindow,
  trimWindow,
  WINDOW_TOKEN_COUNT,
  type UtteranceWindow,
} from './utterance-window'

/** An interval between results of at least this length separates two phrases. */
const MIN_PAUSE_MS = 900
/** How long the trainee may have been counting before the first result, for the resynchronisation rate limit. */
const MAX_INITIAL_GAP_MS = 10_000

const hasSingleToken = ({ tokens }: UtteranceWindow, kind: 'next' | 'other'): boolean =>
  tokens.length === 1 && tokens[0]?.token.kind === kind && !tokens[0].token.isHomophone

/** Counts spoken numbers and "next". The count decreases when the recogniser revises a result that had counted. */
export const createVoiceCounter = (startRepCount: number): RepCounter<TranscriptEvent> => {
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
    return repCount
  }

  return { processInput, setRepCount: count => commitState(createDecoderState(count, previousTimestampMs)) }
}
