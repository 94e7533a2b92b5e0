import type { ModelState } from '@/dev/fake-speech-recognizer'

import { enableSimulatedInput } from '../app-driver'
import { clickButton, defineState, switchMode, type ScreenState, type Step } from './state-steps'

const defineConsentState = (modelState: ModelState, readyText: string, ...steps: Step[]): ScreenState =>
  defineState(
    'last-set',
    readyText,
    enableSimulatedInput,
    page => page.evaluate(value => window.upfoldDev.simulatedRecognizer.modelState.setValue(value), modelState),
    switchMode('Voice'),
    ...steps
  )

const downloadModel = clickButton('Download speech pack')

export const SPEECH_CONSENT_STATES: Record<string, ScreenState> = {
  'speech-consent': defineConsentState('unsupported', 'Count by voice online?'),
  'speech-download-queued': defineConsentState('downloadIsQueued', 'Download requested', downloadModel),
  'speech-download-failed': defineConsentState('downloadFails', 'The download failed', downloadModel),
}
