import type { FlagStorage } from '@/mobile/services/flag-storage/flag-storage'
import type { RecognitionListener, SpeechRecognizer } from '@/mobile/services/speech-recognizer/speech-recognizer'

import { createFakeCountingSource, type FakeSourceControls } from './fake-counting-source'
import { createMemoryCell, type StorageCell } from './storage-cell'

const UTTERANCE_INTERVAL_MS = 2000
const REVISION_INTERVAL_MS = 300

/** The state of the on-device model. Each 'download' state names what a request for the missing model does. */
export const MODEL_STATES = [
  'installed',
  'downloadSucceeds',
  'downloadIsQueued',
  'downloadFails',
  'unsupported',
] as const
export type ModelState = (typeof MODEL_STATES)[number]

export type FakeSpeechRecognizer = SpeechRecognizer &
  FakeSourceControls & {
    /** Advances `getTimestampMs` and emits a result, which revises the previous one unless that was final. */
    emitTranscript: (transcript: string, isFinal?: boolean) => void
    /** Reports that the recognizer waits to retry (false), or has recovered (true). */
    setListening: (isListening: boolean) => void
    /** Applies to every language whose model has not been downloaded since it was set. */
    modelState: StorageCell<ModelState>
  }

/** Without a `flagStorage`, the network recognizer is never allowed. */
export const createFakeSpeechRecognizer = (flagStorage?: FlagStorage): FakeSpeechRecognizer => {
  const { attachListener, getListener, ...controls } = createFakeCountingSource<RecognitionListener>()
  const modelState = createMemoryCell<ModelState>('installed')
  const downloadedLocales = new Set<string>()
  let clockOffsetMs = 0
  let utteranceIndex = -1
  let isUtteranceOpen = false

  const getTimestampMs = (): number => performance.now() + clockOffsetMs

  return {
    ...controls,
    modelState: {
      ...modelState,
      setValue: value => {
        downloadedLocales.clear()
        modelState.setValue(value)
      },
    },
    getTimestampMs,
    canDownloadModel: () => modelState.getValue() !== 'unsupported',
    downloadModel: async ([locale]) => {
      if (modelState.getValue() === 'downloadFails') throw new Error('Simulated model download failure')
      if (modelState.getValue() === 'downloadIsQueued') return 'pending'
      downloadedLocales.add(locale)
      return 'installed'
    },
    startListening: (listener, request) => {
      isUtteranceOpen = false
      const reportStart = async (): Promise<void> => {
        const hasModel =
          modelState.getValue() === 'installed' || request.locales.some(locale => downloadedLocales.has(locale))
        const isAllowed = hasModel || (await flagStorage?.getFlag('networkSpeechAllowed'))
        if (getListener() !== listener) return
        if (isAllowed) return listener.onListeningChange(true)
        releaseMicrophone()
        listener.onFailure('speechConsentRequired')
      }
      const releaseMicrophone = attachListener(listener, () => void reportStart())
      return releaseMicrophone
    },
    emitTranscript: (transcript, isFinal = true) => {
      const listener = getListener()
      if (!listener) return
      clockOffsetMs += isUtteranceOpen ? REVISION_INTERVAL_MS : UTTERANCE_INTERVAL_MS
      if (!isUtteranceOpen) utteranceIndex++
      isUtteranceOpen = !isFinal
      listener.onTranscript({ timestampMs: getTimestampMs(), utteranceIndex, transcript, isFinal })
    },
    setListening: isListening => getListener()?.onListeningChange(isListening),
  }
}
