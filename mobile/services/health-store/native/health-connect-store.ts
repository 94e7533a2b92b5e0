import { plural, t } from '@lingui/core/macro'
import pLimit from 'p-limit'
import {
  deleteRecordsByUuids,
  ExerciseType,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect'

import type { HealthAccess, HealthStore } from '../health-store'

const RECORD_TYPE = 'ExerciseSession'

/** The library has one result channel for all permission requests. */
const enqueueRequest = pLimit(1)

const requestAccess = async (): Promise<HealthAccess> => {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable'
  await initialize()
  const permissions = await requestPermission([{ accessType: 'write', recordType: RECORD_TYPE }])
  const isGranted = permissions.some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPE
  )
  return isGranted ? 'granted' : 'denied'
}

export const healthConnectStore: HealthStore = {
  get displayName() {
    return t({ message: 'Health Connect', comment: 'The name that phones in this language give to the app.' })
  },
  requestAccess: () => enqueueRequest(requestAccess),
  openSettings: async () => {
    // `initialize` rejects when Health Connect is absent, where starting its activity would crash the app.
    await initialize()
    openHealthConnectSettings()
  },
  writeWorkout: async ({ sessionId, version, startedAt, endedAt, totalReps, setReps }) => {
    await initialize()
    const [recordId] = await insertRecords([
      {
        recordType: RECORD_TYPE,
        exerciseType: ExerciseType.CALISTHENICS,
        startTime: new Date(startedAt).toISOString(),
        // Health Connect requires `startTime` to be strictly before `endTime`.
        endTime: new Date(Math.max(endedAt, startedAt + 1)).toISOString(),
        // The library drops `segments`, so reps are text.
        title: plural(totalReps, { one: '# sit-up', other: '# sit-ups' }),
        notes: t`Sets: ${{ sets: setReps.join('-') }}`,
        metadata: {
          clientRecordId: sessionId,
          clientRecordVersion: version,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
      },
    ])
    if (recordId === undefined) throw new Error('insertRecords resolved without a record id')
    return recordId
  },
  removeWorkout: async sessionId => {
    await initialize()
    await deleteRecordsByUuids(RECORD_TYPE, [], [sessionId])
  },
}
