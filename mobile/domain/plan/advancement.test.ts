import { expect, it } from 'vitest'

import {
  createCountCommand,
  createTestSession,
  finishSets,
  PLACED_PLAN,
  runCommands,
} from '@/test/support/session-builders'

import { getEndTime, type Session } from '../session/session'
import { decideCorrectionEvents, decideDeletionEvents, decideResultEvents } from './advancement'
import { createPlanState, type PlanState } from './plan-state'
import { applyPlanEvents } from './plan.events'

const NEW_PLAN = createPlanState('new')

const applyResult = (session: Session, plan = PLACED_PLAN) => applyPlanEvents(plan, decideResultEvents(plan, session))
const resetPlan = (plan: PlanState) => applyPlanEvents(plan, [{ type: 'PlanReset', payload: { positionId: 'reset' } }])

const correctFirstSet = (plan: PlanState, session: Session, reps: number) => {
  const corrected = runCommands(session, [600, { type: 'correctSet', setIndex: 0, reps }])
  return applyPlanEvents(plan, decideCorrectionEvents(plan, session, corrected))
}

it('advances on a pass, and locks for 24 h from its end', () => {
  const session = finishSets([12, 14, 10, 10, 14])
  expect(applyResult(session)).toMatchObject({ week: 1, day: 2, lockEndsAt: getEndTime(session) + 86_400_000 })
})

it('changes nothing on a failure or a retest', () => {
  expect(applyResult(finishSets([12, 12, 10, 10, 14]))).toEqual(PLACED_PLAN)
  expect(applyResult(finishSets([199], createTestSession('retest')))).toEqual(PLACED_PLAN)
})

it('completes the plan on one set of 200 in any session, but not on a total of 200', () => {
  const abandonedSession = runCommands(finishSets([200]), [1, { type: 'quit' }])
  for (const session of [
    finishSets([200], createTestSession('retest')),
    finishSets([1, 200, 1, 1, 1]),
    abandonedSession,
  ]) {
    expect(applyResult(session).phase).toBe('complete')
  }
  expect(applyResult(finishSets([40, 40, 40, 40, 40])).phase).toBe('training')
})

it('advances from a scaled day only once it is passed in full', () => {
  const plan = { ...PLACED_PLAN, scalePercent: 50 }
  const scaledResult = applyResult(finishSets([6, 7, 5, 5, 7], createTestSession('day', plan)), plan)
  expect(scaledResult.day).toBe(1)
  expect(scaledResult.scalePercent).toBeGreaterThan(50)
  const fullResult = applyResult(finishSets([12, 14, 10, 10, 14], createTestSession('day', plan)), plan)
  expect(fullResult).toMatchObject({ day: 2, scalePercent: 100 })
})

it('reverts a deleted pass only while the position is unchanged', () => {
  const session = finishSets([12, 14, 10, 10, 14])
  const plan = applyResult(session)
  expect(applyPlanEvents(plan, decideDeletionEvents(plan, session))).toEqual(PLACED_PLAN)
  expect(decideDeletionEvents(resetPlan(plan), session)).toEqual([])
})

it('keeps a reset plan open when an earlier set of 200 is corrected', () => {
  const session = finishSets([205], createTestSession('retest'))
  expect(correctFirstSet(resetPlan(applyResult(session)), session, 204).phase).toBe('training')
})

it('places by the corrected count of a first test that was quit at 200', () => {
  const session = runCommands(
    createTestSession('initialTest', NEW_PLAN),
    [1, createCountCommand(0, 200)],
    [2, { type: 'quit' }]
  )
  const plan = correctFirstSet(applyResult(session, NEW_PLAN), session, 30)
  expect(plan).toMatchObject({ phase: 'training', column: 2, initialTestReps: 30 })
})
