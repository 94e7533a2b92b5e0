import { sql } from 'drizzle-orm'
import { check, index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'

import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import type { Entitlement } from '@/mobile/domain/entitlement/entitlement'
import type { HealthSync } from '@/mobile/domain/health/health-sync'
import type { PlanBlocker } from '@/mobile/domain/plan/availability'
import type { PlanChoice } from '@/mobile/domain/plan/plan-choice'
import type { BadgeCode } from '@/mobile/domain/progress/badges'
import type { Session } from '@/mobile/domain/session/session'
import type { Settings } from '@/mobile/domain/settings/settings'

// SQLite uses a partial index only when a query repeats its condition, so both share these literals.
export const IS_IN_PROGRESS = sql`status = 'inProgress'`
export const IS_COMPLETED = sql`status = 'completed'`
export const IS_COMPLETED_PLAN = sql`type = 'plan' and status = 'completed'`
export const IS_COUNTED_RESULT = sql`status = 'completed' and type != 'logged'`
export const HAS_GOAL_SET = sql`best_set_reps >= 200 and status != 'inProgress'`
export const IS_PASSED = sql`passed = 1`
export const IS_PASSED_DAY = sql`kind = 'day' and passed = 1`
export const IS_HEALTH_PENDING = sql`health_sync_state = 'pending'`

/** At most one row. */
export const userProfile = sqliteTable('user_profile', {
  id: text('id').primaryKey(),
  createdAt: integer('created_at').notNull(),
  freeWorkoutsUsed: integer('free_workouts_used').notNull(),
  healthSyncEnabled: integer('health_sync_enabled', { mode: 'boolean' }).notNull(),
  restSeconds: integer('rest_seconds').notNull(),
  defaultCountMode: text('default_count_mode').$type<CountMode>().notNull(),
  soundEnabled: integer('sound_enabled', { mode: 'boolean' }).notNull(),
  speechEnabled: integer('voice_enabled', { mode: 'boolean' }).notNull(),
  spokenReps: text('spoken_reps').$type<Settings['spokenReps']>().notNull().default('everyRep'),
  language: text('language').$type<Settings['language']>().notNull().default('system'),
  countingLanguage: text('counting_language').$type<Settings['countingLanguage']>().notNull().default('interface'),
  theme: text('theme').$type<Settings['theme']>().notNull(),
  remindersEnabled: integer('reminders_enabled', { mode: 'boolean' }).notNull(),
  reminderWeekdays: text('reminder_weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  reminderMinuteOfDay: integer('reminder_minute_of_day').notNull(),
})

export const sessions = sqliteTable(
  'sessions',
  {
    /** Creation order, which the clock cannot give because it can be set back. `plan_choices` shares it. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    type: text('type').$type<Session['type']>().notNull(),
    kind: text('kind').$type<Session['kind']>().notNull(),
    status: text('status').$type<Session['status']>().notNull(),
    passed: integer('passed', { mode: 'boolean' }).notNull(),
    totalReps: integer('total_reps').notNull(),
    /** 0 for a kind whose sets do not count for the best set. */
    bestSetReps: integer('best_set_reps').notNull(),
    column: integer('plan_column').notNull(),
    week: integer('week').notNull(),
    day: integer('day').notNull(),
    round: integer('round').notNull(),
    sizing: text('sizing').$type<Session['sizing']>().notNull(),
    estimatedReps: real('estimated_reps'),
    effort: text('effort').$type<Session['effort']>(),
    importId: text('import_id'),
    localDate: text('local_date').notNull(),
    weekIndex: integer('week_index').notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    lastActivityAt: integer('last_activity_at').notNull(),
    rewoundFromTime: integer('rewound_from_time'),
    activeMs: integer('active_ms').notNull(),
    currentSetIndex: integer('current_set_index').notNull(),
    restStartedAt: integer('rest_started_at'),
    restEndsAt: integer('rest_ends_at'),
    healthSyncState: text('health_sync_state').$type<HealthSync['state']>().notNull(),
    healthSampleId: text('health_sample_id'),
    healthVersion: integer('health_version').notNull(),
  },
  table => [
    // Covers the statistics of a date range and orders the history.
    index('sessions_by_date').on(
      table.localDate,
      table.startedAt,
      table.sequence,
      table.type,
      table.status,
      table.totalReps,
      table.bestSetReps
    ),
    // Covers the all-time sums, at a fraction of the size of `sessions_by_date`.
    index('sessions_by_reps').on(table.bestSetReps, table.sequence, table.totalReps),
    index('sessions_by_week').on(table.weekIndex).where(IS_COMPLETED_PLAN),
    // These five serve `plan-history.dao.ts`.
    index('sessions_results').on(table.type).where(IS_COUNTED_RESULT),
    index('sessions_goal_sets').on(table.sequence).where(HAS_GOAL_SET),
    index('sessions_passes').on(table.passed).where(IS_PASSED),
    index('sessions_day_passes').on(table.passed).where(IS_PASSED_DAY),
    index('sessions_passed_days').on(table.week, table.day).where(IS_PASSED_DAY),
    index('sessions_by_import')
      .on(table.importId)
      .where(sql`import_id is not null`),
    index('sessions_health_pending').on(table.healthSyncState).where(IS_HEALTH_PENDING),
    uniqueIndex('sessions_in_progress').on(table.status).where(IS_IN_PROGRESS),
  ]
)

export const setRecords = sqliteTable(
  'set_records',
  {
    id: text('id').notNull(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    index: integer('set_index').notNull(),
    targetReps: integer('target_reps').notNull(),
    actualReps: integer('actual_reps').notNull(),
    countMode: text('count_mode').$type<CountMode>().notNull(),
    restTakenSeconds: integer('rest_taken_seconds').notNull(),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.index] }),
    check('set_records_rep_range', sql`actual_reps between 0 and 300`),
  ]
)

