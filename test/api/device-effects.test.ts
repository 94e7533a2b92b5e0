import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { suspendNextCall } from '@/test/support/suspend-call'
import { FAILING_REPS, openPlacedApp, passDays, type TestApp } from '@/test/support/test-app'
import { START_TIME } from '@/test/support/test-clock'

let app: TestApp

const listAlertTimes = async (channel: 'rest' | 'reminder') => {
  await vi.advanceTimersByTimeAsync(0)
  return app.notifier.getPending().flatMap(alert => (alert.channel === channel ? alert.at : []))
}

const getActivity = async () => {
  await vi.advanceTimersByTimeAsync(0)
  return app.liveActivity.getActivity()
}

beforeEach(async () => {
  vi.useFakeTimers()
  app = await openPlacedApp()
})
afterEach(() => void vi.useRealTimers())

describe('rest alert', () => {
  it('is one alert, which +15 s moves to 75 s and Skip cancels', async () => {
    const sessionId = await app.performWorkout([12])
    expect(await listAlertTimes('rest')).toEqual([START_TIME + 60_000])
    await app.sendCommand(sessionId, { type: 'extendRest', setIndex: 1, restSeconds: 75 })
    await app.relaunchApp()
    expect(await listAlertTimes('rest')).toEqual([START_TIME + 75_000])
    await app.sendCommand(sessionId, { type: 'skipRest', setIndex: 1 })
    expect(await listAlertTimes('rest')).toEqual([])
  })

  it('is not scheduled again by a mutation after the rest has ended', async () => {
    await app.performWorkout([12])
    app.clock.advanceTime({ seconds: 90 })
    await app.client.billing.refreshEntitlement.mutate()
    expect(await listAlertTimes('rest')).toEqual([])
  })
})

describe('live activity', () => {
  it('shows the set, the reps and the rest, also after a kill', async () => {
    await app.performWorkout([12])
    await app.relaunchApp()
    expect(await getActivity()).toMatchObject({
      setNumber: 2,
      setCount: 5,
      totalReps: 12,
      rest: { endsAt: START_TIME + 60_000 },
    })
  })

  it('coalesces a burst of reps into one update', async () => {
    const sessionId = await app.startSession()
    await app.waitForEffects()
    for (let reps = 1; reps <= 20; reps += 1) await app.recordCount(sessionId, 0, reps)
    await vi.advanceTimersByTimeAsync(5000)
    expect(app.liveActivity.getUpdateCount()).toBe(2)
    expect(await getActivity()).toMatchObject({ totalReps: 20 })
  })
})

it.each<[string, (sessionId: string) => Promise<unknown>]>([
  ['finishing', sessionId => app.performSets(sessionId, FAILING_REPS)],
  ['Quit', sessionId => app.sendCommand(sessionId, { type: 'quit' })],
  ['deletion', sessionId => app.deleteSession(sessionId)],
  ['Reset plan', () => app.client.plan.resetPlan.mutate()],
  ['Delete all data', () => app.client.lifecycle.deleteAllData.mutate()],
  [
    'expiry',
    () => {
      app.clock.advanceTime({ minutes: 121 })
      return app.client.lifecycle.applyDeadlines.mutate()
    },
  ],
])(
  'leaves no activity or alert after %s, even when earlier calls settle after their timeout',
  async (_, endSession) => {
    const calls = [suspendNextCall(app.liveActivity, 'showActivity'), suspendNextCall(app.notifier, 'schedule')]
    const sessionId = await app.performWorkout([12])
    await Promise.all(calls.map(({ suspended }) => suspended))
    await endSession(sessionId)
    await vi.advanceTimersByTimeAsync(60_000)
    for (const { resumeCall } of calls) resumeCall()
    expect(await getActivity()).toBeNull()
    expect(await listAlertTimes('rest')).toEqual([])
  }
)

it("schedules reminders only while enabled, and none during the cooldown or after that day's session", async () => {
  const getNextReminder = async () => new Date(Math.min(...(await listAlertTimes('reminder'))))
  expect(await listAlertTimes('reminder')).toEqual([])
  const { mutate: updateSettings } = app.client.settings.updateSettings
  await updateSettings({ remindersEnabled: true, reminderWeekdays: [1, 2, 3], reminderMinuteOfDay: 600 })
  expect(await getNextReminder()).toEqual(new Date('2027-01-04T10:00'))
  await app.performWorkout(FAILING_REPS)
  expect(await getNextReminder()).toEqual(new Date('2027-01-05T10:00'))
  app.clock.advanceTime({ hours: 3 })
  await app.performWorkout()
  expect(await getNextReminder()).toEqual(new Date('2027-01-05T12:08'))
  await updateSettings({ remindersEnabled: false })
  expect(await listAlertTimes('reminder')).toEqual([])
})

it('publishes a widget that is done on Sunday and rolls over with the app closed', async () => {
  await app.buyPro()
  await passDays(app, 2)
  app.clock.setTime('2027-01-10T09:00')
  await app.performWorkout()
  await app.waitForEffects()
  expect(app.widgetPublisher.getSnapshot()).toMatchObject({ todayDone: true, streakWeeks: 1, weekReps: 221 })
  const getEntry = (time: string) =>
    app.widgetPublisher.getEntries().findLast(({ startsAt }) => startsAt <= Date.parse(time))
  expect(getEntry('2027-01-11T12:00')).toMatchObject({ status: 'ready', weekReps: 0, streakWeeks: 1 })
  expect(getEntry('2027-01-18T00:00')).toMatchObject({ streakWeeks: 0 })
})

it.each(['failing', 'hanging'] as const)('saves a workout with every service %s, and catches up later', async mode => {
  await app.client.health.enableSync.mutate({})
  const faultyServices = [app.healthStore, app.liveActivity, app.notifier, app.widgetPublisher]
  for (const service of faultyServices) service.setFaultMode(mode)
  app.billing.setMode('unreachable')
  await app.client.settings.updateSettings.mutate({ remindersEnabled: true })
  const sessionId = await app.performWorkout()
  expect((await app.getReport(sessionId)).session).toMatchObject({ status: 'completed', passed: true })

  await vi.advanceTimersByTimeAsync(120_000)
  expect(vi.getTimerCount()).toBe(0)
  for (const service of faultyServices) service.setFaultMode('none')
  await app.enterForeground()
  expect(app.widgetPublisher.getSnapshot()?.todayDone).toBe(true)
  expect(await listAlertTimes('reminder')).not.toEqual([])
})
