import { describe, expect, it } from 'vitest'

import { ACCEPTED_TARGETS, computeMetrics, listMissedTargets } from '@/scripts/simulate/metrics'

/** In `pattern`, `p` is a pass, `f` a failure and `i` an infeasible session. */
const createOutcome = (pattern: string, weeksToGoal: number | null = null) => ({
  attempts: [...pattern].map(code => ({ isFailed: code !== 'p', isInfeasible: code === 'i', peakExertion: 1 })),
  testCount: 0,
  forecast: null,
  planOfferCount: 0,
  weeksToGoal,
})

describe('computeMetrics', () => {
  it('counts an unfinished failure run and does not join the runs of two trainees', () => {
    expect(computeMetrics([createOutcome('pfpfff'), createOutcome('ffpp')])).toMatchObject({
      failedSessionRate: 0.6,
      p95FailureRunLength: 3,
    })
  })

  it('counts a trainee as blocked after 12 consecutive infeasible sessions, even after a later pass', () => {
    const outcomes = [`${'i'.repeat(12)}p`, `${'i'.repeat(11)}fi`].map(pattern => createOutcome(pattern))
    expect(computeMetrics(outcomes)).toMatchObject({ blockedTraineeCount: 1, maxInfeasibleRunLength: 12 })
  })

  it('counts a trainee who never reaches 200 as outside a closed forecast range', () => {
    const forecast = { status: 'projected', week: 4, goal: { minWeeks: 8, expectedWeeks: 12, maxWeeks: 20 } }
    const outcomes = [14, 24, 28, null].map(weeksToGoal => ({ ...createOutcome('p', weeksToGoal), forecast }))
    outcomes.push({ ...createOutcome('p'), forecast: { status: 'flat' } }, createOutcome('p', 2))
    expect(computeMetrics(outcomes)).toMatchObject({
      forecastRate: 0.8,
      forecastMedianError: 0.4,
      forecastCoverage: 0.5,
    })
  })

  it('includes trainees who did not reach 200 in the median', () => {
    const outcomes = [9, 10, 30, null, null].map(weeksToGoal => createOutcome('p', weeksToGoal))
    expect(computeMetrics(outcomes)).toMatchObject({ goalRate: 0.6, medianWeeksToGoal: 30 })
  })
})

describe('listMissedTargets', () => {
  const accepted = {
    ...computeMetrics([createOutcome('p', 26)]),
    failedSessionRate: 0.06,
    p95FailureRunLength: 3,
    testsPerSession: 0.35,
    meanPeakExertion: 0.87,
    planOffersPerSession: 0.05,
    forecastRate: 0.9,
    forecastMedianError: 0.25,
    forecastCoverage: 0.9,
  }

  it('accepts values at their limits', () => {
    expect(listMissedTargets(accepted, ACCEPTED_TARGETS)).toEqual([])
  })

  it.each([
    ['failedSessionRate', 0.061],
    ['p95FailureRunLength', 4],
    ['blockedTraineeCount', 1],
    ['medianWeeksToGoal', Infinity],
    ['testsPerSession', 0.36],
    ['meanPeakExertion', 0.86],
    ['planOffersPerSession', NaN],
    ['forecastCoverage', 0.91],
  ])('reports %s at %d', (name, value) => {
    expect(listMissedTargets({ ...accepted, [name]: value }, ACCEPTED_TARGETS)).toEqual([expect.stringContaining(name)])
  })
})
