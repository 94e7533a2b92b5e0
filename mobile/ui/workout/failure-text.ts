import { t } from '@lingui/core/macro'

import type { CountingFailure } from '@/mobile/services/counting-failure'
import { getCountingLanguageName } from '@/mobile/text/voice-text'

/** `title` names the cause and `message` the remedy. */
type FailureText = { title: string; message: string; isFixedInSettings?: boolean }

export const getFailureText = (failure: CountingFailure): FailureText =>
  ({
    microphoneDenied: {
      title: t`Microphone access is off`,
      message: t`To count by voice, allow the microphone and speech recognition in your phone’s settings.`,
      isFixedInSettings: true,
    },
    speechConsentRequired: {
      title: t`Voice counting needs setting up`,
      message: t`Choose Voice again to see your options.`,
    },
    recognizerUnavailable: {
      title: t`Speech recognition is off`,
      message: t`To count by voice, turn on dictation or install your phone’s speech service.`,
    },
    languageUnavailable: {
      title: t`Speech in ${{ language: getCountingLanguageName() }} isn’t installed`,
      message: t`To count by voice, download that language in your phone’s speech settings.`,
    },
    microphoneInterrupted: {
      title: t`The microphone is in use`,
      message: t`A call or another app has it. Choose Voice again afterwards.`,
    },
    recognizerFailed: {
      title: t`Speech recognition stopped`,
      message: t`End any call, check your connection and choose Voice again.`,
    },
    cameraDenied: {
      title: t`Camera access is off`,
      message: t`To count by camera, allow it in your phone’s settings.`,
      isFixedInSettings: true,
    },
    cameraUnavailable: {
      title: t`This phone can’t count by camera`,
      message: t`To go hands-free, choose Voice or Chest.`,
    },
    cameraInUse: {
      title: t`The camera is in use`,
      message: t`Close the app or call that has it, then choose Camera again.`,
    },
    modelLoadFailed: {
      title: t`Body tracking couldn’t start`,
      message: t`Close other apps to free some memory, then choose Camera again.`,
    },
    sensorUnavailable: {
      title: t`No motion sensor found`,
      message: t`To go hands-free, choose Voice or Camera.`,
    },
  })[failure]
