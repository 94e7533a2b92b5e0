import { randomUUID } from 'node:crypto'

type Sample = { uuid: string; syncId?: string; version: number; totalReps: number; metadata: Record<string, unknown> }

const createState = () => ({
  isAvailable: true,
  isAllowed: true,
  isClientInitialized: false,
  isPromptOpen: false,
  promptCount: 0,
  samples: [] as Sample[],
})

export const healthDatabase = createState()

export const resetHealthDatabase = () => void Object.assign(healthDatabase, createState())

export const getHealthReps = () => healthDatabase.samples.map(({ totalReps }) => totalReps)

const assertAllowed = () => {
  if (!healthDatabase.isAllowed) throw new Error('Not authorized')
}

/** Both stores replace a sample that has the same sync id and a lower version. Without a sync id they always add. */
const saveSample = (fields: Omit<Sample, 'uuid'>) => {
  assertAllowed()
  const sample = { ...fields, uuid: randomUUID() }
  const previous = healthDatabase.samples.find(({ syncId }) => syncId !== undefined && syncId === sample.syncId)
  if (!previous || previous.version < sample.version) {
    healthDatabase.samples = [...healthDatabase.samples.filter(stored => stored !== previous), sample]
  }
  return sample
}

const deleteSamples = (isMatch: (sample: Sample) => boolean) => {
  assertAllowed()
  const deletedCount = healthDatabase.samples.filter(isMatch).length
  healthDatabase.samples = healthDatabase.samples.filter(sample => !isMatch(sample))
  return deletedCount
}

/** The methods of the library's Nitro objects. `Helpers.swift` passes metadata keys to HealthKit unchanged. */
export const healthKitMethods = {
  isHealthDataAvailable: () => healthDatabase.isAvailable,
  // True means that the prompt has finished, whatever the answer.
  requestAuthorization: async () => ++healthDatabase.promptCount > 0,
  authorizationStatusFor: () => (healthDatabase.isAllowed ? 2 : 1),
  saveWorkoutSample: async (_activityType, _quantities, _startDate, _endDate, _totals, metadata) =>
    saveSample({
      syncId: metadata.HKMetadataKeySyncIdentifier,
      version: metadata.HKMetadataKeySyncVersion,
      totalReps: metadata.TotalReps,
      metadata,
    }),
  deleteObjects: async (_type, { metadata: { withMetadataKey: key, value } }) => {
    const deletedCount = deleteSamples(
      ({ metadata }) => key in metadata && (value === undefined || metadata[key] === value)
    )
    if (deletedCount === 0) throw new Error('Error Domain=com.apple.healthkit Code=11 "No data available"')
    return deletedCount
  },
}

const assertInitialized = () => {
  if (!healthDatabase.isClientInitialized) throw new Error('CLIENT_NOT_INITIALIZED')
}

/** `HealthConnectManager.kt`. */
export const healthConnectModule = {
  getSdkStatus: async () => (healthDatabase.isAvailable ? 3 : 1),
  initialize: async () => {
    if (!healthDatabase.isAvailable) throw new Error('SERVICE_UNAVAILABLE')
    return (healthDatabase.isClientInitialized = true)
  },
  openHealthConnectSettings: () => {
    if (!healthDatabase.isAvailable) throw new Error('ActivityNotFoundException, which ends the process')
  },
  requestPermission: async permissions => {
    assertInitialized()
    if (healthDatabase.isPromptOpen) throw new Error('Two permission requests share one result channel')
    healthDatabase.promptCount++
    healthDatabase.isPromptOpen = true
    await new Promise(process.nextTick)
    healthDatabase.isPromptOpen = false
    return healthDatabase.isAllowed ? permissions : []
  },
  insertRecords: async ([{ startTime, endTime, title, metadata }]) => {
    assertInitialized()
    if (startTime >= endTime) throw new Error('ARGUMENT_VALIDATION_ERROR')
    const { clientRecordId: syncId, clientRecordVersion: version } = metadata
    return [saveSample({ syncId, version, totalReps: parseInt(title), metadata }).uuid]
  },
  deleteRecordsByUuids: async (_recordType, _recordIds, clientRecordIds) => {
    assertInitialized()
    deleteSamples(({ syncId }) => clientRecordIds.includes(syncId))
  },
}
