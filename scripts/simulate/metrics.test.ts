import { describe, expect, it } from 'vitest'

import { computeMetrics, listMissedTargets } from './metrics'

/** In `pattern`, `p` is a pass, `f` a failure and `i` an infeasible session. */
const createOutcome = (pattern: string, weeksToGoal: number | null = null) => ({
  attempts: [...pattern].map(code => ({ isFailed: code !== 'p', isInfeasible: code === 'i', peakExertion: 1 })),
  offerCount: 0,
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
  const declined = { failedSessionRate: 0.6, p95FailureRunLength: 20, blockedTraineeCount: 9 }
  const accepted = { failedSessionRate: 0.3, p95FailureRunLength: 3, blockedTraineeCount: 0 }

  it('accepts values at their limits', () => {
    expect(listMissedTargets({ declined, accepted })).toEqual([])
  })

  it.each([
    ['failedSessionRate', 0.31],
    ['p95FailureRunLength', 4],
    ['blockedTraineeCount', 1],
  ])('reports %s at %d', (name, value) => {
    expect(listMissedTargets({ declined, accepted: { ...accepted, [name]: value } })).toEqual([
      expect.stringContaining(name),
    ])
  })
})
