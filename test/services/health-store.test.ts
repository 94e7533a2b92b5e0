import * as healthKit from '@kingstinct/react-native-healthkit'
import * as healthConnect from 'react-native-health-connect'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeHealthStore } from '@/dev/fakeHealthStore'
import type { HealthStore, HealthWorkout } from '@/mobile/services/health-store/health-store'
import { healthConnectStore } from '@/mobile/services/health-store/native/health-connect-store'
import { healthKitStore } from '@/mobile/services/health-store/native/health-kit-store'

import { reactNativeMock } from './mocks/react-native'

const store = vi.hoisted(() => {
  const state = {
    isAllowed: true,
    isInitialized: false,
    samples: new Map<string, { version: number; totalReps: number }>(),
    assertAllowed: () => {
      if (!state.isAllowed) throw new Error('Not authorized')
    },
    upsertSample: (id: string, version: number, totalReps: number) => {
      state.assertAllowed()
      if (version > (state.samples.get(id)?.version ?? 0)) state.samples.set(id, { version, totalReps })
      return `record-${id}`
    },
  }
  return state
})

vi.mock('react-native', async () => (await import('./mocks/react-native')).reactNativeMock)

vi.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  WorkoutActivityType: { coreTraining: 59 },
  isHealthDataAvailable: vi.fn(() => true),
  requestAuthorization: vi.fn(async () => true),
  authorizationStatusFor: () => (store.isAllowed ? 2 : 1),
  saveWorkoutSample: vi.fn(async (...args) => {
    const { HKSyncIdentifier, HKSyncVersion, TotalReps } = args[5]
    return { uuid: store.upsertSample(HKSyncIdentifier, HKSyncVersion, TotalReps) }
  }),
  deleteObjects: vi.fn(async (_type, { metadata }) => {
    store.assertAllowed()
    if (!store.samples.delete(metadata.value)) throw new Error('Error Domain=com.apple.healthkit Code=11 "No data"')
    return 1
  }),
}))

vi.mock('react-native-health-connect', async () => {
  const assertInitialized = () => {
    if (!store.isInitialized) throw new Error('CLIENT_NOT_INITIALIZED')
  }
  return {
    ...(await import('react-native-health-connect/src/constants.ts')),
    ...(await import('react-native-health-connect/src/types/metadata.types.ts')),
    getSdkStatus: vi.fn(async () => 3),
    initialize: vi.fn(async () => (store.isInitialized = true)),
    openHealthConnectSettings: vi.fn(),
    requestPermission: vi.fn(async permissions => {
      assertInitialized()
      return store.isAllowed ? permissions : []
    }),
    insertRecords: vi.fn(async ([{ startTime, endTime, title, metadata }]) => {
      assertInitialized()
      if (startTime >= endTime) throw new Error('ARGUMENT_VALIDATION_ERROR')
      return [store.upsertSample(metadata.clientRecordId, metadata.clientRecordVersion, parseInt(title))]
    }),
    deleteRecordsByUuids: vi.fn(async (_type, _recordIds, [clientRecordId]) => {
      assertInitialized()
      store.assertAllowed()
      store.samples.delete(clientRecordId)
    }),
  }
})

const WORKOUT: HealthWorkout = {
  sessionId: 'session-1',
  version: 1,
  startedAt: Date.UTC(2027, 0, 7, 12),
  endedAt: Date.UTC(2027, 0, 7, 12, 8),
  totalReps: 60,
  setReps: [12, 14, 10, 10, 14],
}

const createAdapterHarness = (healthStore: HealthStore) => ({
  healthStore,
  denyAccess: () => void (store.isAllowed = false),
  getStoredReps: () => [...store.samples.values()].map(sample => sample.totalReps),
})

const createFakeHarness = () => {
  const healthStore = createFakeHealthStore()
  return {
    healthStore,
    denyAccess: () => healthStore.setFaultMode('denied'),
    getStoredReps: () => healthStore.getSamples().map(sample => sample.totalReps),
  }
}

beforeEach(() => {
  vi.resetAllMocks()
  Object.assign(store, { isAllowed: true, isInitialized: false, samples: new Map() })
})

describe.each([
  ['Apple Health', () => createAdapterHarness(healthKitStore)],
  ['Health Connect', () => createAdapterHarness(healthConnectStore)],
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
    for (let attempt = 0; attempt < 3; attempt += 1)
      expect(await healthStore.writeWorkout(WORKOUT)).toContain('session-1')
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
    expect(healthKit.requestAuthorization).not.toHaveBeenCalled()
    expect(healthConnect.requestPermission).not.toHaveBeenCalled()
  })
})

