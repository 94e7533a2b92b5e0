import { expect, it } from 'vitest'

import { findDueQuestion } from '@/mobile/domain/session/summary-question'
import { createTestSession, finishSets, PLACED_PLAN } from '@/test/support/session-builders'

const WORKOUT = finishSets([12, 14, 10, 10, 14])
const FITTED_WORKOUT = { ...WORKOUT, sizing: 'fitted' as const }
const STATE = {
  plan: { ...PLACED_PLAN, isFitted: true },
  isFirstWorkout: true,
  isScheduleAnswered: false,
  isHealthAnswered: false,
}

it('asks for the schedule, the effort and health in turn', () => {
  const scheduledState = { ...STATE, isScheduleAnswered: true }
  const ratedWorkout = { ...FITTED_WORKOUT, effort: 'right' as const }
  expect(findDueQuestion(FITTED_WORKOUT, STATE)).toBe('schedule')
  expect(findDueQuestion(FITTED_WORKOUT, scheduledState)).toBe('effort')
  expect(findDueQuestion(ratedWorkout, scheduledState)).toBe('health')
  expect(findDueQuestion(ratedWorkout, { ...scheduledState, isHealthAnswered: true })).toBeNull()
})

it('does not repeat an ignored schedule question after a later workout', () => {
  expect(findDueQuestion(WORKOUT, { ...STATE, isFirstWorkout: false })).toBe('health')
})

it('skips the effort when the last set shows it', () => {
  const workout = { ...finishSets([12, 14, 10, 10, 16]), sizing: 'fitted' as const }
  expect(findDueQuestion(workout, { ...STATE, isFirstWorkout: false })).toBe('health')
})

it('asks nothing after a test, an extra set, an abandoned workout or the goal', () => {
  expect(findDueQuestion(finishSets([25], createTestSession('initialTest')), STATE)).toBeNull()
  expect(findDueQuestion(finishSets([25], createTestSession('extraSet')), STATE)).toBeNull()
  expect(findDueQuestion({ ...WORKOUT, status: 'abandoned' }, STATE)).toBeNull()
  expect(findDueQuestion(WORKOUT, { ...STATE, plan: { ...PLACED_PLAN, phase: 'complete' } })).toBeNull()
})
