import type { ModelState } from '@/dev/fake-speech-recognizer'

import {
  defineState,
  enableSimulatedInput,
  pressButton,
  setRecognizerModelState,
  switchCountMode,
  type ScreenState,
  type Step,
} from './state-steps'

const defineConsentState = (modelState: ModelState, readyText: string, ...steps: Step[]): ScreenState =>
  defineState(
    'last-set',
    readyText,
    enableSimulatedInput,
    setRecognizerModelState(modelState),
    switchCountMode('Voice'),
    ...steps
  )

const downloadModel = pressButton('Download speech pack')

export const SPEECH_CONSENT_STATES: Record<string, ScreenState> = {
  'speech-consent': defineConsentState('unsupported', 'Count by voice online?'),
  'speech-download-queued': defineConsentState('downloadIsQueued', 'Download requested', downloadModel),
  'speech-download-failed': defineConsentState('downloadFails', 'The download failed', downloadModel),
}
