import type { CountingFailure } from '@/mobile/services/counting-failure'
import type { Services } from '@/mobile/services/services'
import { createExpoSpeechRecognizer } from '@/mobile/services/speech-recognizer/native/expo-speech-recognizer'
import type { SpeechRecognizer } from '@/mobile/services/speech-recognizer/speech-recognizer'

const isMicrophoneDenied = async (): Promise<boolean> => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
    for (const track of stream.getTracks()) track.stop()
    return false
  } catch (error) {
    // On a computer without a microphone, the request fails with NotFoundError whatever the permission is.
    const { state } = await navigator.permissions.query({ name: 'microphone' })
    return state === 'denied' || (error instanceof DOMException && error.name === 'NotAllowedError')
  }
}

/**
 * Wraps the production adapter, whose library always reports a granted permission in a browser. The microphone is
 * therefore requested here before 'speechConsentRequired' is reported.
 */
export const createBrowserSpeechRecognizer = (
  services: Pick<Services, 'crashReporter' | 'flagStorage'>
): SpeechRecognizer => {
  const recognizer = createExpoSpeechRecognizer(services)
  return {
    ...recognizer,
    startListening: (listener, request) => {
      let isReleased = false
      const reportFailure = async (failure: CountingFailure): Promise<void> => {
        const isDenied = failure === 'speechConsentRequired' && (await isMicrophoneDenied())
        if (!isReleased) listener.onFailure(isDenied ? 'microphoneDenied' : failure)
      }
      const releaseMicrophone = recognizer.startListening(
        { ...listener, onFailure: failure => void reportFailure(failure) },
        request
      )
      return () => {
        isReleased = true
        releaseMicrophone()
      }
    },
  }
}
