import { createElement } from 'react'

import { expoAppHost } from '@/mobile/services/app-host/native/expo-app-host'
import { asyncFlagStorage } from '@/mobile/services/flag-storage/native/async-flag-storage'
import type { Services } from '@/mobile/services/services'
import type { SpeechRecognizer } from '@/mobile/services/speech-recognizer/speech-recognizer'
import { expoWakeLock } from '@/mobile/services/wake-lock/native/expo-wake-lock'
import { createFakeNotifier, type FakeNotifier } from '@/test/fakeNotifier'

import { browserPoseCamera } from './browser-camera/browser-pose-camera'
import { browserFileExchange } from './browser-file-exchange'
import { browserLocaleSource } from './browser-locale-source'
import { createBrowserSpeechRecognizer } from './browser-speech-recognizer'
import { createBrowserSqlDriver, type BrowserSqlDriver } from './browser-sql-driver'
import { createCueRecorder, type CueRecorder } from './cue-recorder'
import { createDevClock, type DevClock } from './dev-clock'
import { createFakeAccelerometer, type FakeAccelerometer } from './fake-accelerometer'
import { createFakeCrashReporter, type FakeCrashReporter } from './fake-crash-reporter'
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store'
import { createFakeLiveActivity, type FakeLiveActivity } from './fake-live-activity'
import { createFakePoseCamera, type FakePoseCamera } from './fake-pose-camera'
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fake-speech-recognizer'
import { createFakeWidgetPublisher, type FakeWidgetPublisher } from './fake-widget-publisher'
import { createFakeBilling, EMPTY_BILLING_ACCOUNT, type FakeBilling } from './fakeBilling'
import { createBrowserCell, type StorageCell } from './storage-cell'

type StandIns = {
  accelerometer: FakeAccelerometer
  billing: FakeBilling
  clock: DevClock
  crashReporter: FakeCrashReporter
  healthStore: FakeHealthStore
  liveActivity: FakeLiveActivity
  notifier: FakeNotifier
  sqlDriver: BrowserSqlDriver
  widgetPublisher: FakeWidgetPublisher
}

export const INPUT_SOURCES = ['browser', 'simulated'] as const
type InputSource = (typeof INPUT_SOURCES)[number]

export type DevEnvironment = {
  services: Services & StandIns
  cueRecorder: CueRecorder
  /** Whether voice and camera use the browser's microphone and webcam, or the two stand-ins below. */
  inputSource: StorageCell<InputSource>
  simulatedRecognizer: FakeSpeechRecognizer
  simulatedCamera: FakePoseCamera
}

declare global {
  interface Window {
    upfoldDev: DevEnvironment
  }
}

export const createDevEnvironment = (): DevEnvironment => {
  const clock = createDevClock()
  const cueRecorder = createCueRecorder()
  const inputSource = createBrowserCell<InputSource>('inputSource', 'browser')
  const crashReporter = createFakeCrashReporter()
  const browserRecognizer = createBrowserSpeechRecognizer({ crashReporter, flagStorage: asyncFlagStorage })
  const simulatedRecognizer = createFakeSpeechRecognizer(asyncFlagStorage)
  const simulatedCamera = createFakePoseCamera()
  const isSimulated = (): boolean => inputSource.getValue() === 'simulated'
  const getRecognizer = (): SpeechRecognizer => (isSimulated() ? simulatedRecognizer : browserRecognizer)
  return {
    cueRecorder,
    inputSource,
    simulatedRecognizer,
    simulatedCamera,
    services: {
      ...cueRecorder.services,
      accelerometer: createFakeAccelerometer(),
      appHost: expoAppHost,
      billing: createFakeBilling(clock, createBrowserCell('storeAccount', EMPTY_BILLING_ACCOUNT)),
      clock,
      crashReporter,
      fileExchange: browserFileExchange,
      flagStorage: asyncFlagStorage,
      healthStore: createFakeHealthStore(),
      liveActivity: createFakeLiveActivity(),
      localeSource: browserLocaleSource,
      notifier: createFakeNotifier(),
      poseCamera: {
        Preview: props => createElement((isSimulated() ? simulatedCamera : browserPoseCamera).Preview, props),
      },
      speechRecognizer: {
        startListening: (listener, request) => getRecognizer().startListening(listener, request),
        getTimestampMs: () => getRecognizer().getTimestampMs(),
        canDownloadModel: () => getRecognizer().canDownloadModel(),
        downloadModel: locales => getRecognizer().downloadModel(locales),
      },
      sqlDriver: createBrowserSqlDriver(),
      wakeLock: expoWakeLock,
      widgetPublisher: createFakeWidgetPublisher(),
    },
  }
}
