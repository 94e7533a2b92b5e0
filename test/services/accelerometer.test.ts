import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeAccelerometer } from '@/dev/fake-accelerometer'
import { createLyingSegment, createSitUpSegments, generateMotionSamples } from '@/dev/synthetic-motion'
import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'
import { createExpoAccelerometer } from '@/mobile/services/accelerometer/native/expo-accelerometer'

const { sensor, sensorListeners } = vi.hoisted(() => {
  const sensorListeners = new Set<(measurement: object) => void>()
  const addListener = vi.fn((listener: (measurement: object) => void) => {
    sensorListeners.add(listener)
    return { remove: () => sensorListeners.delete(listener) }
  })
  return {
    sensorListeners,
    sensor: { addListener, isAvailableAsync: vi.fn(async () => true), setUpdateInterval: vi.fn() },
  }
})
vi.mock('expo-sensors', () => ({ Accelerometer: sensor }))

const reportError = vi.fn()
const expoAccelerometer = createExpoAccelerometer({ reportError })

const createListener = () => ({ onSample: vi.fn(createMotionCounter(0).processInput), onFailure: vi.fn() })

const flushPromises = () => vi.advanceTimersByTimeAsync(0)

const createAdapterHarness = () => ({
  ...expoAccelerometer,
  isActive: () => sensorListeners.size > 0,
  setFailure: () => sensor.isAvailableAsync.mockResolvedValue(false),
  performSitUps: (reps: number) => {
    const samples = generateMotionSamples([createLyingSegment(1000), ...createSitUpSegments(reps)])
    for (const { timestampMs, ...axes } of samples) {
      sensorListeners.forEach(listener => listener({ ...axes, timestamp: timestampMs / 1000 }))
    }
  },
})

beforeEach(() => {
  vi.useFakeTimers()
  vi.resetAllMocks()
  sensorListeners.clear()
})
afterEach(() => vi.useRealTimers())

describe.each([
  ['expoAccelerometer', createAdapterHarness],
  ['fakeAccelerometer', createFakeAccelerometer],
])('Accelerometer contract: %s', (_, createAccelerometer) => {
  it.each([1, 14, 200])('delivers samples that count as %i sit-ups', async reps => {
    const accelerometer = createAccelerometer()
    const listener = createListener()
    accelerometer.startSampling(listener)
    await flushPromises()
    accelerometer.performSitUps(reps)
    await vi.runAllTimersAsync()
    expect(listener.onSample).toHaveLastReturnedWith(reps)
    expect(accelerometer.isActive()).toBe(true)
  })

  it.each([true, false])('reports nothing after release (started: %s)', async hasStarted => {
    const accelerometer = createAccelerometer()
    const listener = createListener()
    const releaseSensor = accelerometer.startSampling(listener)
    if (hasStarted) await flushPromises()
    releaseSensor()
    releaseSensor()
    listener.onSample.mockClear()
    await vi.runAllTimersAsync()
    accelerometer.performSitUps(1)
    expect(listener.onSample).not.toHaveBeenCalled()
    expect(listener.onFailure).not.toHaveBeenCalled()
    expect(accelerometer.isActive()).toBe(false)
  })

  it('reports a missing sensor once, after startSampling has returned', async () => {
    const accelerometer = createAccelerometer()
    const listener = createListener()
    accelerometer.setFailure('sensorUnavailable')
    accelerometer.startSampling(listener)
    expect(listener.onFailure).not.toHaveBeenCalled()
    await vi.runAllTimersAsync()
    expect(listener.onFailure.mock.calls).toEqual([['sensorUnavailable']])
    expect(accelerometer.isActive()).toBe(false)
  })
})

describe('expoAccelerometer', () => {
  it.each([
    ['the availability check rejects', () => sensor.isAvailableAsync.mockRejectedValue(new Error('context lost')), 1],
    ['the sensor delivers no sample', () => undefined, 0],
  ])('fails and releases the sensor when %s', async (_, arrangeSensor, reportCount) => {
    const listener = createListener()
    arrangeSensor()
    expoAccelerometer.startSampling(listener)
    await vi.runAllTimersAsync()
    expect(listener.onFailure.mock.calls).toEqual([['sensorUnavailable']])
    expect(sensorListeners.size).toBe(0)
    expect(reportError).toHaveBeenCalledTimes(reportCount)
  })
})
