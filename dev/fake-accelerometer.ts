import type { AccelerationListener, Accelerometer } from '@/mobile/services/accelerometer/accelerometer'

import { createFakeCountingSource, type FakeSourceControls } from './fake-counting-source'
import { createLyingSegment, createSitUpSegments, generateMotionSamples, type MotionSegment } from './synthetic-motion'

export type FakeAccelerometer = Accelerometer &
  FakeSourceControls & {
    /** Synchronously emits the samples of `reps` sit-ups, with virtual timestamps. */
    performSitUps: (reps: number) => void
  }

const LYING_STILL = createLyingSegment(1000)

export const createFakeAccelerometer = (): FakeAccelerometer => {
  const { attachListener, getListener, ...controls } = createFakeCountingSource<AccelerationListener>()
  let timestampMs = 0

  const emitSegments = (segments: readonly MotionSegment[]): void => {
    const listener = getListener()
    for (const sample of generateMotionSamples(segments, { startTimestampMs: timestampMs })) {
      if (!listener || getListener() !== listener) return
      timestampMs = sample.timestampMs
      listener.onSample(sample)
    }
  }

  return {
    ...controls,
    startSampling: listener => attachListener(listener, () => emitSegments([LYING_STILL])),
    performSitUps: reps => emitSegments([LYING_STILL, ...createSitUpSegments(reps)]),
  }
}
