import { expect, it, vi } from 'vitest'

import { getBadgeNames } from '@/mobile/text/badge-names'
import { loadBriefing } from '@/mobile/workout/load-briefing'
import { openPlacedApp, passDays } from '@/test/support/test-app'

import { startWorkout, TARGET_REPS } from './workout-harness'

it('does not report a session that no longer exists as saved', async () => {
  const workout = await startWorkout({ setReps: TARGET_REPS })
  await workout.app.deleteSession(workout.getSession().id)
  workout.pressFinish()
  await workout.waitMs(15_000)
  expect(workout.getState()).toMatchObject({ exitReason: null, saveFailure: { isRetrying: false } })
  expect([workout.sounds, vi.getTimerCount()]).toEqual([['warning'], 0])
  workout.sendEvent({ type: 'DiscardConfirmed' })
  expect(workout.getExitReason()).toBe('discarded')
})

it('reports a rejected write until a later one has brought the database up to date', async () => {
  const workout = await startWorkout()
  // The API rejects a time that is not an integer.
  vi.spyOn(workout.services.clock, 'getTime').mockReturnValueOnce(Date.now() + 0.5)
  workout.touchCounter()
  await workout.waitMs(100)
  workout.setForeground(false)
  workout.setForeground(true)
  await workout.waitMs(100)
  expect(workout.getState().saveFailure).toMatchObject({ isRetrying: false })
  await workout.performReps(1)
  await workout.waitMs(100)
  expect(workout.getState().saveFailure).toBeNull()
  expect(await workout.getStoredReps()).toEqual([2, 0, 0, 0, 0])
})

it('resumes with a rep that the closed screen had not yet saved', async () => {
  const workout = await startWorkout({ setReps: [7] })
  workout.app.sqlDriver.setStatementHook(() => {
    throw new Error('database disk image is malformed')
  })
  await workout.performReps(1)
  workout.closeScreen()
  await workout.waitMs(100)
  workout.app.sqlDriver.setStatementHook(null)
  expect(await workout.getStoredReps()).toEqual([7, 0, 0, 0, 0])
  const { session } = await loadBriefing(workout.app.client, workout.getSession().id)
  expect(session.sets[0]?.actualReps).toBe(8)
})

it('announces the streak badge that the database then awards', async () => {
  const app = await openPlacedApp(10)
  await app.buyPro()
  for (const dayCount of [3, 3, 3, 2]) {
    await app.client.billing.refreshEntitlement.mutate()
    await passDays(app, dayCount)
    if (dayCount === 3) app.clock.advanceTime({ days: 4 })
  }
  const workout = await startWorkout({ app, setReps: [1, 1, 1, 1, 1] })
  workout.pressFinish()
  await workout.waitMs(100)
  expect((await app.getReport(workout.getSession().id)).badgeCodes).toEqual(['streak4'])
  expect(workout.speech.at(-1)).toContain(getBadgeNames().streak4)
})
