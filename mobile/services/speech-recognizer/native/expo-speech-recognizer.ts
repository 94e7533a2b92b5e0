import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import type { CountingFailure } from '../../counting-failure'
import type { SpeechListener, SpeechRecognizer } from '../speech-recognizer'
import { startRecognitionTask, type RecognitionTask } from './recognition-task'
import { createRestartPolicy, getPermanentFailure } from './restart-policy'

// Shared by all sessions: the native recogniser is a singleton, and a counter outlives a trip to the background.
let utteranceIndex = 0
let previousSession: { releaseRecognizer: () => void; completion: Promise<unknown> } | null = null

/** Returns a function that restores the current iOS audio category, which the library leaves set to recording. */
const saveAudioCategory = (): (() => void) => {
  if (Platform.OS !== 'ios') return () => undefined
  const category = ExpoSpeechRecognitionModule.getAudioSessionCategoryAndOptionsIOS()
  return () => {
    try {
      ExpoSpeechRecognitionModule.setCategoryIOS(category)
    } catch {
      // iOS can refuse during a call. The recording category also mixes and plays through the speaker.
    }
  }
}

/** Android pauses the activity for every request, even a granted one, and the workout would restart listening. */
const ensurePermission = async (): Promise<boolean> =>
  (await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted ||
  (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted

const startListening = (listener: SpeechListener): (() => void) => {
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

  const runTasks = async (): Promise<CountingFailure | null> => {
    const decideRestart = createRestartPolicy()
    let isOnDevice = ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
    let onDeviceFailure: CountingFailure | null = null
    while (!isReleased) {
      utteranceIndex++
      task = startRecognitionTask(isOnDevice, { onStart: () => setListening(true), onResult: emitTranscript })
      const outcome = await task.outcome
      if (isReleased) break
      if (outcome.hasResult) onDeviceFailure = null

      const permanentFailure = outcome.errorCode === null ? null : getPermanentFailure(outcome.errorCode)
      if (permanentFailure) {
        if (!isOnDevice || permanentFailure === 'microphoneDenied') return permanentFailure
        // On-device support is reported without regard to the English model; the default service may still work.
        isOnDevice = false
        onDeviceFailure = permanentFailure
        setListening(false)
        continue
      }
      const decision = decideRestart(outcome)
      if ('failure' in decision) return (outcome.errorCode === 'network' && onDeviceFailure) || decision.failure
      // An immediate restart is not reported as downtime: silence would keep resetting the max set's idle timeout.
      if (decision.delayMs > 0) await waitForRetry(decision.delayMs)
    }
    return null
  }

  const runSession = async (previousCompletion: Promise<unknown> | undefined): Promise<CountingFailure | null> => {
    await previousCompletion
    if (isReleased) return null
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return 'recognizerUnavailable'
    if (!(await ensurePermission())) return 'microphoneDenied'
    const restoreAudioCategory = saveAudioCategory()
    return runTasks().finally(restoreAudioCategory)
  }

  previousSession?.releaseRecognizer()
  const completion = runSession(previousSession?.completion).catch((): CountingFailure => 'recognizerFailed')
  previousSession = { releaseRecognizer, completion }
  void completion.then(failure => {
    if (failure && !isReleased) listener.onFailure(failure)
  })
  return releaseRecognizer
}

export const expoSpeechRecognizer: SpeechRecognizer = { startListening }
