import { MIN_SEPARATION_MS } from './count-decoder'
import { getTokenCount, isExtension, type UtteranceWindow } from './utterance-window'

/** Whether a result with a new `utteranceIndex` repeats or extends the previous utterance. */
export const isRepeatedResult = (
  previous: UtteranceWindow,
  revised: UtteranceWindow,
  isFinal: boolean,
  intervalMs: number
): boolean => {
  const { tokens } = previous
  if (tokens.length === 0 || !isExtension(previous, revised)) return false
  if (revised.tokens.length > tokens.length || (isFinal && intervalMs < MIN_SEPARATION_MS)) return true
  // A trainee says "next" again, or one number again after an undo, but not a whole sequence of numbers.
  return tokens.length > 1 && tokens.some(({ meaning }) => meaning.kind === 'number')
}

/** Whether a result after a pause starts a new transcript, although no final result ended the previous one. */
export const isTranscriptReset = (
  previous: UtteranceWindow,
  revised: UtteranceWindow,
  isFinal: boolean,
  repCount: number
): boolean =>
  getTokenCount(revised) <= Math.ceil(getTokenCount(previous) / 2) &&
  !isExtension(previous, revised) &&
  !revised.transcript.startsWith(previous.transcript) &&
  (!isFinal || revised.tokens.some(({ meaning }) => meaning.value > repCount))
