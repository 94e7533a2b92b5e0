import { z } from 'zod/v3'

// The released format of version 1. It imports no domain schema, so that no later change alters what it accepts.

const integerSchema = z.number().int().safe()
const timeSchema = integerSchema.min(0).max(Date.UTC(9999, 0))
const idSchema = z.string().uuid()
const repsSchema = integerSchema.min(0).max(300)
const countModeSchema = z.enum(['tap', 'voice', 'camera', 'motion'])

const assignmentSchema = z.object({
  column: integerSchema.min(1).max(3),
  week: integerSchema.min(1).max(8),
  day: integerSchema.min(1).max(3),
  scalePercent: integerSchema.min(1).max(100),
})

const planSchema = assignmentSchema.extend({
  phase: z.enum(['training', 'complete', 'maintenance']),
  initialTestReps: repsSchema.nullable(),
  positionId: idSchema,
  lockEndsAt: timeSchema.nullable(),
  answeredOfferKeys: z.array(z.string()),
})

const settingsSchema = z.object({
  restSeconds: integerSchema.min(30).max(180),
  defaultCountMode: countModeSchema,
  soundEnabled: z.boolean(),
  voiceEnabled: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  remindersEnabled: z.boolean(),
  reminderWeekdays: z.array(integerSchema.min(1).max(7)).max(7),
  reminderMinuteOfDay: integerSchema.min(0).lt(1440),
})

const badgeSchema = z.object({
  badgeCode: z.enum([
    'firstSession',
    'total100',
    'total1000',
    'streak4',
    'bestSet50',
    'bestSet100',
    'bestSet150',
    'goal200',
  ]),
  earnedAt: timeSchema,
  sessionId: idSchema.nullable(),
})

const setSchema = z.object({
  id: idSchema,
  targetReps: repsSchema,
  actualReps: repsSchema,
  countMode: countModeSchema,
  restTakenSeconds: integerSchema.min(0),
})

const sessionSchema = assignmentSchema.extend({
  id: idSchema,
  type: z.enum(['plan', 'test']),
  kind: z.enum(['day', 'maintenance', 'initialTest', 'weekEndTest', 'retest']),
  status: z.enum(['inProgress', 'completed', 'abandoned']),
  passed: z.boolean(),
  positionId: idSchema,
  localDate: z.string().date(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  lastActivityAt: timeSchema,
  activeMs: integerSchema.min(0),
  currentSetIndex: integerSchema.min(0).lt(5),
  rest: z.object({ startedAt: timeSchema, endsAt: timeSchema }).nullable(),
  sets: z.array(setSchema).min(1).max(5),
  health: z.object({
    state: z.enum(['pending', 'synced', 'failed', 'off']),
    sampleId: z.string().nullable(),
    version: integerSchema.min(1),
  }),
})

export const backupV1Schema = z.object({
  format: z.literal('upfold-backup'),
  version: z.literal(1),
  exportedAt: timeSchema,
  plan: planSchema,
  settings: settingsSchema,
  freeWorkoutsUsed: integerSchema.min(0).max(3),
  badges: z.array(badgeSchema),
  /** In the order in which they were started. */
  sessions: z.array(sessionSchema),
})

export type BackupV1 = z.infer<typeof backupV1Schema>
