import { createVoiceCounter, type VoiceResult } from '@/mobile/domain/counting/voice/voice-counter'
import { getHintPhrases, type VoiceLanguage } from '@/mobile/domain/counting/voice/voice-language'

import type { SpeechListener, SpeechRecognizer } from './speech-recognizer'

type VoiceSessionListener = Omit<SpeechListener, 'onTranscript'> & { onResult: (result: VoiceResult) => void }

export type VoiceSession = {
  /** Continues from `repCount` after an undo or a tap. */
  setRepCount: (repCount: number) => void
  /** Declares that the app starts to say `text`. Returns the function to call when that utterance ends. */
  beginAppSpeech: (text: string) => () => void
  stopListening: () => void
}

/** Feeds `recognizer` to a voice counter, and tells the counter when a partial result has stopped changing. */
export const startVoiceSession = (
  recognizer: SpeechRecognizer,
  language: VoiceLanguage,
  startRepCount: number,
  { onResult, ...statusListener }: VoiceSessionListener
): VoiceSession => {
  const counter = createVoiceCounter(startRepCount, language)
  const startedAtMs = recognizer.getTimestampMs()
  let settleTimer: ReturnType<typeof setTimeout> | undefined

  const getElapsedMs = (): number => recognizer.getTimestampMs() - startedAtMs

  const emitResult = (): void => {
    const result = counter.takeResult()
    const settleTimeMs = counter.getSettleTimeMs()
    clearTimeout(settleTimer)
    if (settleTimeMs !== null) settleTimer = setTimeout(settlePhrase, settleTimeMs - getElapsedMs())
    onResult(result)
  }

  const settlePhrase = (): void => {
    counter.settlePhrase()
    emitResult()
  }

  const onTranscript: SpeechListener['onTranscript'] = event => {
    counter.processInput({ ...event, timestampMs: event.timestampMs - startedAtMs })
    emitResult()
  }

  const releaseMicrophone = recognizer.startListening(
    { ...statusListener, onTranscript },
    { locale: language.locale, hintPhrases: getHintPhrases(language) }
  )

  return {
    setRepCount: counter.setRepCount,
    beginAppSpeech: text => {
      const endAppSpeech = counter.beginAppSpeech(text, getElapsedMs())
      return () => endAppSpeech(getElapsedMs())
    },
    stopListening: () => {
      clearTimeout(settleTimer)
      releaseMicrophone()
    },
  }
}
