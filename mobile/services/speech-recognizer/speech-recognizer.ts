import type { TranscriptEvent } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../counting-failure'

export type RecognitionListener = {
  /** `utteranceIndex` increases across the recognizer's restarts. */
  onTranscript: (event: TranscriptEvent) => void
  /** True once audio is being recognized; false while the recognizer waits to retry. */
  onListeningChange: (isListening: boolean) => void
  onFailure: (failure: CountingFailure) => void
}

/** The BCP 47 tags of one language, in order of preference. */
type Locales = readonly [string, ...string[]]

/** The recognizer uses the first of `locales` that it supports, and is biased toward `biasPhrases`. */
export type RecognitionRequest = { locales: Locales; biasPhrases: readonly string[] }

/** 'pending': the system has queued the download, or shows a dialog of its own for it. */
type ModelDownloadStatus = 'installed' | 'pending'

export type SpeechRecognizer = {
  /**
   * Requests permission, then listens and restarts until the returned function releases the microphone. Audio stays on
   * the device unless the flag 'networkSpeechAllowed' is set; without it or a model, fails with 'speechConsentRequired'.
   */
  startListening: (listener: RecognitionListener, request: RecognitionRequest) => () => void
  /** The current time on the clock of `TranscriptEvent.timestampMs`. */
  getTimestampMs: () => number
  canDownloadModel: () => boolean
  /** Asks the system for the on-device model of the first supported of `locales`. Rejects when the download fails. */
  downloadModel: (locales: Locales) => Promise<ModelDownloadStatus>
}
