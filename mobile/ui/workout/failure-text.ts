import type { CountingFailure } from '@/mobile/services/counting-failure'

/** `title` names the cause and `message` the remedy. */
type FailureText = { title: string; message: string; isFixedInSettings?: boolean }

export const FAILURE_TEXTS: Record<CountingFailure, FailureText> = {
  microphoneDenied: {
    title: 'Microphone access is off',
    message: 'To count by voice, allow the microphone and speech recognition in your phone’s settings.',
    isFixedInSettings: true,
  },
  speechConsentRequired: {
    title: 'Voice counting needs setting up',
    message: 'Choose Voice again to see your options.',
  },
  recognizerUnavailable: {
    title: 'Speech recognition is off',
    message: 'To count by voice, turn on dictation or install your phone’s speech service.',
  },
  languageUnavailable: {
    title: 'English speech isn’t installed',
    message: 'To count by voice, download English in your phone’s speech settings.',
  },
  microphoneInterrupted: {
    title: 'The microphone is in use',
    message: 'A call or another app has it. Choose Voice again afterwards.',
  },
  recognizerFailed: {
    title: 'Speech recognition stopped',
    message: 'End any call, check your connection and choose Voice again.',
  },
  cameraDenied: {
    title: 'Camera access is off',
    message: 'To count by camera, allow it in your phone’s settings.',
    isFixedInSettings: true,
  },
  cameraUnavailable: {
    title: 'This phone can’t count by camera',
    message: 'To go hands-free, choose Voice or Chest.',
  },
  cameraInUse: {
    title: 'The camera is in use',
    message: 'Close the app or call that has it, then choose Camera again.',
  },
  modelLoadFailed: {
    title: 'Body tracking couldn’t start',
    message: 'Close other apps to free some memory, then choose Camera again.',
  },
  sensorUnavailable: {
    title: 'No motion sensor found',
    message: 'To go hands-free, choose Voice or Camera.',
  },
}
