import { getAvailableVoicesAsync, speak, stop } from 'expo-speech'
import pTimeout from 'p-timeout'
import { Platform } from 'react-native'

import { getLanguageCode } from '@/mobile/domain/settings/languages'
import { getActiveLocale } from '@/mobile/text/active-locale'

import { runBestEffort } from '../../best-effort'
import type { Speaker } from '../speaker'
import { acquireAudioFocus } from './android-audio-focus'

/** Android passes `language` to the single-argument `Locale` constructor, which takes no region. */
const getVoiceLanguage = (speechTag: string): string =>
  Platform.OS === 'android' ? getLanguageCode(speechTag) : speechTag

/** German writes an ordinal as a number with a full stop, so a voice would read "20." as "twentieth". */
const avoidGermanOrdinals = (text: string): string => text.replace(/(\d)\.(?= |$)/g, '$1,')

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
    const { language, speechTag } = getActiveLocale()
    const releaseAudioFocus = ducksOtherAudio && Platform.OS === 'android' ? acquireAudioFocus() : undefined
    const utterance = new Promise<void>((resolve, reject) => {
      resolveUtterance = resolve
      speak(language === 'de' ? avoidGermanOrdinals(text) : text, {
        language: getVoiceLanguage(speechTag),
        // In a session of its own, iOS ducks other audio by itself. Ducking through the app's session would last until
        // that is deactivated, which stops the recognizer.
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
