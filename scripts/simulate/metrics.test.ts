import { describe, expect, it } from 'vitest'

import { computeMetrics, listMissedTargets } from './metrics'

/** In `pattern`, `p` is a pass, `f` a failure and `i` an infeasible session. */
const createOutcome = (pattern: string, weeksToGoal: number | null = null) => ({
  attempts: [...pattern].map(code => ({ isFailed: code !== 'p', isInfeasible: code === 'i', peakExertion: 1 })),
  testCount: 0,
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
  }

  it('accepts values at their limits', () => {
    expect(listMissedTargets(accepted)).toEqual([])
  })

  it.each([
    ['failedSessionRate', 0.061],
    ['p95FailureRunLength', 4],
    ['blockedTraineeCount', 1],
    ['medianWeeksToGoal', Infinity],
    ['testsPerSession', 0.36],
    ['meanPeakExertion', 0.86],
    ['planOffersPerSession', NaN],
  ])('reports %s at %d', (name, value) => {
    expect(listMissedTargets({ ...accepted, [name]: value })).toEqual([expect.stringContaining(name)])
  })
})
