import { VOICE_LANGUAGES } from '@/mobile/domain/counting/voice/languages/registry'
import { createVoiceCounter, type VoiceResult } from '@/mobile/domain/counting/voice/voice-counter'
import { getBiasPhrases, listRecognizerLocales } from '@/mobile/domain/counting/voice/voice-language'
import type { ResolvedLocale } from '@/mobile/domain/settings/resolve-locale'

import type { RecognitionListener, RecognitionRequest, SpeechRecognizer } from './speech-recognizer'

type VoiceSessionListener = Omit<RecognitionListener, 'onTranscript'> & { onResult: (result: VoiceResult) => void }

type VoiceLocale = Pick<ResolvedLocale, 'language' | 'countingLanguage' | 'recognitionTag'>

export type VoiceSession = {
  /** Continues from `repCount` after an undo or a tap. */
  setRepCount: (repCount: number) => void
  /** Declares that the app starts to say `text`. Returns the function to call when that utterance ends. */
  beginAppSpeech: (text: string) => () => void
  stopListening: () => void
}

export const createRecognitionRequest = ({ countingLanguage, recognitionTag }: VoiceLocale): RecognitionRequest => ({
  locales: listRecognizerLocales(VOICE_LANGUAGES[countingLanguage], recognitionTag),
  biasPhrases: getBiasPhrases(VOICE_LANGUAGES[countingLanguage]),
})

/** Feeds `recognizer` to a voice counter, and tells the counter when a partial result has stopped changing. */
export const startVoiceSession = (
  recognizer: SpeechRecognizer,
  locale: VoiceLocale,
  startRepCount: number,
  { onResult, ...statusListener }: VoiceSessionListener
): VoiceSession => {
  const counter = createVoiceCounter(startRepCount, VOICE_LANGUAGES[locale.countingLanguage], {
    isAppSpeechForeign: locale.language !== locale.countingLanguage,
  })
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

  const onTranscript: RecognitionListener['onTranscript'] = event => {
    counter.processInput({ ...event, timestampMs: event.timestampMs - startedAtMs })
    emitResult()
  }

  const releaseMicrophone = recognizer.startListening(
    { ...statusListener, onTranscript },
    createRecognitionRequest(locale)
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
