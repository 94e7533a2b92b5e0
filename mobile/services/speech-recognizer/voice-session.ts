import { createVoiceCounter, SETTLE_DELAY_MS, type VoiceResult } from '@/mobile/domain/counting/voice/voice-counter'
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
  let settleTimer: ReturnType<typeof setTimeout> | undefined

  const settleTranscript = (): void => {
    counter.settleTranscript()
    onResult(counter.takeResult())
  }

  const onTranscript: SpeechListener['onTranscript'] = event => {
    clearTimeout(settleTimer)
    if (!event.isFinal) settleTimer = setTimeout(settleTranscript, SETTLE_DELAY_MS)
    counter.processInput(event)
    onResult(counter.takeResult())
  }

  const releaseMicrophone = recognizer.startListening(
    { ...statusListener, onTranscript },
    { locale: language.locale, hintPhrases: getHintPhrases(language) }
  )

  return {
    setRepCount: counter.setRepCount,
    beginAppSpeech: text => {
      const endAppSpeech = counter.beginAppSpeech(text, recognizer.getTimestampMs())
      return () => endAppSpeech(recognizer.getTimestampMs())
    },
    stopListening: () => {
      clearTimeout(settleTimer)
      releaseMicrophone()
    },
  }
}
