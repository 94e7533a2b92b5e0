import { differenceInDays } from 'date-fns/differenceInDays'

import { sumValues } from '../arrays'
import { hasEndedPlanWeek } from '../plan/advancement'
import { COLUMN_COUNT, GOAL_REPS, isGoalDay } from '../plan/plan'
import { getAssignedSets } from '../plan/plan-state'
import { estimateTestReps, FULL_SCALE, getComfortableReps } from '../plan/scaling'
import { getBestSetReps, getEndTime, getSetReps } from '../session/session'
import { createDayMove, createScaledMove, findLatestFittingDay } from './fitting-moves'
import { KEEP_CHOICE, type Offer, type OfferChoice, type RecommendationContext } from './offer'
import { listTestOffers } from './test-offers'

const LONG_ABSENCE_DAYS = 14
const RETEST_FAILURE_COUNT = 2
const SCALING_FAILURE_COUNT = 3

const RETEST_CHOICE: OfferChoice = { type: 'test', kind: 'retest' }

type OfferRule = (context: RecommendationContext) => Offer | null

/** The earlier week is one plan week back for every `LONG_ABSENCE_DAYS` away. */
const offerAfterAbsence: OfferRule = ({ plan, recentSessions: [lastSession], now }) => {
  if (!lastSession) return null
  const dayCount = differenceInDays(now, getEndTime(lastSession))
  if (dayCount < LONG_ABSENCE_DAYS) return null
  const week = Math.max(1, plan.week - Math.floor(dayCount / LONG_ABSENCE_DAYS))
  const moves = plan.phase === 'training' && week < plan.week ? [createDayMove(plan, { ...plan, week, day: 1 })] : []
  return {
    key: `longAbsence:${lastSession.id}`,
    reason: { type: 'longAbsence', dayCount },
    choices: [RETEST_CHOICE, ...moves, KEEP_CHOICE],
  }
}

/** The last column has no successor, so it offers one of its own earlier days. */
const offerBeforeGoalDay: OfferRule = ({ plan, recentSessions, failureCount }) => {
  if (plan.phase !== 'training' || !isGoalDay(plan) || plan.scalePercent !== FULL_SCALE) return null
  const recentBestReps = Math.max(0, ...recentSessions.map(getBestSetReps))
  if (recentBestReps >= getComfortableReps(GOAL_REPS)) return null
  const fittingDay =
    findLatestFittingDay(Math.min(COLUMN_COUNT, plan.column + 1), recentBestReps) ??
    findLatestFittingDay(1, recentBestReps)
  if (!fittingDay) return null
  return {
    key: `goalOutOfRange:${plan.positionId}:${failureCount}`,
    reason: { type: 'goalOutOfRange', recentBestReps },
    choices: [createDayMove(plan, fittingDay), KEEP_CHOICE],
  }
}

const offerScaledDay: OfferRule = ({ plan, lastPlanSession, failureCount }) => {
  if (failureCount < SCALING_FAILURE_COUNT || !lastPlanSession) return null
  const assignedSets = getAssignedSets(plan)
  // A strong max set after a missed earlier set must not produce a harder day.
  const testReps = Math.min(estimateTestReps(getSetReps(lastPlanSession)), estimateTestReps(assignedSets))
  const move = createScaledMove(plan, testReps)
  if (sumValues(move.sets) >= sumValues(assignedSets)) return null
  return {
    key: `repeatedFailure:${plan.positionId}:${failureCount}`,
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

/** The one offer to show now: the most urgent that the trainee has not answered. It never changes the plan. */
export const recommendOffer: OfferRule = context => {
  const { plan } = context
  if (plan.initialTestReps === null) return null
  if (plan.phase === 'complete') {
    return { key: `goalReached:${plan.positionId}`, reason: { type: 'goalReached' }, choices: [{ type: 'maintain' }] }
  }
  const testOffers = listTestOffers(context)
  const offersByUrgency = [
    offerAfterAbsence(context),
    testOffers.position,
    offerBeforeGoalDay(context),
    testOffers.level,
    offerScaledDay(context),
    offerRetest(context),
    offerWeekEndTest(context),
  ]
  return offersByUrgency.find(offer => offer && !plan.answeredOfferKeys.includes(offer.key)) ?? null
}
