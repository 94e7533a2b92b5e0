import { beforeEach, describe, expect, it } from '@jest/globals'
import { Platform } from 'react-native'

import { createFakeHealthStore } from '@/dev/fake-health-store'
import type { HealthWorkout } from '@/mobile/services/health-store/health-store'
import { currentPlatform } from '@/mobile/services/platform/native/current-platform'

import { getHealthReps, healthDatabase, resetHealthDatabase } from './modules/health'

const adapter = currentPlatform.createServices().healthStore

const WORKOUT: HealthWorkout = {
  sessionId: 'session-1',
  version: 1,
  startedAt: Date.UTC(2027, 0, 7, 12),
  endedAt: Date.UTC(2027, 0, 7, 12, 8),
  totalReps: 60,
  setReps: [12, 14, 10, 10, 14],
}

const createAdapterHarness = () => ({
  healthStore: adapter,
  denyAccess: () => void (healthDatabase.isAllowed = false),
  getStoredReps: getHealthReps,
})

const createFakeHarness = () => {
  const healthStore = createFakeHealthStore()
  return {
    healthStore,
    denyAccess: () => healthStore.setFaultMode('denied'),
    getStoredReps: () => healthStore.getSamples().map(sample => sample.totalReps),
  }
}

beforeEach(resetHealthDatabase)

describe.each([
  [adapter.displayName, createAdapterHarness],
  ['stand-in', createFakeHarness],
])('HealthStore contract: %s', (_name, createHarness) => {
  it('reports granted and denied access', async () => {
    const { healthStore, denyAccess } = createHarness()
    expect(await healthStore.requestAccess()).toBe('granted')
    denyAccess()
    expect(await healthStore.requestAccess()).toBe('denied')
  })

  it('stores one sample for a write that is retried twice', async () => {
    const { healthStore, getStoredReps } = createHarness()
    for (let attempt = 0; attempt < 3; attempt += 1) expect(await healthStore.writeWorkout(WORKOUT)).toMatch(/.+/)
    expect(getStoredReps()).toEqual([60])
  })

  it('replaces a sample with a higher version only', async () => {
    const { healthStore, getStoredReps } = createHarness()
    await healthStore.writeWorkout(WORKOUT)
    await healthStore.writeWorkout({ ...WORKOUT, version: 2, totalReps: 58 })
    await healthStore.writeWorkout(WORKOUT)
    expect(getStoredReps()).toEqual([58])
  })

  it('accepts a workout of zero duration', async () => {
    const { healthStore, getStoredReps } = createHarness()
    await healthStore.writeWorkout({ ...WORKOUT, endedAt: WORKOUT.startedAt })
    expect(getStoredReps()).toEqual([60])
  })

  it('removes only the given session, idempotently', async () => {
    const { healthStore, getStoredReps } = createHarness()
    await healthStore.removeWorkout('session-1')
    await healthStore.writeWorkout(WORKOUT)
    await healthStore.writeWorkout({ ...WORKOUT, sessionId: 'session-2', totalReps: 66 })
    await healthStore.removeWorkout('session-1')
    expect(getStoredReps()).toEqual([66])
  })

  it('rejects writes and removals without prompting once access is revoked', async () => {
    const { healthStore, denyAccess, getStoredReps } = createHarness()
    await healthStore.writeWorkout(WORKOUT)
    denyAccess()
    await expect(healthStore.writeWorkout({ ...WORKOUT, sessionId: 'session-2' })).rejects.toThrow()
    await expect(healthStore.removeWorkout('session-1')).rejects.toThrow()
    expect(getStoredReps()).toEqual([60])
    expect(healthDatabase.promptCount).toBe(0)
  })
})

describe(adapter.displayName, () => {
  it('is unavailable on a device without a health store', async () => {
    healthDatabase.isAvailable = false
    expect(await adapter.requestAccess()).toBe('unavailable')
  })

  it('answers two concurrent requests for access', async () => {
    expect(await Promise.all([adapter.requestAccess(), adapter.requestAccess()])).toEqual(['granted', 'granted'])
  })

  it('deletes nothing for a missing sessionId', async () => {
    await adapter.writeWorkout(WORKOUT)
    await Promise.allSettled([adapter.removeWorkout(undefined as never)])
    expect(getHealthReps()).toEqual([60])
  })

  if (Platform.OS === 'ios') {
    it.each([
      ['replaces', () => adapter.writeWorkout(WORKOUT), [60]],
      ['removes', () => adapter.removeWorkout(WORKOUT.sessionId), []],
    ])('%s a sample with the metadata keys of version 1.0', async (_name, sendRequest, expectedReps) => {
      const metadata = { HKSyncIdentifier: WORKOUT.sessionId, HKSyncVersion: 1 }
      healthDatabase.samples.push({ uuid: 'sample-1', version: 1, totalReps: 55, metadata })
      await sendRequest()
      expect(getHealthReps()).toEqual(expectedReps)
    })
  }

  if (Platform.OS === 'android') {
    it('does not start the settings activity when Health Connect is not installed', async () => {
      healthDatabase.isAvailable = false
      await expect(adapter.openSettings()).rejects.toThrow('SERVICE_UNAVAILABLE')
    })
  }
})
