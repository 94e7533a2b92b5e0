import { expect, it } from 'vitest'

import { getAutoFinishDelays } from '@/mobile/domain/session/auto-finish'
import { createCountCommand, createTestSession, finishSets, runCommands } from '@/test/support/session-builders'

const TRACKING = { isTracking: true, isProvisional: false, isMissingReps: false, hasCountedRep: true }

const createSessionAt = (setIndex: number, reps: number) =>
  runCommands(finishSets(Array(setIndex).fill(20)), [setIndex * 60, createCountCommand(setIndex, reps)])

it('ends sets 1 to 4 at the target, and waits longer on a partial result', () => {
  expect(getAutoFinishDelays(createSessionAt(0, 12), TRACKING)?.finishDelayMs).toBeLessThan(1000)
  const delays = getAutoFinishDelays(createSessionAt(0, 12), { ...TRACKING, isProvisional: true })
  expect(delays?.finishDelayMs).toBeGreaterThan(1000)
})

it('ends the max set 10 s after the last rep once its minimum is met, with a warning first', () => {
  const delays = getAutoFinishDelays(createSessionAt(4, 14), TRACKING)
  expect(delays?.finishDelayMs).toBe(10_000)
  expect(delays?.warningDelayMs).toBeLessThan(10_000)
})

it('warns at 15 s and ends at 30 s below the target, in a test, and in a reopened set', () => {
  const expectedDelays = { warningDelayMs: 15_000, finishDelayMs: 30_000 }
  const test = runCommands(createTestSession('retest'), [0, createCountCommand(0, 50)])
  for (const session of [createSessionAt(0, 11), createSessionAt(4, 13), test]) {
    expect(getAutoFinishDelays(session, TRACKING)).toEqual(expectedDelays)
  }
  expect(getAutoFinishDelays(createSessionAt(0, 12), { ...TRACKING, hasCountedRep: false })).toEqual(expectedDelays)
})

it('never ends a set at 0 reps or without tracking, or a rest', () => {
  expect(getAutoFinishDelays(createSessionAt(0, 0), TRACKING)).toBeNull()
  expect(getAutoFinishDelays(createSessionAt(0, 12), { ...TRACKING, isTracking: false })).toBeNull()
  expect(getAutoFinishDelays(finishSets([12]), TRACKING)).toBeNull()
})

it('ends only a set that has met a fixed target while reps may be missed', () => {
  const missingReps = { ...TRACKING, isMissingReps: true }
  expect(getAutoFinishDelays(createSessionAt(0, 11), missingReps)).toBeNull()
  expect(getAutoFinishDelays(createSessionAt(4, 14), missingReps)).toBeNull()
  expect(getAutoFinishDelays(createSessionAt(0, 12), missingReps)).not.toBeNull()
})
