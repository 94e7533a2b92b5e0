import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'

import { SESSIONS_PER_WEEK, type Physiology } from './trainee-model'

/** Multipliers of capacity. They are independent, so a test does not predict the session after it. */
export type DailyVariation = { testFactor: number; sessionFactor: number }

/** Every random value is drawn in advance, so both policies see the same trainee on the same calendar. */
export type Trainee = Physiology & {
  initialTestReps: number
  /** The gain falls linearly to 0 at this capacity. */
  maxCapacity: number
  /** The upper bound of the factors in `DailyVariation`. */
  maxDailyFactor: number
  /** The training days of each calendar week; a missed week has none. */
  weeks: DailyVariation[][]
}

export const SIMULATED_WEEK_COUNT = 104

/** Inclusive ranges of `initialTestReps`. Each gets `TRAINEES_PER_RANGE` trainees. */
export const TEST_RANGES = [
  [0, 5],
  [6, 20],
  [21, 40],
  [41, 100],
  [101, 200],
] as const

const TRAINEES_PER_RANGE = 100
const PLATEAU_PROBABILITY = 0.15
const MAX_BREAK_WEEKS = 4
const MAX_STANDARD_SCORE = 2.5
const UNIFORM_STEP_COUNT = 2 ** 30

const drawUniform = (random: RandomGenerator, min: number, max: number): number =>
  min + ((max - min) * unsafeUniformIntDistribution(1, UNIFORM_STEP_COUNT - 1, random)) / UNIFORM_STEP_COUNT

const clampValue = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))

/** Box–Muller transform, clamped to ±`MAX_STANDARD_SCORE`. */
const drawStandardScore = (random: RandomGenerator): number => {
  const score = Math.sqrt(-2 * Math.log(drawUniform(random, 0, 1))) * Math.cos(drawUniform(random, 0, 2 * Math.PI))
  return clampValue(score, -MAX_STANDARD_SCORE, MAX_STANDARD_SCORE)
}

const drawWeeks = (random: RandomGenerator, standardDeviation: number): DailyVariation[][] => {
  const breakProbability = drawUniform(random, 0, 0.12)
  const drawFactor = (): number => 1 + standardDeviation * drawStandardScore(random)
  const weeks: DailyVariation[][] = []
  while (weeks.length < SIMULATED_WEEK_COUNT) {
    weeks.push(
      Array.from({ length: SESSIONS_PER_WEEK }, () => ({ testFactor: drawFactor(), sessionFactor: drawFactor() }))
    )
    if (drawUniform(random, 0, 1) < breakProbability) {
      weeks.push(...Array.from({ length: unsafeUniformIntDistribution(1, MAX_BREAK_WEEKS, random) }, () => []))
    }
  }
  return weeks.slice(0, SIMULATED_WEEK_COUNT)
}

const drawTrainee = (random: RandomGenerator, initialTestReps: number): Trainee => {
  const standardDeviation = drawUniform(random, 0.03, 0.1)
  return {
    initialTestReps,
    maxCapacity: Infinity,
    weeklyGain: drawUniform(random, 0.05, 0.15),
    weeklyLoss: drawUniform(random, 0.02, 0.06),
    fatigueRetention: drawUniform(random, 0.2, 0.5),
    lastingFatigueShare: drawUniform(random, 0, 0.08),
    // The clamp makes one trainee in six stop at the minimum, and one in six continue to exhaustion.
    maxSetEffort: clampValue(drawUniform(random, -0.25, 1.25), 0, 1),
    maxDailyFactor: 1 + standardDeviation * MAX_STANDARD_SCORE,
    weeks: drawWeeks(random, standardDeviation),
  }
}

/** Contains every test result from 0 to 200. */
export const createPopulation = (seed: number): Trainee[] => {
  const random = xoroshiro128plus(seed)
  return TEST_RANGES.flatMap(([min, max]) =>
    Array.from({ length: TRAINEES_PER_RANGE }, (_, index) => drawTrainee(random, min + (index % (max - min + 1))))
  )
}

/** The same trainees, with gains that fall as capacity grows. Some plateau 20% to 90% of the way to 200. */
export const createSlowingPopulation = (seed: number): Trainee[] => {
  const random = xoroshiro128plus(~seed)
  return createPopulation(seed).map(trainee => {
    const { initialTestReps } = trainee
    const hasPlateau = drawUniform(random, 0, 1) < PLATEAU_PROBABILITY
    const maxCapacity = hasPlateau
      ? initialTestReps + 1 + (GOAL_REPS - initialTestReps) * drawUniform(random, 0.2, 0.9)
      : drawUniform(random, 1.1, 3) * GOAL_REPS
    return { ...trainee, maxCapacity }
  })
}
