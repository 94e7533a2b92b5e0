import { readFileSync } from 'node:fs'
import path from 'node:path'

import { SOURCE_LANGUAGE, type Language } from '../mobile/domain/settings/languages'

// The app config is loaded without Babel, so these messages are marked by comments instead of macros.

export type NativeMessage = { id: string; message: string }

/** Each `id` is the key in Info.plist. */
export const USAGE_MESSAGES = {
  camera: /* i18n */ {
    id: 'NSCameraUsageDescription',
    message: 'Upfold uses the camera to count your sit-ups. The picture stays on your phone and is never saved.',
  },
  microphone: /* i18n */ {
    id: 'NSMicrophoneUsageDescription',
    message: 'Upfold listens while you count your sit-ups out loud. It saves no recording.',
  },
  speechRecognition: /* i18n */ {
    id: 'NSSpeechRecognitionUsageDescription',
    message: 'Upfold turns the numbers you say into reps. Your phone’s speech service may process the audio.',
  },
  motion: /* i18n */ {
    id: 'NSMotionUsageDescription',
    message: 'Upfold senses your phone’s movement to count your sit-ups. Nothing it senses is saved.',
  },
  healthUpdate: /* i18n */ {
    id: 'NSHealthUpdateUsageDescription',
    message: 'Upfold adds your finished sit-up workouts to Apple Health.',
  },
  healthShare: /* i18n */ {
    id: 'NSHealthShareUsageDescription',
    message: 'Upfold only looks for its own workouts, to remove one when you delete its session.',
  },
}

/** The texts of the widget pickers. Each `id` is the name of an Android string resource. */
export const WIDGET_MESSAGES = {
  todayLabel: /* i18n */ { id: 'widget_today_label', message: 'Today' },
  todayDescription: /* i18n */ { id: 'widget_today_description', message: 'Today’s workout and your streak.' },
  weekLabel: /* i18n */ { id: 'widget_week_label', message: 'This week' },
  weekDescription: /* i18n */ {
    id: 'widget_week_description',
    message: 'Today’s workout, your streak and this week’s reps.',
  },
}

export const getNativeCatalogPath = (language: Language): string =>
  path.join(__dirname, 'native-catalogs', `${language}.json`)

/** Reads the file that `npm run i18n` compiles from the language's catalog. */
export const translateNativeMessage = ({ id, message }: NativeMessage, language: Language): string =>
  language === SOURCE_LANGUAGE
    ? message
    : (JSON.parse(readFileSync(getNativeCatalogPath(language), 'utf8'))[id] ?? message)
