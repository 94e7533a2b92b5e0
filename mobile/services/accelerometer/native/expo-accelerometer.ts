import { Accelerometer as AccelerometerSensor } from 'expo-sensors'

import type { CrashReporter } from '../../crash-reporter/crash-reporter'
import type { Accelerometer } from '../accelerometer'

// Android 12+ honors this interval only because the manifest declares HIGH_SAMPLING_RATE_SENSORS.
const UPDATE_INTERVAL_MS = 40
/** The library reports no error when the sensor fails to start, so the absence of samples is the only signal. */
const FIRST_SAMPLE_TIMEOUT_MS = 5000

export const createExpoAccelerometer = (crashReporter: CrashReporter): Accelerometer => ({
  startSampling: listener => {
    let isReleased = false
    let subscription: { remove: () => void } | null = null
    let hasReceivedSample = false

    const releaseSensor = (): void => {
      isReleased = true
      clearTimeout(firstSampleTimer)
      subscription?.remove()
      subscription = null
    }

    const reportFailure = (): void => {
      if (isReleased) return
      releaseSensor()
      listener.onFailure('sensorUnavailable')
    }

    const firstSampleTimer = setTimeout(() => {
      if (!hasReceivedSample) reportFailure()
    }, FIRST_SAMPLE_TIMEOUT_MS)

    const subscribeToSensor = async (): Promise<void> => {
      if (!(await AccelerometerSensor.isAvailableAsync())) return reportFailure()
      if (isReleased) return
      AccelerometerSensor.setUpdateInterval(UPDATE_INTERVAL_MS)
      // `timestamp` is the sensor's own, in seconds, so a busy JavaScript thread does not distort the intervals.
      subscription = AccelerometerSensor.addListener(({ timestamp, x, y, z }) => {
        hasReceivedSample = true
        listener.onSample({ timestampMs: timestamp * 1000, x, y, z })
      })
    }

    subscribeToSensor().catch((error: unknown) => {
      crashReporter.reportError(error, 'accelerometer.startSampling')
      reportFailure()
    })
    return releaseSensor
  },
})