describe('healthKitStore', () => {
  it('requests write access to workouts only', async () => {
    await healthKitStore.requestAccess()
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toShare: ['HKWorkoutTypeIdentifier'] })
  })

  it('is unavailable on a device without Health', async () => {
    vi.mocked(healthKit.isHealthDataAvailable).mockReturnValue(false)
    expect(await healthKitStore.requestAccess()).toBe('unavailable')
  })

  it('writes core training with the times, the reps and both sync keys', async () => {
    await healthKitStore.writeWorkout(WORKOUT)
    const metadata = { HKSyncIdentifier: 'session-1', HKSyncVersion: 1, TotalReps: 60, SetReps: '12-14-10-10-14' }
    const dates = [new Date(WORKOUT.startedAt), new Date(WORKOUT.endedAt)]
    expect(healthKit.saveWorkoutSample).toHaveBeenCalledWith(59, [], ...dates, undefined, metadata)
  })

  it('rejects when the library resolves without a sample', async () => {
    vi.mocked(healthKit.saveWorkoutSample).mockResolvedValue(undefined as never)
    await expect(healthKitStore.writeWorkout(WORKOUT)).rejects.toThrow()
  })

  it.each(['', undefined])('never deletes with the sessionId %j', async sessionId => {
    await expect(healthKitStore.removeWorkout(sessionId as string)).rejects.toThrow('sessionId')
    expect(healthKit.deleteObjects).not.toHaveBeenCalled()
  })

  it('opens the Health app', async () => {
    await healthKitStore.openSettings()
    expect(reactNativeMock.Linking.openURL).toHaveBeenCalledWith('x-apple-health://')
  })
})

describe('healthConnectStore', () => {
  it.each([1, 2])('is unavailable for SDK status %i', async status => {
    vi.mocked(healthConnect.getSdkStatus).mockResolvedValue(status)
    expect(await healthConnectStore.requestAccess()).toBe('unavailable')
  })

  it('runs one permission request at a time', async () => {
    let resolvePrompt = () => {}
    vi.mocked(healthConnect.requestPermission).mockReturnValueOnce(
      new Promise(resolve => (resolvePrompt = () => resolve([])))
    )
    const results = Promise.all([healthConnectStore.requestAccess(), healthConnectStore.requestAccess()])
    await new Promise(resolve => setTimeout(resolve))
    expect(healthConnect.requestPermission).toHaveBeenCalledTimes(1)
    resolvePrompt()
    expect(await results).toEqual(['denied', 'granted'])
  })

  it('writes the reps as text, with no segments', async () => {
    await healthConnectStore.writeWorkout(WORKOUT)
    expect(healthConnect.insertRecords).toHaveBeenCalledWith([
      {
        recordType: 'ExerciseSession',
        exerciseType: 13,
        startTime: '2027-01-07T12:00:00.000Z',
        endTime: '2027-01-07T12:08:00.000Z',
        title: '60 sit-ups',
        notes: 'Sets: 12-14-10-10-14',
        metadata: { clientRecordId: 'session-1', clientRecordVersion: 1, recordingMethod: 1 },
      },
    ])
  })

  it.each([
    'PERMISSION_ERROR',
    'SERVICE_UNAVAILABLE',
    'CLIENT_NOT_INITIALIZED',
    'SDK_VERSION_ERROR',
    'ARGUMENT_VALIDATION_ERROR',
    'IO_EXCEPTION',
    'UNDERLYING_ERROR',
  ])('rejects with %s and succeeds on retry', async code => {
    const error = Object.assign(new Error(code), { code })
    vi.mocked(healthConnect.insertRecords).mockRejectedValueOnce(error)
    vi.mocked(healthConnect.deleteRecordsByUuids).mockRejectedValueOnce(error)
    await expect(healthConnectStore.writeWorkout(WORKOUT)).rejects.toBe(error)
    await healthConnectStore.writeWorkout(WORKOUT)
    await expect(healthConnectStore.removeWorkout('session-1')).rejects.toBe(error)
    expect(store.samples.size).toBe(1)
    await healthConnectStore.removeWorkout('session-1')
    expect(store.samples.size).toBe(0)
  })

  it('opens the settings only when Health Connect is installed', async () => {
    vi.mocked(healthConnect.initialize).mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'))
    await expect(healthConnectStore.openSettings()).rejects.toThrow('SERVICE_UNAVAILABLE')
    await healthConnectStore.openSettings()
    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1)
  })
})
