import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit'
import { t } from '@lingui/core/macro'
import { Linking } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { HealthStore } from '../health-store'

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier'
const HEALTH_APP_URL = 'x-apple-health://'
/** The values of HealthKit's two constants. The library's generated types drop `MetadataKey` from them, wrongly. */
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier'
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion'
/** Version 1.0 stored the session id under this key, by which HealthKit does not replace a sample. */
const VERSION_1_IDENTIFIER_KEY = 'HKSyncIdentifier'
/** `HKError.errorNoData`. The library passes an `NSError` on as its description only. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/

const deleteSamples = async (metadataKey: string, sessionId: string): Promise<void> => {
  // Without a value, the filter matches every workout that has the key.
  if (!sessionId) throw new Error('sessionId must be a non-empty string')
  try {
    await deleteObjects(WORKOUT_TYPE, { metadata: { withMetadataKey: metadataKey, value: sessionId } })
  } catch (error) {
    if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error
  }
}

export const healthKitStore: HealthStore = {
  get displayName() {
    return t({ message: 'Apple Health', comment: 'The name that phones in this language give to the app.' })
  },
  requestAccess: async () => {
    if (!isHealthDataAvailable()) return 'unavailable'
    // The result says that the request finished, not that it was granted.
    await requestAuthorization({ toShare: [WORKOUT_TYPE] })
    return authorizationStatusFor(WORKOUT_TYPE) === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied'
  },
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
  writeWorkout: async ({ sessionId, version, startedAt, endedAt, totalReps, setReps }) => {
    const sample = await saveWorkoutSample(
      WorkoutActivityType.coreTraining,
      [],
      new Date(startedAt),
      new Date(endedAt),
      undefined,
      // HealthKit has no repetition type, so reps are custom metadata.
      {
        [SYNC_IDENTIFIER_KEY]: sessionId,
        [SYNC_VERSION_KEY]: version,
        TotalReps: totalReps,
        SetReps: setReps.join('-'),
      }
    )
    // Its failure must not mark a saved sample as failed.
    runBestEffort(() => deleteSamples(VERSION_1_IDENTIFIER_KEY, sessionId))
    return sample.uuid
  },
  removeWorkout: async sessionId => {
    await deleteSamples(SYNC_IDENTIFIER_KEY, sessionId)
    await deleteSamples(VERSION_1_IDENTIFIER_KEY, sessionId)
  },
}
