import { expect, it, vi } from 'vitest'

import { createFakeAccelerometer } from '@/dev/fake-accelerometer'
import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'

it('emits enough motionless samples for tracking to start, then one rep for each sit-up', async () => {
  const accelerometer = createFakeAccelerometer()
  const counter = createMotionCounter(0)
  const onSample = vi.fn(counter.processInput)
  accelerometer.startSampling({ onSample, onFailure: vi.fn() })
  await expect.poll(counter.isTracking).toBe(true)
  for (const expectedCount of [1, 2, 3]) {
    accelerometer.performSitUps(1)
    expect(onSample).toHaveLastReturnedWith(expectedCount)
  }
})
