import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition'

export const createRecognitionOptions = (
  locale: string,
  biasPhrases: readonly string[],
  isOnDevice: boolean
): ExpoSpeechRecognitionOptions => ({
  lang: locale,
  continuous: true,
  interimResults: true,
  // Only the first alternative is read. The default is 5.
  maxAlternatives: 1,
  requiresOnDeviceRecognition: isOnDevice,
  addsPunctuation: false,
  contextualStrings: [...biasPhrases],
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  // The default category stops the trainee's music, and the default mode lowers the volume of playback.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
    mode: 'default',
  },
})
