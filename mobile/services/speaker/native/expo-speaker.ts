import { getAvailableVoicesAsync, speak, stop } from 'expo-speech'
import pTimeout from 'p-timeout'
import { Platform } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { Speaker } from '../speaker'
import { acquireAudioFocus } from './android-audio-focus'

/** Android passes `language` to the single-argument `Locale` constructor, which takes no region. */
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US'

/** Together these bound the wait for an engine that never calls back, at about 1.5 times the length of the speech. */
const BASE_TIMEOUT_MS = 1500
const TIMEOUT_PER_CHARACTER_MS = 100

/** Resolves the current utterance's promise; engines do not report the interruption of one that has not started. */
let resolveUtterance: (() => void) | undefined

const stopSpeaking = (): void => {
  resolveUtterance?.()
  runBestEffort(stop)
}

export const expoSpeaker: Speaker = {
  prepareEngine: () => runBestEffort(getAvailableVoicesAsync),
  speakText: (text, { ducksOtherAudio }) => {
    stopSpeaking()
    const releaseAudioFocus = ducksOtherAudio && Platform.OS === 'android' ? acquireAudioFocus() : undefined
    const utterance = new Promise<void>((resolve, reject) => {
      resolveUtterance = resolve
      speak(text, {
        language: LANGUAGE,
        // In a session of its own, iOS ducks other audio by itself. Ducking through the app's session would last until
        // that is deactivated, which stops the recogniser.
        useApplicationAudioSession: !ducksOtherAudio,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      })
    })
    const milliseconds = BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS
    return pTimeout(utterance, { milliseconds })
      .catch(() => {})
      .finally(releaseAudioFocus)
  },
  stopSpeaking,
}
