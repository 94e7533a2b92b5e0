import { differenceInDays } from 'date-fns/differenceInDays'

import { isGoalDay } from '../plan/plan'
import { findAbsence, type PlanState } from '../plan/plan-state'
import { createFitChoice, KEEP_CHOICE, type OfferChoice, type OfferRule } from './offer'
import { offerAfterTest } from './test-offers'

export const LONG_ABSENCE_DAYS = 14
const RETEST_FAILURE_COUNT = 2
const FITTING_FAILURE_COUNT = 3
/** From this recent best set on, an attempt at the goal has a chance. */
const GOAL_RANGE_REPS = 170

const RETEST_CHOICE: OfferChoice = { type: 'test', kind: 'retest' }

/** Changes at every `FITTING_FAILURE_COUNT` failures, so a declined offer returns only after that many more. */
const getFailureCycleId = ({ anchorSequence, failureCount }: PlanState): string =>
  `${anchorSequence}:${Math.floor(failureCount / FITTING_FAILURE_COUNT)}`

const offerAfterAbsence: OfferRule = (plan, now) => {
  const absence = findAbsence(plan, now)
  if (!absence || absence.dayCount < LONG_ABSENCE_DAYS) return null
  return {
    key: `longAbsence:${absence.sessionId}:${plan.lastChoiceAt}`,
    reason: { type: 'longAbsence', dayCount: absence.dayCount },
    choices: [RETEST_CHOICE, createFitChoice(plan), KEEP_CHOICE],
  }
}

/** Any choice made during a long absence answers it for another `LONG_ABSENCE_DAYS`. */
const isAbsenceAnswered = (plan: PlanState, now: number): boolean => {
  const absence = findAbsence(plan, now)
  const { lastChoiceAt } = plan
  if (!absence || lastChoiceAt === null) return false
  const wasAbsent = differenceInDays(lastChoiceAt, absence.endedAt) >= LONG_ABSENCE_DAYS
  return wasAbsent && Math.abs(differenceInDays(now, lastChoiceAt)) < LONG_ABSENCE_DAYS
}

const offerRetest: OfferRule = ({ failureCount, latestTest, anchorSequence }) =>
  failureCount === RETEST_FAILURE_COUNT && !latestTest
    ? {
        key: `secondFailure:${anchorSequence}`,
        reason: { type: 'secondFailure' },
        choices: [RETEST_CHOICE, KEEP_CHOICE],
      }
    : null

const offerBeforeGoalDay: OfferRule = plan => {
  const { recentBestReps } = plan.fit
  if (plan.phase !== 'training' || !isGoalDay(plan) || recentBestReps >= GOAL_RANGE_REPS) return null
  return {
    key: `goalOutOfRange:${plan.latestTest?.id ?? getFailureCycleId(plan)}`,
    reason: { type: 'goalOutOfRange', recentBestReps },
    choices: [createFitChoice(plan), KEEP_CHOICE],
  }
}

const offerAfterFailures: OfferRule = plan =>
  plan.failureCount >= FITTING_FAILURE_COUNT
    ? {
        key: `repeatedFailure:${getFailureCycleId(plan)}`,
        reason: { type: 'repeatedFailure' },
        choices: [createFitChoice(plan), KEEP_CHOICE],
      }
    : null

const offerWeekEndTest: OfferRule = ({ endedWeek, latestTest }) =>
  endedWeek && !latestTest
    ? {
        key: `weekEnded:${endedWeek.sessionId}`,
        reason: { type: 'weekEnded', week: endedWeek.week },
        choices: [{ type: 'test', kind: 'weekEndTest' }, KEEP_CHOICE],
      }
    : null

// In order of priority. Fitted sets adapt by themselves, which leaves only the two tests to offer.
const TABLE_RULES = [
  offerAfterAbsence,
  offerRetest,
  offerAfterTest,
  offerBeforeGoalDay,
  offerAfterFailures,
  offerWeekEndTest,
]
const FITTED_RULES = [offerRetest, offerWeekEndTest]

/**
 * The one offer to show now: that of the first rule that applies. Once it is declined the result is null, not the offer
 * of the next rule. It never changes the plan.
 */
export const recommendOffer: OfferRule = (plan, now) => {
  if (plan.initialTestReps === null) return null
  if (plan.phase === 'complete') {
    return {
      key: `goalReached:${plan.anchorSequence}`,
      reason: { type: 'goalReached' },
      choices: [{ type: 'maintain' }],
    }
  }
  if (isAbsenceAnswered(plan, now)) return null
  for (const rule of plan.isFitted ? FITTED_RULES : TABLE_RULES) {
    const offer = rule(plan, now)
    if (offer) return plan.answeredOfferKeys.includes(offer.key) ? null : offer
  }
  return null
}
