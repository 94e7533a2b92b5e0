// First, so that its handlers also sanitise an error that another module throws while it loads.
import './services/crash-reporter/native/firebase-crash-reporter'

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { createApp } from '@/mobile/app'

import { createExpoAccelerometer } from './services/accelerometer/native/expo-accelerometer'
import { expoAppHost } from './services/app-host/native/expo-app-host'
import { runBestEffort } from './services/best-effort'
import { unavailableBilling } from './services/billing/native/unavailable-billing'
import { systemClock } from './services/clock/native/system-clock'
import { firebaseCrashReporter as crashReporter } from './services/crash-reporter/native/firebase-crash-reporter'
import { createExpoFileExchange } from './services/file-exchange/native/expo-file-exchange'
import { asyncFlagStorage } from './services/flag-storage/native/async-flag-storage'
import { expoHaptics } from './services/haptics/native/expo-haptics'
import { expoLocaleSource } from './services/locale-source/native/expo-locale-source'
import { createExpoNotifier } from './services/notifier/native/expo-notifier'
import { currentPlatform } from './services/platform/native/current-platform'
import { createVisionPoseCamera } from './services/pose-camera/native/vision-pose-camera'
import { createSystemScreenReader } from './services/screen-reader/native/system-screen-reader'
import type { Services } from './services/services'
import { expoSoundPlayer } from './services/sound-player/native/expo-sound-player'
import { expoSpeaker } from './services/speaker/native/expo-speaker'
import { createExpoSpeechRecognizer } from './services/speech-recognizer/native/expo-speech-recognizer'
import { expoSqlDriver } from './services/sql-driver/native/expo-sql-driver'
import { expoWakeLock } from './services/wake-lock/native/expo-wake-lock'

runBestEffort(preventAutoHideAsync)

const services: Services = {
  ...currentPlatform.createServices(),
  accelerometer: createExpoAccelerometer(crashReporter),
  appHost: expoAppHost,
  billing: unavailableBilling,
  clock: systemClock,
  crashReporter,
  fileExchange: createExpoFileExchange(),
  flagStorage: asyncFlagStorage,
  haptics: expoHaptics,
  localeSource: expoLocaleSource,
  notifier: createExpoNotifier(),
  poseCamera: createVisionPoseCamera(crashReporter),
  screenReader: createSystemScreenReader(),
  soundPlayer: expoSoundPlayer,
  speaker: expoSpeaker,
  speechRecognizer: createExpoSpeechRecognizer({ crashReporter, flagStorage: asyncFlagStorage }),
  sqlDriver: expoSqlDriver,
  wakeLock: expoWakeLock,
}

currentPlatform.registerHeadlessTasks()
registerRootComponent(createApp(services))
