import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { suspendNextCall } from '@/test/support/suspend-call'
import { openPlacedApp, passDays, type TestApp } from '@/test/support/test-app'
import { START_TIME } from '@/test/support/test-clock'

let app: TestApp

const enableSync = (sessionId?: string) => app.client.health.enableSync.mutate({ sessionId })

const retryWrite = (sessionId: string) => app.client.health.retryWrite.mutate({ sessionId })

const listSamples = async () => {
  await vi.advanceTimersByTimeAsync(0)
  return app.healthStore.getSamples()
}

const getSyncState = async (sessionId: string) => {
  await vi.advanceTimersByTimeAsync(0)
  return (await app.getSession(sessionId)).health.state
}

beforeEach(async () => {
  vi.useFakeTimers()
  app = await openPlacedApp()
})
afterEach(() => void vi.useRealTimers())

it('writes only between opting in and opting out', async () => {
  const [sessionId] = await passDays(app, 1)
  expect(await listSamples()).toEqual([])
  await enableSync(sessionId)
  expect(await listSamples()).toMatchObject([
    { sessionId, startedAt: START_TIME, endedAt: START_TIME + 240_000, totalReps: 60 },
  ])
  await app.client.health.disableSync.mutate()
  expect(await getSyncState(await app.performWorkout())).toBe('off')
})

it.each([
  ['denied', 'healthDenied'],
  ['failing', 'healthUnavailable'],
] as const)('stays off when access is %s', async (mode, expectedCode) => {
  app.healthStore.setFaultMode(mode)
  await expectRejectionWithoutWrites(app, expectedCode, enableSync)
})

describe('with sync on', () => {
  beforeEach(() => enableSync())

  it('retries one corrected session after opting out, and stays off', async () => {
    const [sessionId] = await passDays(app, 1)
    await app.waitForEffects()
    await app.client.health.disableSync.mutate()
    await app.correctSet(sessionId, 0, 22)
    expect(await listSamples()).toMatchObject([{ totalReps: 60 }])
    await retryWrite(sessionId)
    await app.performWorkout()
    expect(await listSamples()).toMatchObject([{ totalReps: 70 }])
    await app.correctSet(sessionId, 0, 23)
    expect(await listSamples()).toMatchObject([{ totalReps: 70 }])
    expect((await app.client.settings.getSettings.query()).healthSyncEnabled).toBe(false)
  })

  it('writes 4 minutes for 4 minutes of work and 90 away', async () => {
    const sessionId = await app.performWorkout([12, 14, 10, 10])
    app.clock.advanceTime({ minutes: 91 })
    await app.recordCount(sessionId, 4, 14)
    await app.finishSet(sessionId, 4)
    const endedAt = START_TIME + 94 * 60_000
    expect(await listSamples()).toMatchObject([{ startedAt: endedAt - 240_000, endedAt }])
  })

  it('writes no sample for a typed result', async () => {
    const sessionId = await app.enterTest(30)
    await enableSync(sessionId)
    expect(await listSamples()).toEqual([])
    expect(await getSyncState(sessionId)).toBe('off')
  })

  it('skips an abandoned session', async () => {
    const sessionId = await app.performWorkout([12])
    await app.sendCommand(sessionId, { type: 'quit' })
    await enableSync(sessionId)
    expect(await listSamples()).toEqual([])
  })

  it.each(['denied', 'failing', 'hanging'] as const)('marks a %s write as failed until Retry', async mode => {
    app.healthStore.setFaultMode(mode)
    const sessionId = await app.performWorkout()
    await vi.advanceTimersByTimeAsync(60_000)
    expect(await getSyncState(sessionId)).toBe('failed')
    expect(app.crashReporter.getReports()).toMatchObject([{ operation: 'health.writeWorkout' }])
    app.healthStore.setFaultMode('none')
    await retryWrite(sessionId)
    expect(await getSyncState(sessionId)).toBe('synced')
  })

  it('leaves one sample when killed after the write and retried twice', async () => {
    const { suspended } = suspendNextCall(app.healthStore, 'writeWorkout', 'afterEffect')
    const sessionId = await app.performWorkout()
    await suspended
    await app.reopenApi()
    await Promise.all([retryWrite(sessionId), retryWrite(sessionId)])
    expect(await listSamples()).toHaveLength(1)
    expect(await getSyncState(sessionId)).toBe('synced')
  })

  describe.each([1000, 60_000])('during a write that takes %i ms', delayMs => {
    const runDuringWrite = async (action: (sessionId: string) => Promise<unknown>) => {
      const { suspended, resumeCall } = suspendNextCall(app.healthStore, 'writeWorkout')
      const sessionId = await app.performWorkout()
      await suspended
      await action(sessionId)
      await vi.advanceTimersByTimeAsync(delayMs)
      resumeCall()
      return listSamples()
    }

    it('a deletion leaves no sample', async () => {
      expect(await runDuringWrite(app.deleteSession)).toEqual([])
      expect((await app.dumpTables()).health_removals).toEqual([])
    })

    it('Delete all data leaves the sample and no row', async () => {
      expect(await runDuringWrite(() => app.client.lifecycle.deleteAllData.mutate())).toHaveLength(1)
      expect(Object.values(await app.dumpTables()).flat()).toEqual([])
    })

    it('a correction reaches the sample', async () => {
      expect(await runDuringWrite(sessionId => app.correctSet(sessionId, 0, 22))).toMatchObject([{ totalReps: 70 }])
    })
  })

  it('repeats a failed removal after a relaunch', async () => {
    const sessionId = await app.performWorkout()
    await app.waitForEffects()
    app.healthStore.setFaultMode('denied')
    await app.deleteSession(sessionId)
    await app.enterForeground()
    expect(await listSamples()).toHaveLength(1)
    expect(app.crashReporter.getReports()).toMatchObject([{ operation: 'health.removeWorkout' }])
    app.healthStore.setFaultMode('none')
    await app.relaunchApp()
    expect(await listSamples()).toEqual([])
  })

  it.each(['none', 'failing'] as const)('follows a session that a restore makes unfinished, in mode %s', async mode => {
    await app.startSession()
    const text = await app.exportBackup()
    await app.performWorkout()
    await app.waitForEffects()
    app.healthStore.setFaultMode(mode)
    await app.restoreBackup(text)
    await app.restoreBackup(await app.exportBackup())
    expect(await listSamples()).toHaveLength(mode === 'none' ? 0 : 1)
    await app.performWorkout([20, 20, 20, 20, 20])
    await app.waitForEffects()
    app.healthStore.setFaultMode('none')
    await enableSync((await app.listHistory())[0]?.id)
    expect(await listSamples()).toMatchObject([{ totalReps: 100 }])
  })

  it.each(['nothing', 'the session', 'all data'])('matches a backup restored after deleting %s', async deleted => {
    const sessionId = await app.performWorkout()
    await app.waitForEffects()
    const text = await app.exportBackup()
    await app.correctSet(sessionId, 0, 14)
    await app.correctSet(sessionId, 1, 12)
    await app.waitForEffects()
    app.clock.advanceTime({ hours: 1 })
    if (deleted === 'the session') await app.deleteSession(sessionId)
    if (deleted === 'all data') await app.client.lifecycle.deleteAllData.mutate()
    await enableSync()
    await app.restoreBackup(text)
    await app.restoreBackup(text)
    expect(await listSamples()).toMatchObject([{ sessionId, setReps: [12, 14, 10, 10, 14] }])
  })
})
