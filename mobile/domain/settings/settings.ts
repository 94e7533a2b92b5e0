import { minutesInDay } from 'date-fns/constants'
import { z } from 'zod/v3'

import { countModeSchema, integerSchema } from '../schemas'
import { LANGUAGES } from './languages'

export const MIN_REST_SECONDS = 30
export const MAX_REST_SECONDS = 180
export const SPOKEN_REPS_OPTIONS = ['everyRep', 'everyFifth', 'never'] as const

export const languageSettingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  /** The language in which the trainee counts aloud. */
  countingLanguage: z.enum(['interface', ...LANGUAGES]),
})

export type LanguageSettings = z.infer<typeof languageSettingsSchema>

/** The preferences that travel in a backup. Health sync is not one: it depends on this device's permission. */
export const settingsSchema = languageSettingsSchema.extend({
  restSeconds: integerSchema.min(MIN_REST_SECONDS).max(MAX_REST_SECONDS),
  defaultCountMode: countModeSchema,
  soundEnabled: z.boolean(),
  speechEnabled: z.boolean(),
  /** How often the count is spoken. Instructions follow `speechEnabled` alone. */
  spokenReps: z.enum(SPOKEN_REPS_OPTIONS),
  theme: z.enum(['system', 'light', 'dark']),
  remindersEnabled: z.boolean(),
  /** ISO weekdays: 1 is Monday. */
  reminderWeekdays: z.array(integerSchema.min(1).max(7)).max(7),
  reminderMinuteOfDay: integerSchema.min(0).lt(minutesInDay),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  countingLanguage: 'interface',
  restSeconds: 60,
  defaultCountMode: 'tap',
  soundEnabled: true,
  speechEnabled: true,
  spokenReps: 'everyRep',
  theme: 'system',
  remindersEnabled: false,
  reminderWeekdays: [1, 3, 5],
  reminderMinuteOfDay: 18 * 60,
}