export const planChoices = sqliteTable(
  'plan_choices',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    type: text('type').$type<PlanChoice['type']>().notNull(),
    createdAt: integer('created_at').notNull(),
    /** The other fields of the choice, as JSON. */
    details: text('details').notNull(),
  },
  table => [index('plan_choices_by_type').on(table.type)]
)

export const badgeAwards = sqliteTable('badge_awards', {
  badgeCode: text('badge_code').$type<BadgeCode>().primaryKey(),
  earnedAt: integer('earned_at').notNull(),
  sessionId: text('session_id').references(() => sessions.id, { onDelete: 'set null' }),
})

/** Deleted sessions whose health sample is still to be removed. */
export const healthRemovals = sqliteTable('health_removals', { sessionId: text('session_id').primaryKey() })

/** At most one row: the last response of the billing service. */
export const entitlement = sqliteTable('entitlement', {
  product: text('product').$type<Entitlement['product']>().notNull(),
  active: integer('active', { mode: 'boolean' }).notNull(),
  expiresAt: integer('expires_at'),
  lastCheckedAt: integer('last_checked_at').notNull(),
  originalTransactionId: text('original_transaction_id'),
})

/** Stored times that are ahead of the clock, each with the clock's reading when that was first observed. */
export const futureTimes = sqliteTable('future_times', {
  time: integer('time').primaryKey(),
  observedAt: integer('observed_at').notNull(),
})

/** At most one row: the snapshot that the widgets last accepted. */
export const widgetSnapshot = sqliteTable('widget_snapshot', {
  streakWeeks: integer('streak_weeks').notNull(),
  todayDone: integer('today_done', { mode: 'boolean' }).notNull(),
  weekReps: integer('week_reps').notNull(),
  weekSessionCount: integer('week_session_count').notNull(),
  blocker: text('blocker').$type<PlanBlocker>(),
  cooldownEndsAt: integer('lock_ends_at'),
  updatedAt: integer('updated_at').notNull(),
  formatTag: text('format_tag').notNull().default(''),
})
