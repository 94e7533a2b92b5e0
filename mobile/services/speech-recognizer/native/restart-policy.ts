import type { CountingFailure } from '../../counting-failure'

const RETRY_DELAYS_MS = [250, 500, 1000, 2000, 4000]
/** A task that ends sooner than this has failed, even when it reports no error. */
const MIN_TASK_DURATION_MS = 1000
/** An error after this much listening starts a new series of retries. */
const STABLE_TASK_DURATION_MS = 15_000

const SILENCE_ERROR_CODES = new Set(['no-speech', 'speech-timeout'])
const MICROPHONE_ERROR_CODES = new Set(['interrupted', 'audio-capture'])
const PERMANENT_FAILURES = new Map<string, CountingFailure>([
  ['not-allowed', 'microphoneDenied'],
  ['service-not-allowed', 'recognizerUnavailable'],
  ['language-not-supported', 'languageUnavailable'],
])

/** The failure for an `errorCode` that no retry with the same options resolves. */
export const getPermanentFailure = (errorCode: string): CountingFailure | null =>
  PERMANENT_FAILURES.get(errorCode) ?? null

/** `errorCode` is a string because Android sends 'too-many-requests', which the library's type omits. */
export type TaskOutcome = {
  errorCode: string | null
  thrownError?: unknown
  listeningDurationMs: number
  hasResult: boolean
}

type RestartDecision = { delayMs: number } | { failure: CountingFailure }

/** Returns a function that decides, for each ended task in turn, when to restart or which failure to report. */
export const createRestartPolicy = (): ((outcome: TaskOutcome) => RestartDecision) => {
  let retryCount = 0
  return ({ errorCode, listeningDurationMs, hasResult }) => {
    const hasError = errorCode !== null && !SILENCE_ERROR_CODES.has(errorCode)
    const hasEndedNormally = !hasError && (hasResult || listeningDurationMs >= MIN_TASK_DURATION_MS)
    if (hasEndedNormally || hasResult || listeningDurationMs >= STABLE_TASK_DURATION_MS) retryCount = 0
    if (hasEndedNormally) return { delayMs: 0 }
    const delayMs = RETRY_DELAYS_MS[retryCount++]
    if (delayMs !== undefined) return { delayMs }
    return { failure: hasError && MICROPHONE_ERROR_CODES.has(errorCode) ? 'microphoneInterrupted' : 'recognizerFailed' }
  }
}
