import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import type { CountingFailure } from '../../counting-failure'
import type { CrashReporter } from '../../crash-reporter/crash-reporter'
import type { FlagStorage } from '../../flag-storage/flag-storage'
import type { RecognitionListener, RecognitionRequest, SpeechRecognizer } from '../speech-recognizer'
import { createRecognitionOptions } from './recognition-options'
import { startRecognitionTask, type RecognitionTask } from './recognition-task'
import { createRestartPolicy, getPermanentFailure } from './restart-policy'

type Dependencies = { crashReporter: CrashReporter; flagStorage: FlagStorage }

const ANDROID_13_API_LEVEL = 33

// Shared by all sessions, because the native recognizer is a singleton.
let utteranceIndex = 0
let previousSession: { releaseRecognizer: () => void; completion: Promise<unknown> } | null = null

/** Android 12 also reports support, but there the library treats `requiresOnDeviceRecognition` as a preference. */
const hasAndroidOnDeviceRecognizer = (): boolean =>
  Platform.OS === 'android' &&
  Platform.Version >= ANDROID_13_API_LEVEL &&
  ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()

/**
 * Whether a task with `requiresOnDeviceRecognition` either keeps the audio on the device or fails. On iOS, the
 * library's file in `patches/` guarantees that.
 */
const canRequireOnDeviceRecognition = (): boolean => Platform.OS === 'ios' || hasAndroidOnDeviceRecognizer()

/** On iOS the library's availability checks test the phone's language, so only `start` can report a failure. */
const hasRecognizer = (): boolean =>
  canRequireOnDeviceRecognition() || ExpoSpeechRecognitionModule.isRecognitionAvailable()

/** Returns a function that restores the current iOS audio category, which the library leaves set to recording. */
const saveAudioCategory = (crashReporter: CrashReporter): (() => void) => {
  if (Platform.OS !== 'ios') return () => undefined
  const category = ExpoSpeechRecognitionModule.getAudioSessionCategoryAndOptionsIOS()
  return () => {
    try {
      ExpoSpeechRecognitionModule.setCategoryIOS(category)
    } catch (error) {
      // `setCategoryIOS` can throw during a phone call. The recording category also mixes and plays through the speaker.
      crashReporter.reportError(error, 'speechRecognizer.restoreAudioCategory')
    }
  }
}

/** Android pauses the activity for every request, even a granted one, and the workout would restart listening. */
const ensurePermission = async (): Promise<boolean> =>
  (await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted ||
  (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted

/** iOS reports a locale without an on-device model as an unavailable recognizer. */
const isUnavailable = (failure: CountingFailure | null): boolean =>
  failure === 'recognizerUnavailable' || failure === 'languageUnavailable'

const startListening = (
  listener: RecognitionListener,
  request: RecognitionRequest,
  { crashReporter, flagStorage }: Dependencies
): (() => void) => {
  let isReleased = false
  let isListening = false
  let task: RecognitionTask | null = null
  let cancelDelay: (() => void) | null = null

  const releaseRecognizer = (): void => {
    isReleased = true
    task?.abortTask()
    cancelDelay?.()
  }

  const setListening = (value: boolean): void => {
    if (isReleased || value === isListening) return
    isListening = value
    listener.onListeningChange(value)
  }

  const waitForRetry = (delayMs: number): Promise<void> =>
    new Promise(resolve => {
      const timer = setTimeout(resolve, delayMs)
      cancelDelay = () => {
        clearTimeout(timer)
        resolve()
      }
      setListening(false)
    })

  const emitTranscript = (transcript: string, isFinal: boolean): void => {
    listener.onTranscript({ timestampMs: performance.now(), utteranceIndex, transcript, isFinal })
    if (isFinal) utteranceIndex++
  }

  /** Restarts one recognizer until the session is released (null) or that recognizer has failed permanently. */
  const runTasks = async (locale: string, isOnDevice: boolean): Promise<CountingFailure | null> => {
    const options = createRecognitionOptions(locale, request.biasPhrases, isOnDevice)
    const decideRestart = createRestartPolicy()
    while (!isReleased) {
      utteranceIndex++
      task = startRecognitionTask(options, { onStart: () => setListening(true), onResult: emitTranscript })
      const outcome = await task.outcome
      if (isReleased) break

      const permanentFailure = outcome.errorCode === null ? null : getPermanentFailure(outcome.errorCode)
      if (permanentFailure) return permanentFailure
      const decision = decideRestart(outcome)
      if ('failure' in decision) {
        // A report holds no message, so the operation carries `errorCode`, which is one of the library's constants.
        const error = new Error('Speech recognition retries are exhausted', { cause: outcome.thrownError })
        crashReporter.reportError(error, `speechRecognizer.${outcome.errorCode ?? 'no-start'}`)
        return decision.failure
      }
      // An immediate restart is not reported as downtime: silence would keep resetting the max set's idle timeout.
      if (decision.delayMs > 0) await waitForRetry(decision.delayMs)
    }
    return null
  }

  /** Runs the first available of `request.locales`. */
  const runLocales = async (isOnDevice: boolean): Promise<CountingFailure | null> => {
    let failure: CountingFailure | null = null
    for (const locale of request.locales) {
      failure = await runTasks(locale, isOnDevice)
      if (!isUnavailable(failure)) break
    }
    return failure
  }

  const runRecognizers = async (): Promise<CountingFailure | null> => {
    const onDeviceFailure = canRequireOnDeviceRecognition() ? await runLocales(true) : 'recognizerUnavailable'
    if (!isUnavailable(onDeviceFailure)) return onDeviceFailure
    setListening(false)
    if (!(await flagStorage.getFlag('networkSpeechAllowed'))) return 'speechConsentRequired'
    return runLocales(false)
  }

  const runSession = async (previousCompletion: Promise<unknown> | undefined): Promise<CountingFailure | null> => {
    await previousCompletion
    if (isReleased) return null
    if (!hasRecognizer()) return 'recognizerUnavailable'
    if (!(await ensurePermission())) return 'microphoneDenied'
    const restoreAudioCategory = saveAudioCategory(crashReporter)
    return runRecognizers().finally(restoreAudioCategory)
  }

  previousSession?.releaseRecognizer()
  const completion = runSession(previousSession?.completion).catch((error: unknown): CountingFailure => {
    crashReporter.reportError(error, 'speechRecognizer.startListening')
    return 'recognizerFailed'
  })
  previousSession = { releaseRecognizer, completion }
  void completion.then(failure => {
    if (failure && !isReleased) listener.onFailure(failure)
  })
  return releaseRecognizer
}

export const createExpoSpeechRecognizer = (dependencies: Dependencies): SpeechRecognizer => ({
  startListening: (listener, request) => startListening(listener, request, dependencies),
  getTimestampMs: () => performance.now(),
  canDownloadModel: hasAndroidOnDeviceRecognizer,
  downloadModel: async locales => {
    try {
      const { locales: supportedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({})
      const locale = locales.find(candidate => supportedLocales.includes(candidate)) ?? locales[0]
      const { status } = await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale })
      return status === 'download_success' ? 'installed' : 'pending'
    } catch (error) {
      dependencies.crashReporter.reportError(error, 'speechRecognizer.downloadModel')
      throw error
    }
  },
})
