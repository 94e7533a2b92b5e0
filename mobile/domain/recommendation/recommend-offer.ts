import { differenceInDays } from 'date-fns/differenceInDays'

import { sumValues } from '../arrays'
import { hasEndedPlanWeek } from '../plan/advancement'
import { getColumnForTest, GOAL_REPS, isGoalDay } from '../plan/plan'
import { getAssignedSets } from '../plan/plan-state'
import { estimateTestReps, FULL_SCALE, getComfortableReps } from '../plan/scaling'
import { getBestSetReps, getEndTime, getSetReps, type Session } from '../session/session'
import { createFittingMove, createScaledMove } from './fitting-moves'
import {
  createMoveChoice,
  isOfferAnswered,
  KEEP_CHOICE,
  type OfferChoice,
  type OfferRule,
  type RecommendationContext,
} from './offer'
import { findCurrentTest, offerColumnChange, offerMoveWithinColumn } from './test-offers'

const LONG_ABSENCE_DAYS = 14
const RETEST_FAILURE_COUNT = 2
const SCALING_FAILURE_COUNT = 3

const RETEST_CHOICE: OfferChoice = { type: 'test', kind: 'retest' }

/** Changes at every `SCALING_FAILURE_COUNT` failures, so a declined offer returns only after that many more. */
const getFailureCycleId = ({ plan, failureCount }: RecommendationContext): string =>
  `${plan.positionId}:${Math.floor(failureCount / SCALING_FAILURE_COUNT)}`

/** A test supersedes the sessions before it. */
const getRecentBestReps = (recentSessions: readonly Session[]): number => {
  const testIndex = recentSessions.findIndex(({ type }) => type === 'test')
  const sessions = testIndex === -1 ? recentSessions : recentSessions.slice(0, testIndex + 1)
  return Math.max(...sessions.map(getBestSetReps))
}

/** The earlier week is one plan week back for every `LONG_ABSENCE_DAYS` away, at the current scale. */
const offerAfterAbsence: OfferRule = ({ plan, recentSessions: [lastSession], now }) => {
  if (!lastSession) return null
  const dayCount = differenceInDays(now, getEndTime(lastSession))
  if (dayCount < LONG_ABSENCE_DAYS) return null
  const week = Math.max(1, plan.week - Math.floor(dayCount / LONG_ABSENCE_DAYS))
  const moves = plan.phase === 'training' && week < plan.week ? [createMoveChoice(plan, { week, day: 1 })] : []
  return {
    key: `longAbsence:${lastSession.id}`,
    reason: { type: 'longAbsence', dayCount },
    choices: [RETEST_CHOICE, ...moves, KEEP_CHOICE],
  }
}

/** Offers the next column, or the column of `recentBestReps` when that is lower or there is no next one. */
const offerBeforeGoalDay: OfferRule = context => {
  const { plan, recentSessions } = context
  if (plan.phase !== 'training' || !isGoalDay(plan) || plan.scalePercent !== FULL_SCALE) return null
  if (recentSessions.length === 0) return null
  const recentBestReps = getRecentBestReps(recentSessions)
  if (recentBestReps >= getComfortableReps(GOAL_REPS)) return null
  return {
    key: `goalOutOfRange:${findCurrentTest(context)?.id ?? getFailureCycleId(context)}`,
    reason: { type: 'goalOutOfRange', recentBestReps },
    choices: [
      createFittingMove(plan, Math.min(plan.column + 1, getColumnForTest(recentBestReps)), recentBestReps),
      KEEP_CHOICE,
    ],
  }
}

const offerScaledDay: OfferRule = context => {
  const { plan, lastPlanSession, failureCount } = context
  if (failureCount < SCALING_FAILURE_COUNT || !lastPlanSession) return null
  const assignedSets = getAssignedSets(plan)
  // A strong max set after a missed earlier set must not produce a harder day.
  const testReps = Math.min(estimateTestReps(getSetReps(lastPlanSession)), estimateTestReps(assignedSets))
  const move = createScaledMove(plan, testReps)
  if (sumValues(move.sets) >= sumValues(assignedSets)) return null
  return {
    key: `repeatedFailure:${getFailureCycleId(context)}`,
    reason: { type: 'repeatedFailure', failureCount },
    choices: [move, KEEP_CHOICE],
  }
}

const offerRetest: OfferRule = ({ plan, recentSessions: [lastSession], failureCount }) =>
  failureCount === RETEST_FAILURE_COUNT && lastSession?.type === 'plan'
    ? {
        key: `secondFailure:${plan.positionId}`,
        reason: { type: 'secondFailure' },
        choices: [RETEST_CHOICE, KEEP_CHOICE],
      }
    : null

const offerWeekEndTest: OfferRule = ({ plan, recentSessions: [lastSession] }) =>
  lastSession?.id === plan.positionId && hasEndedPlanWeek(lastSession)
    ? {
        key: `weekEnded:${lastSession.id}`,
        reason: { type: 'weekEnded', week: lastSession.week },
        choices: [{ type: 'test', kind: 'weekEndTest' }, KEEP_CHOICE],
      }
    : null

const RULES_BY_PRIORITY = [
  offerAfterAbsence,
  offerRetest,
  offerColumnChange,
  offerBeforeGoalDay,
  offerMoveWithinColumn,
  offerScaledDay,
  offerWeekEndTest,
]

/**
 * The one offer to show now: that of the first rule that applies. Once it is declined the result is null, not the offer
 * of the next rule. It never changes the plan.
 */
export const recommendOffer: OfferRule = context => {
  const { plan } = context
  if (plan.initialTestReps === null) return null
  if (plan.phase === 'complete') {
    return { key: `goalReached:${plan.positionId}`, reason: { type: 'goalReached' }, choices: [{ type: 'maintain' }] }
  }
  for (const rule of RULES_BY_PRIORITY) {
    const offer = rule(context)
    if (offer) return isOfferAnswered(plan, offer) ? null : offer
  }
  return null
}
