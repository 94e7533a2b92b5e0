import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants'

import { getElementAt } from '@/mobile/domain/arrays'
import { MAX_REPS_PER_SET } from '@/mobile/domain/counting/rep-counter'
import type { SessionRequest } from '@/mobile/domain/plan/eligibility'
import { getAssignedSets } from '@/mobile/domain/plan/plan-state'
import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import type { Session } from '@/mobile/domain/session/session'

import type { ForecastRecord } from './forecast-metrics'
import { createPlanDriver } from './plan-driver'
import type { DailyVariation, Trainee } from './population'
import { getDetrainedCapacity, getTrainedCapacity, performSets } from './trainee-model'

export type Policy = 'declined' | 'accepted'

type Attempt = {
  /** True also for a session with no reps, which the domain stores as abandoned. */
  isFailed: boolean
  /** True when the trainee would fail the session even at `maxDailyFactor`. */
  isInfeasible: boolean
  peakExertion: number
}

export type Outcome = {
  trainee: Trainee
  /** The plan sessions, in order. */
  attempts: Attempt[]
  /** Includes the first test. */
  testCount: number
  /** The offers whose recommended choice is not a test. */
  planOfferCount: number
  /** Null when the trainee did not reach 200. */
  weeksToGoal: number | null
  /** Null when the trainee reached 200 within `FORECAST_WORKOUT_COUNT` workouts. */
  forecast: ForecastRecord | null
}

const START_TIME = Date.UTC(2027, 0, 4, 8)
const SESSION_INTERVAL_MS = 2 * millisecondsInDay
const FORECAST_WORKOUT_COUNT = 12
const MAX_OFFERS_PER_DAY = 5

/** Runs `trainee` until one set of 200 or the end of `trainee.weeks`. */
export const simulateTrainee = (trainee: Trainee, policy: Policy): Outcome => {
  const driver = createPlanDriver()
  const attempts: Attempt[] = []
  const counts = { testCount: 0, planOfferCount: 0 }
  let now = START_TIME
  let forecast: ForecastRecord | null = null
  // The midpoint of the capacities that round down to `initialTestReps`.
  let capacity = trainee.initialTestReps + 0.5

  const hasReachedGoal = (): boolean => driver.getPlan(now).phase === 'complete'

  const runSession = (request: SessionRequest, setReps: number[]): Session => {
    const countedReps = setReps.map(reps => Math.min(MAX_REPS_PER_SET, Math.floor(reps)))
    const session = driver.runSession(request, countedReps, now)
    if (request !== 'plan') counts.testCount += 1
    now += millisecondsInHour
    return session
  }

  const answerOffers = ({ testFactor }: DailyVariation): void => {
    for (let index = 0; index <= MAX_OFFERS_PER_DAY; index += 1) {
      const offer = driver.getOffer(now)
      if (!offer || hasReachedGoal()) return
      const recommendedChoice = getElementAt(offer.choices, 0)
      if (recommendedChoice.type !== 'test') counts.planOfferCount += 1
      const choice = policy === 'accepted' ? recommendedChoice : KEEP_CHOICE
      if (choice.type === 'test') runSession(choice.kind, [capacity * testFactor])
      else driver.answerOffer(offer, choice, now)
    }
    throw new Error(`recommendOffer returned more than ${MAX_OFFERS_PER_DAY} offers between two plan sessions`)
  }

  const attemptAssignedSets = ({ sessionFactor }: DailyVariation): void => {
    const targets = getAssignedSets(driver.getPlan(now))
    const { setReps, peakExertion } = performSets(trainee, capacity * sessionFactor, targets)
    const bestCase = performSets(trainee, capacity * trainee.maxDailyFactor, targets)
    const isInfeasible = bestCase.setReps.some((reps, index) => reps < getElementAt(targets, index))
    attempts.push({ isFailed: !runSession('plan', setReps).passed, isInfeasible, peakExertion })
    const fullGain = getTrainedCapacity(trainee, capacity, peakExertion) - capacity
    capacity += fullGain * (1 - capacity / trainee.maxCapacity)
  }

  runSession('initialTest', [capacity])
  for (const [weekIndex, days] of trainee.weeks.entries()) {
    if (days.length === 0) capacity = getDetrainedCapacity(trainee, capacity)
    for (const [dayIndex, variation] of days.entries()) {
      now = Math.max(now, START_TIME + weekIndex * millisecondsInWeek + dayIndex * SESSION_INTERVAL_MS)
      answerOffers(variation)
      if (!hasReachedGoal()) attemptAssignedSets(variation)
      if (hasReachedGoal()) return { trainee, attempts, ...counts, forecast, weeksToGoal: weekIndex + 1 }
      if (attempts.length === FORECAST_WORKOUT_COUNT) forecast = { ...driver.getForecast(), week: weekIndex + 1 }
    }
  }
  return { trainee, attempts, ...counts, forecast, weeksToGoal: null }
}
