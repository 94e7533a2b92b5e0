import type { SpeechListener, SpeechRecognizer } from '@/mobile/services/speech-recognizer/speech-recognizer'

import { createFakeCountingSource, type FakeSourceControls } from './fake-counting-source'

const UTTERANCE_INTERVAL_MS = 2000
const REVISION_INTERVAL_MS = 300

export type FakeSpeechRecognizer = SpeechRecognizer &
  FakeSourceControls & {
    /** Emits a result with a virtual timestamp. It revises the previous result unless that one was final. */
    emitTranscript: (transcript: string, isFinal?: boolean) => void
    /** Reports that the recogniser is down and retrying (false), or has recovered (true). */
    setListening: (isListening: boolean) => void
  }

export const createFakeSpeechRecognizer = (): FakeSpeechRecognizer => {
  const { attachListener, getListener, ...controls } = createFakeCountingSource<SpeechListener>()
  let timestampMs = 0
  let utteranceIndex = -1
  let isUtteranceOpen = false

  return {
    ...controls,
    startListening: listener => {
      isUtteranceOpen = false
      return attachListener(listener, () => listener.onListeningChange(true))
    },
    emitTranscript: (transcript, isFinal = true) => {
      const listener = getListener()
      if (!listener) return
      timestampMs += isUtteranceOpen ? REVISION_INTERVAL_MS : UTTERANCE_INTERVAL_MS
      if (!isUtteranceOpen) utteranceIndex++
      isUtteranceOpen = !isFinal
      listener.onTranscript({ timestampMs, utteranceIndex, transcript, isFinal })
    },
    setListening: isListening => getListener()?.onListeningChange(isListening),
  }
}
