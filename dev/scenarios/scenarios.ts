import { millisecondsInHour } from 'date-fns/constants'

import type { Backup } from '@/mobile/domain/backup/backup-format'
import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { SessionKind } from '@/mobile/domain/session/session-kinds'

import { addBeginnerHistory } from './beginner-history'
import { addDailyHistory, SESSION_COUNTS } from './daily-history'
import { addToMaxSet, createHistoryBuilder, type HistoryBuilder, type SessionScript } from './history-builder'

/** `now` is a Thursday at 18:00. */
type ScenarioStep = (builder: HistoryBuilder, now: number) => void

type Scenario = {
  steps: ScenarioStep[]
  product?: ProductId
  isSubscriptionExpired?: boolean
  opensWorkout?: boolean
}

const addSession =
  (kind: SessionKind, hoursAgo: number, script: Omit<SessionScript, 'kind' | 'startedAt'> = {}): ScenarioStep =>
  (builder, now) =>
    builder.addSession({ kind, startedAt: now - hoursAgo * millisecondsInHour, ...script })

const addTest = (reps: number, hoursAgo: number, kind: SessionKind = 'initialTest'): ScenarioStep =>
  addSession(kind, hoursAgo, { getSetReps: () => [reps] })

const addDays = (daysAgoList: number[], extraReps = 0): ScenarioStep[] =>
  daysAgoList.map(daysAgo =>
    addSession('day', daysAgo * 24.25 + 0.25, { getSetReps: targets => addToMaxSet(targets, extraReps) })
  )

const moveTo =
  (column: number, week: number, day: number): ScenarioStep =>
  builder =>
    builder.addChoice({ type: 'move', position: { column, week, day } }, 0)

const createDailyScenario = (sessionCount: number): Scenario => ({
  steps: [(builder, now) => addDailyHistory(builder, sessionCount, now)],
  product: 'lifetime',
})

export const SCENARIOS: Record<string, Scenario> = {
  fresh: { steps: [] },
  ready: { steps: [addTest(25, 1)] },
  resume: { steps: [addTest(25, 1), addSession('day', 0.25, { getSetReps: () => [12, 14, 7], isInProgress: true })] },
  'last-set': {
    steps: [addTest(25, 1), addSession('day', 0.25, { isInProgress: true })],
    opensWorkout: true,
  },
  'fitted-last-set': {
    steps: [
      addTest(40, 1),
      builder => builder.addChoice({ type: 'fit', isFitted: true }, 0),
      addSession('day', 0.25, { isInProgress: true }),
    ],
    opensWorkout: true,
  },
  done: { steps: [addTest(25, 1), ...addDays([0], 3)] },
  'rest-day': { steps: [addTest(25, 23), addSession('day', 22)] },
  'two-failures': { steps: [addTest(25, 72), ...addDays([2, 1], -4)] },
  'three-failures': { steps: [addTest(25, 96), ...addDays([3, 2, 1], -4)], product: 'monthly' },
  'trial-used': { steps: [addTest(25, 96), ...addDays([3], -2), ...addDays([2, 1])] },
  'week-ended': { steps: [addTest(25, 240), ...addDays([8, 6, 3], 4)], product: 'yearly' },
  'week-3': {
    steps: [
      addTest(25, 410),
      ...addDays([17, 15, 13], 4),
      addTest(33, 270, 'weekEndTest'),
      ...addDays([10, 8, 6], 14),
      ...addDays([3], 25),
    ],
    product: 'yearly',
  },
  'week-4': { steps: [addTest(25, 580), ...addDays([24, 22, 20, 17, 15, 13, 10, 8, 6, 3], 9)], product: 'yearly' },
  'beginner-week-12': { steps: [addBeginnerHistory], product: 'monthly', isSubscriptionExpired: true },
  'beginner-with-pro': { steps: [addBeginnerHistory], product: 'yearly' },
  'flat-results': {
    steps: [addTest(25, 850), ...[24, 25, 23, 25, 24].map((reps, index) => addTest(reps, 700 - index * 168, 'retest'))],
  },
  'total-1950': {
    steps: [
      addTest(25, 900),
      ...Array.from({ length: 11 }, (_, index) => addTest(175, 800 - index * 70, 'retest')),
      moveTo(2, 1, 1),
    ],
  },
  'test-0': { steps: [addTest(0, 1)] },
  'test-4': { steps: [addTest(4, 1)] },
  'test-120': { steps: [addTest(120, 1)] },
  'last-day': { steps: [addTest(15, 240), moveTo(1, 8, 2), ...addDays([2], 14)] },
  'long-absence': { steps: [addTest(25, 720), moveTo(2, 4, 1), ...addDays([20])] },
  'plan-complete': { steps: [addTest(150, 96), moveTo(3, 8, 3), ...addDays([2])] },
  'camera-test': {
    steps: [
      builder => builder.updateSettings({ defaultCountMode: 'camera' }),
      addSession('initialTest', 0, { getSetReps: () => [0], isInProgress: true }),
    ],
    opensWorkout: true,
  },
  'one-week': createDailyScenario(SESSION_COUNTS.oneWeek),
  'ten-years': createDailyScenario(SESSION_COUNTS.tenYears),
  'hundred-years': createDailyScenario(SESSION_COUNTS.hundredYears),
}

/** The scenario `name`, with the backup that its steps build at `now`. */
export const buildScenario = (name: string, now: number, generateUuid: () => string): Scenario & { backup: Backup } => {
  const scenario = SCENARIOS[name]
  if (!scenario) throw new Error(`scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`)
  const builder = createHistoryBuilder(generateUuid)
  for (const runStep of scenario.steps) runStep(builder, now)
  return { ...scenario, backup: builder.createBackup(now) }
}
