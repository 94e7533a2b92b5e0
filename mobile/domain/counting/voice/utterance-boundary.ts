import type { TimedToken, UtteranceWindow } from './utterance-window'

/** An identical final result within this interval is a duplicate; nobody completes a rep that fast. */
const MAX_DUPLICATE_INTERVAL_MS = 600
const MAX_RESET_TOKEN_COUNT = 3

const isSameToken = ({ token }: TimedToken, other: TimedToken | undefined): boolean =>
  token.kind === other?.token.kind && token.value === other.token.value

/** Whether a result with a new `utteranceIndex` repeats or extends the previous utterance. */
export const isRepeatedResult = (
  previous: UtteranceWindow,
  revised: UtteranceWindow,
  isFinal: boolean,
  intervalMs: number
): boolean => {
  const { tokens } = previous
  if (tokens.length === 0 || !tokens.every((token, index) => isSameToken(token, revised.tokens[index]))) return false
  if (revised.tokens.length > tokens.length || (isFinal && intervalMs < MAX_DUPLICATE_INTERVAL_MS)) return true
  // A trainee says "next" again, or one number again after an undo, but not a whole sequence of numbers.
  return tokens.length > 1 && tokens.some(({ token }) => token.kind === 'number')
}

/** Whether a result after a pause starts a new transcript, although no final result ended the previous one. */
export const isTranscriptReset = (
  previous: UtteranceWindow,
  revised: UtteranceWindow,
  isFinal: boolean,
  repCount: number
): boolean => {
  const [first] = revised.tokens
  if (first?.position !== 0 || revised.tokens.length > MAX_RESET_TOKEN_COUNT) return false
  const isReplaced = revised.tokens.length < previous.tokens.length || !isSameToken(first, previous.tokens[0])
  return isReplaced && (!isFinal || first.token.value > repCount)
}
