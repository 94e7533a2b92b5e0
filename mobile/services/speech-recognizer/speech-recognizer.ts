import type { TranscriptEvent } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../counting-failure'

export type SpeechListener = {
  /** `utteranceIndex` increases across the recogniser's restarts. */
  onTranscript: (event: TranscriptEvent) => void
  /** True once audio is being recognised; false while the recogniser is down and retrying. */
  onListeningChange: (isListening: boolean) => void
  onFailure: (failure: CountingFailure) => void
}

export type SpeechRecognizer = {
  /** Requests permission, then listens and restarts until the returned function releases the microphone. */
  startListening: (listener: SpeechListener) => () => void
}
