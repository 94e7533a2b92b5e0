import { readTokens, type Token } from './tokenizer'

/** The number of trailing tokens that a later result can still revise. */
export const WINDOW_TOKEN_COUNT = 6
const ANCHOR_LENGTH = 12

export type TimedToken = {
  token: Token
  /** The digits and other words before this token. Unlike `offset`, it is the same in "five six" and in "56". */
  position: number
  /** When a result first reached `position`. */
  timestampMs: number
  /** True for the first token of an utterance, and for the first after a pause. */
  startsPhrase: boolean
}

/** The tail of an utterance. Text before `offset` has been decoded and is not read again. */
export type UtteranceWindow = {
  tokens: readonly TimedToken[]
  offset: number
  position: number
  /** The characters before `offset`. A mismatch shows that the recogniser rewrote earlier text. */
  anchor: string
  /** The count at the start of the utterance. */
  startRepCount: number
}

export const createWindow = (startRepCount: number): UtteranceWindow => ({
  tokens: [],
  offset: 0,
  position: 0,
  anchor: '',
  startRepCount,
})

const getTokenSize = ({ value }: Token): number => (value < 10 ? 1 : value < 100 ? 2 : 3)

const getAnchor = (transcript: string, offset: number): string =>
  transcript.slice(Math.max(0, offset - ANCHOR_LENGTH), offset)

export const getEndPosition = ({ tokens, position }: UtteranceWindow): number => {
  const last = tokens.at(-1)
  return last ? last.position + getTokenSize(last.token) : position
}

/** Locates the window in a transcript whose earlier text changed. Only this reads a long transcript in full. */
const realignWindow = (window: UtteranceWindow, transcript: string): UtteranceWindow => {
  const tokens = readTokens(transcript, 0, window.startRepCount)
  let position = 0
  for (const [index, token] of tokens.entries()) {
    if (position >= window.position || tokens.length - index <= window.tokens.length) {
      return { ...window, position, offset: token.offset, anchor: getAnchor(transcript, token.offset) }
    }
    position += getTokenSize(token)
  }
  return createWindow(window.startRepCount)
}

type Revision = {
  transcript: string
  timestampMs: number
  followsPause: boolean
  /** The count before the window's first token. */
  repCount: number
}

/** Replaces the window's tokens with those of `transcript`. Positions that existed before keep their timing. */
export const reviseWindow = (
  window: UtteranceWindow,
  { transcript, timestampMs, followsPause, repCount }: Revision
): UtteranceWindow => {
  const aligned = getAnchor(transcript, window.offset) === window.anchor ? window : realignWindow(window, transcript)
  const previousEndPosition = getEndPosition(window)
  let nextPosition = aligned.position
  const tokens = readTokens(transcript, aligned.offset, repCount).map((token): TimedToken => {
    const position = nextPosition
    nextPosition += getTokenSize(token)
    const previous = window.tokens.find(candidate => candidate.position >= position)
    const startsPhrase = previous
      ? previous.startsPhrase && previous.position < nextPosition
      : followsPause && position <= previousEndPosition
    return {
      token,
      position,
      timestampMs: previous?.timestampMs ?? timestampMs,
      startsPhrase: startsPhrase || position === 0,
    }
  })
  return { ...aligned, tokens }
}

/** Drops all but the last `WINDOW_TOKEN_COUNT` tokens. */
export const trimWindow = (window: UtteranceWindow, transcript: string): UtteranceWindow => {
  const first = window.tokens.at(-WINDOW_TOKEN_COUNT)
  if (!first || first === window.tokens[0]) return window
  return {
    tokens: window.tokens.slice(-WINDOW_TOKEN_COUNT),
    offset: first.token.offset,
    position: first.position,
    anchor: getAnchor(transcript, first.token.offset),
    startRepCount: window.startRepCount,
  }
}
