import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionOptions } from 'expo-speech-recognition'

import type { TaskOutcome } from './restart-policy'

/** The library has no timeout for a recognition service that emits neither `start` nor `error`. */
const START_TIMEOUT_MS = 15_000
/** Bounds the wait for `end` after an error or an abort. iOS emits none when it cannot create its recognizer. */
const END_TIMEOUT_MS = 1000

type TaskListener = { onStart: () => void; onResult: (transcript: string, isFinal: boolean) => void }

export type RecognitionTask = {
  /** Resolves once the task has released the microphone; never rejects. */
  outcome: Promise<TaskOutcome>
  abortTask: () => void
}

/** Runs the library from one `start()` to its `end`. Its events carry no task id, so tasks must not overlap. */
export const startRecognitionTask = (
  options: ExpoSpeechRecognitionOptions,
  { onStart, onResult }: TaskListener
): RecognitionTask => {
  let status: 'running' | 'aborting' | 'ended' = 'running'
  let errorCode: string | null = null
  let thrownError: unknown
  let startedAtMs: number | null = null
  let hasResult = false
  let partialTranscript = ''
  let timer: ReturnType<typeof setTimeout> | undefined
  let resolveOutcome: (outcome: TaskOutcome) => void
  const outcome = new Promise<TaskOutcome>(resolve => (resolveOutcome = resolve))

  const replaceTimer = (callback: () => void, delayMs: number): void => {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  const handleStart = (): void => {
    if (status !== 'running' || startedAtMs !== null || errorCode !== null) return
    clearTimeout(timer)
    startedAtMs = performance.now()
    onStart()
  }

  /** An empty final result confirms the latest partial one. */
  const emitResult = (text: string, isFinal: boolean): void => {
    const transcript = text.trim() || (isFinal ? partialTranscript : '')
    if (status !== 'running' || transcript === '') return
    hasResult = true
    partialTranscript = isFinal ? '' : transcript
    onResult(transcript, isFinal)
  }

  const endTask = (): void => {
    emitResult('', true)
    status = 'ended'
    clearTimeout(timer)
    for (const subscription of subscriptions) subscription.remove()
    const listeningDurationMs = startedAtMs === null ? 0 : performance.now() - startedAtMs
    resolveOutcome({ errorCode, thrownError, listeningDurationMs, hasResult })
  }

  const abortTask = (): void => {
    if (status !== 'running') return
    status = 'aborting'
    replaceTimer(endTask, END_TIMEOUT_MS)
    ExpoSpeechRecognitionModule.abort()
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', handleStart),
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      handleStart()
      emitResult(results[0]?.transcript ?? '', isFinal)
    }),
    ExpoSpeechRecognitionModule.addListener('nomatch', () => emitResult('', true)),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (status !== 'running' || error === 'aborted') return
      errorCode ??= error
      replaceTimer(abortTask, END_TIMEOUT_MS)
    }),
    ExpoSpeechRecognitionModule.addListener('end', endTask),
  ]

  replaceTimer(abortTask, START_TIMEOUT_MS)
  try {
    ExpoSpeechRecognitionModule.start(options)
  } catch (error) {
    thrownError = error
    errorCode = 'client'
    endTask()
  }
  return { outcome, abortTask }
}
