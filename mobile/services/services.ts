import type { Accelerometer } from './accelerometer/accelerometer'
import type { AppHost } from './app-host/app-host'
import type { Billing } from './billing/billing'
import type { Clock } from './clock/clock'
import type { CrashReporter } from './crash-reporter/crash-reporter'
import type { FileExchange } from './file-exchange/file-exchange'
import type { FlagStorage } from './flag-storage/flag-storage'
import type { Haptics } from './haptics/haptics'
import type { HealthStore } from './health-store/health-store'
import type { LiveActivity } from './live-activity/live-activity'
import type { LocaleSource } from './locale-source/locale-source'
import type { Notifier } from './notifier/notifier'
import type { PoseCamera } from './pose-camera/pose-camera'
import type { ScreenReader } from './screen-reader/screen-reader'
import type { SoundPlayer } from './sound-player/sound-player'
import type { Speaker } from './speaker/speaker'
import type { SpeechRecognizer } from './speech-recognizer/speech-recognizer'
import type { SqlDriver } from './sql-driver/sql-driver'
import type { WakeLock } from './wake-lock/wake-lock'
import type { WidgetPublisher } from './widget-publisher/widget-publisher'

/** Every device capability that the app uses. An entry file builds one per process and hands it to `createApp`. */
export type Services = {
  accelerometer: Accelerometer
  appHost: AppHost
  billing: Billing
  clock: Clock
  crashReporter: CrashReporter
  fileExchange: FileExchange
  flagStorage: FlagStorage
  haptics: Haptics
  healthStore: HealthStore
  liveActivity: LiveActivity
  localeSource: LocaleSource
  notifier: Notifier
  poseCamera: PoseCamera
  screenReader: ScreenReader
  soundPlayer: SoundPlayer
  speaker: Speaker
  speechRecognizer: SpeechRecognizer
  sqlDriver: SqlDriver
  wakeLock: WakeLock
  widgetPublisher: WidgetPublisher
}
