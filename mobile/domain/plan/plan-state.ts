import { differenceInDays } from 'date-fns/differenceInDays'

import type { SessionKind } from '../session/session-kinds'
import { createFit, getFittedSets, type Fit } from './fitted-sets'
import { DAY_COUNT, getDayFormat, getDayIndex, getTableSets, type Position } from './plan'

export const PLAN_PHASES = ['training', 'complete', 'maintenance'] as const

export type TestResult = { id: string; sequence: number; kind: SessionKind; reps: number }

type Activity = { sessionId: string; endedAt: number }

/** The result of `derivePlan`. It is never stored. */
export type PlanState = Position & {
  /** Rises when a fitted Week 8 Day 3 ends short of the goal. */
  round: number
  phase: (typeof PLAN_PHASES)[number]
  /** Null until the first test is finished. */
  initialTestReps: number | null
  isFitted: boolean
  /** Follows the results also while `isFitted` is false, so that an offer can show its sets. */
  fit: Fit
  cooldownEndsAt: number | null
  /** The `sequence` of the newest pass or choice that changed the position or the sets. */
  anchorSequence: number
  /** Failed sessions since `anchorSequence`. */
  failureCount: number
  /** The newest test, unless a plan session was completed after it. */
  latestTest: TestResult | null
  /** Set while the newest plan session is the pass that ended a plan week. */
  endedWeek: { sessionId: string; week: number; column: number } | null
  /** Since the newest pass. */
  answeredOfferKeys: string[]
  /** When the newest choice since the newest pass was made. */
  lastChoiceAt: number | null
  /** The newest completed sessions that the app counted, oldest first. */
  recentActivity: Activity[]
}

export const INITIAL_PLAN: PlanState = {
  column: 1,
  week: 1,
  day: 1,
  round: 1,
  phase: 'training',
  initialTestReps: null,
  isFitted: false,
  fit: createFit(0),
  cooldownEndsAt: null,
  anchorSequence: 0,
  failureCount: 0,
  latestTest: null,
  endedWeek: null,
  answeredOfferKeys: [],
  lastChoiceAt: null,
  recentActivity: [],
}

/** The targets of the next plan session. The last entry is a minimum. */
export const getAssignedSets = (plan: PlanState): number[] => {
  const isMaintenance = plan.phase !== 'training'
  return plan.isFitted
    ? getFittedSets(plan.fit, getDayFormat(plan, isMaintenance))
    : [...getTableSets(plan, isMaintenance)]
}

/** The days of the round that lie behind the trainee. */
export const countFinishedDays = (plan: PlanState): number =>
  plan.phase === 'training' ? getDayIndex(plan) : DAY_COUNT

/**
 * The recent session that ended last before `time`, and the whole days since. Comparing several sessions makes the
 * result independent of one that a wrong clock dated far ahead or behind.
 */
export const findAbsence = (plan: PlanState, time: number): (Activity & { dayCount: number }) | null => {
  const [activity] = plan.recentActivity
    .filter(({ endedAt }) => endedAt <= time)
    .sort((first, second) => second.endedAt - first.endedAt)
  return activity ? { ...activity, dayCount: differenceInDays(time, activity.endedAt) } : null
}
