import { expect, it } from 'vitest'

import { createCountCommand, createTestSession, finishSets, runCommands } from '@/test/support/session-builders'

import { getAutoFinishDelays } from './auto-finish'

const TRACKING = { isTracking: true, isProvisional: false }

const createSessionAt = (setIndex: number, reps: number) =>
  runCommands(finishSets(Array(setIndex).fill(20)), [setIndex * 60, createCountCommand(setIndex, reps)])

it('ends sets 1 to 4 at the target, and waits longer on a partial result', () => {
  expect(getAutoFinishDelays(createSessionAt(0, 11), TRACKING)).toBeNull()
  expect(getAutoFinishDelays(createSessionAt(0, 12), TRACKING)?.finishDelayMs).toBeLessThan(1000)
  const delays = getAutoFinishDelays(createSessionAt(0, 12), { ...TRACKING, isProvisional: true })
  expect(delays?.finishDelayMs).toBeGreaterThan(1000)
})

it('ends the max set 10 s after the last rep once its minimum is met, with a warning first', () => {
  const delays = getAutoFinishDelays(createSessionAt(4, 14), TRACKING)
  expect(delays?.finishDelayMs).toBe(10_000)
  expect(delays?.warningDelayMs).toBeLessThan(10_000)
})

it('never ends a max set below its minimum or without tracking, a test, or a rest', () => {
  expect(getAutoFinishDelays(createSessionAt(4, 13), TRACKING)).toBeNull()
  expect(getAutoFinishDelays(createSessionAt(4, 14), { ...TRACKING, isTracking: false })).toBeNull()
  const test = runCommands(createTestSession('retest'), [0, createCountCommand(0, 50)])
  expect(getAutoFinishDelays(test, TRACKING)).toBeNull()
  expect(getAutoFinishDelays(finishSets([12]), TRACKING)).toBeNull()
})
