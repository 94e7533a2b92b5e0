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

const createListener = () => {
  const counter = createMotionCounter(0)
  return { counter, onSample: vi.fn(counter.processInput), onFailure: vi.fn() }
}

const flushPromises = () => vi.advanceTimersByTimeAsync(0)

const createAdapterHarness = () => ({
  ...expoAccelerometer,
  isActive: () => sensorListeners.size > 0,
  setFailure: () => sensor.isAvailableAsync.mockResolvedValue(false),
  performSitUps: (repCount: number) => {
    const samples = generateMotionSamples([createLyingSegment(1000), ...createSitUpSegments(repCount)])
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
  it.each([1, 14, 200])('delivers samples that count as %i sit-ups', async repCount => {
    const accelerometer = createAccelerometer()
    const listener = createListener()
    accelerometer.startSampling(listener)
    await flushPromises()
    accelerometer.performSitUps(repCount)
    await vi.runAllTimersAsync()
    expect(listener.onSample).toHaveLastReturnedWith(repCount)
    expect(accelerometer.isActive()).toBe(true)
  })

  it.each([true, false])('reports nothing after release (started: %s)', async hasStarted => {
    const accelerometer = createAccelerometer()
    const listener = createListener()
    const release = accelerometer.startSampling(listener)
    if (hasStarted) await flushPromises()
    release()
    release()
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

describe('fakeAccelerometer', () => {
  it('lies still after the start, and adds one rep per call', async () => {
    const accelerometer = createFakeAccelerometer()
    const listener = createListener()
    accelerometer.startSampling(listener)
    await flushPromises()
    expect(listener.counter.isTracking()).toBe(true)
    for (const expected of [1, 2, 3]) {
      accelerometer.performSitUps(1)
      expect(listener.onSample).toHaveLastReturnedWith(expected)
    }
  })
})
