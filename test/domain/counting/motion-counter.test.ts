import fc from 'fast-check'
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'
import { describe, expect, it } from 'vitest'

import { toRadians } from '@/dev/angles'
import {
  createLyingSegment,
  createSitUpSegments,
  generateMotionSamples,
  type MotionSegment,
} from '@/dev/synthetic-motion'
import type { AccelerationSample } from '@/mobile/domain/counting/counter-inputs'
import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'
import { createRange } from '@/test/support/ranges'

const LYING = createLyingSegment(2000)
const STAND_UP = [
  { durationMs: 1000, tiltDegrees: 120 },
  { durationMs: 1500, tiltDegrees: 90, liftMeters: 0.9 },
  { durationMs: 3000, tiltDegrees: 90 },
]
const LIE_DOWN = [
  { durationMs: 3000, tiltDegrees: 90 },
  { durationMs: 1500, tiltDegrees: 130, liftMeters: -0.9 },
  createLyingSegment(1500),
  LYING,
]

type Axis = 'x' | 'y' | 'z'

const rotateSample = (sample: AccelerationSample, first: Axis, second: Axis, degrees: number): AccelerationSample => {
  const cosine = Math.cos(toRadians(degrees))
  const sine = Math.sin(toRadians(degrees))
  return {
    ...sample,
    [first]: sample[first] * cosine - sample[second] * sine,
    [second]: sample[first] * sine + sample[second] * cosine,
  }
}

const sensorFields = {
  sampleRateHz: fc.constantFrom(5, 10, 25, 50),
  noiseMilliG: fc.nat(60),
  dropoutPercent: fc.nat(10),
  seed: fc.nat(),
  headingDegrees: fc.nat(359),
  rollDegrees: fc.nat(359),
}
/** Screen up or down, pointing anywhere, on a chest that slopes by up to 20°. */
const flatSensorArbitrary = fc.record({ ...sensorFields, slopeDegrees: fc.constantFrom(0, 10, 20, 160, 170, 180) })
const anySensorArbitrary = fc.record({ ...sensorFields, slopeDegrees: fc.nat(180) })
type Sensor = typeof anySensorArbitrary extends fc.Arbitrary<infer Value> ? Value : never

const recordSegments = (segments: MotionSegment[], sensor: Sensor) => {
  const generator = xoroshiro128plus(sensor.seed)
  const getNoise = () => unsafeUniformIntDistribution(-sensor.noiseMilliG, sensor.noiseMilliG, generator) / 1000
  const dropoutPercent = sensor.sampleRateHz > 5 ? sensor.dropoutPercent : 0
  return generateMotionSamples(segments, sensor)
    .filter(() => unsafeUniformIntDistribution(0, 99, generator) >= dropoutPercent)
    .map(sample => rotateSample(sample, 'x', 'y', sensor.headingDegrees))
    .map(sample => rotateSample(sample, 'y', 'z', sensor.slopeDegrees))
    .map(sample => rotateSample(sample, 'x', 'y', sensor.rollDegrees))
    .map(({ timestampMs, x, y, z }) => ({ timestampMs, x: x + getNoise(), y: y + getNoise(), z: z + getNoise() }))
}

const countSamples = (samples: AccelerationSample[], counter = createMotionCounter(0)) =>
  samples.map(counter.processInput).at(-1)

const expectRepCount = (
  segments: MotionSegment[],
  expected: number,
  sensorArbitrary: fc.Arbitrary<Sensor> = flatSensorArbitrary
) =>
  fc.assert(
    fc.property(sensorArbitrary, sensor => {
      expect(countSamples(recordSegments(segments, sensor))).toBe(expected)
    }),
    { seed: 1, numRuns: 40 }
  )

describe('reps', () => {
  it.each([
    { movementMs: 1000, bottomPauseMs: 0, amplitudeDegrees: 70 },
    { movementMs: 2000, bottomPauseMs: 500, amplitudeDegrees: 120 },
    { movementMs: 3000, bottomPauseMs: 3000, amplitudeDegrees: 80 },
  ])('counts sit-ups in any orientation: %o', options => {
    expectRepCount([LYING, ...createSitUpSegments(12, options), LYING], 12, anySensorArbitrary)
  })

  it.each([
    { movementMs: 7000 },
    { topPauseMs: 3000, bottomPauseMs: 0 },
    { topPauseMs: 6000, bottomPauseMs: 2000 },
    { amplitudeDegrees: 40, movementMs: 1200 },
    { amplitudeDegrees: 40, movementMs: 3000 },
  ])('counts slow reps, held reps and crunches: %o', options => {
    expectRepCount([LYING, ...createSitUpSegments(6, options), LYING], 6)
  })

  it('counts fatigued reps with long pauses at the top and the bottom', () => {
    const fatiguedReps = createSitUpSegments(3, {
      movementMs: 5000,
      amplitudeDegrees: 60,
      topPauseMs: 8000,
      bottomPauseMs: 30_000,
    })
    expectRepCount([LYING, ...createSitUpSegments(3), ...fatiguedReps], 6, anySensorArbitrary)
  })

  it.each([
    { amplitudeDegrees: 75, movementMs: 3000, topPauseMs: 2000 },
    { amplitudeDegrees: 55, movementMs: 4000, topPauseMs: 1000 },
    { amplitudeDegrees: 70, movementMs: 7000, topPauseMs: 4000 },
  ])('counts one fatigued last rep: %o', options => {
    expectRepCount([LYING, ...createSitUpSegments(5), ...createSitUpSegments(1, options)], 6)
  })

  it('counts a set whose reps get slower and shorter', () => {
    const decliningReps = createRange(1, 5).flatMap(step =>
      createSitUpSegments(1, {
        amplitudeDegrees: 80 - 6 * step,
        movementMs: 2000 + 500 * step,
        topPauseMs: 600 * step,
        bottomPauseMs: 1500 * step,
      })
    )
    expectRepCount([LYING, ...createSitUpSegments(5), ...decliningReps], 10)
  })

  it.each([5000, 25_000])('counts a rep with %i ms of rest at the top once another rep follows', topPauseMs => {
    const restingRep = [
      { durationMs: 1000, tiltDegrees: 80 },
      { durationMs: topPauseMs, tiltDegrees: 80 },
      { durationMs: 600, tiltDegrees: 62 },
      { durationMs: 2000, tiltDegrees: 62 },
      createLyingSegment(1000),
      createLyingSegment(400),
    ]
    expectRepCount([LYING, ...createSitUpSegments(5), ...restingRep, ...createSitUpSegments(3)], 9)
  })

  it('counts only the sit-ups between lying down and standing up', () => {
    expectRepCount([...LIE_DOWN, ...createSitUpSegments(5), ...STAND_UP], 5)
  })

  it('counts 200 reps while the phone slips', () => {
    const samples = generateMotionSamples([LYING, ...createSitUpSegments(200, { bottomPauseMs: 0 }), LYING])
    const slippingSamples = samples.map((sample, index) => {
      const progress = index / samples.length
      return rotateSample(rotateSample(sample, 'x', 'z', 60 * progress), 'x', 'y', 120 * progress)
    })
    expect(countSamples(slippingSamples)).toBe(200)
  })

  it.each([
    ['turned', 'x', 'y', 90],
    ['tipped sideways', 'x', 'z', 40],
    ['flipped', 'x', 'z', 180],
  ] as const)('loses no rep when the phone is %s between two reps', (_, first, second, degrees) => {
    const halfSet = [LYING, ...createSitUpSegments(5), LYING]
    const samples = generateMotionSamples([...halfSet, ...halfSet]).map((sample, index, { length }) =>
      index < length / 2 ? sample : rotateSample(sample, first, second, degrees)
    )
    expect(countSamples(samples)).toBe(10)
  })

  it('stops at 300', () => {
    expect(countSamples(generateMotionSamples([LYING, ...createSitUpSegments(3)]), createMotionCounter(299))).toBe(300)
  })

  it('ignores samples that are not finite or have no magnitude', () => {
    const samples = generateMotionSamples([LYING, ...createSitUpSegments(3)])
    samples.unshift({ timestampMs: 0, x: 0, y: 0, z: 0 }, { timestampMs: 0, x: NaN, y: 0, z: Infinity })
    expect(countSamples(samples)).toBe(3)
  })
})

describe('movements that are not reps', () => {
  it('ignores lying down and standing up', () => {
    expectRepCount([...LIE_DOWN, ...STAND_UP], 0)
  })

  it('ignores getting up after a set and lying down again', () => {
    expectRepCount([LYING, ...createSitUpSegments(5), ...STAND_UP, ...LIE_DOWN], 5)
  })

  it.each([1, 2])('withdraws %i deep stoops on the way down once the set begins', stoopCount => {
    const stoop = [
      { durationMs: 1000, tiltDegrees: 190, liftMeters: -0.3 },
      { durationMs: 1000, tiltDegrees: 90, liftMeters: 0.3 },
    ]
    const stoops = Array.from({ length: stoopCount }).flatMap(() => stoop)
    expectRepCount([{ durationMs: 2000, tiltDegrees: 90 }, ...stoops, ...LIE_DOWN, ...createSitUpSegments(7)], 7)
  })

  it.each([
    { amplitudeDegrees: 45, movementMs: 1200, topPauseMs: 2000 },
    { amplitudeDegrees: 60, movementMs: 2000, topPauseMs: 3000 },
    { amplitudeDegrees: 90, movementMs: 1400, topPauseMs: 3000 },
  ])('ignores tilting the phone to read it, during and after a set: %o', options => {
    const glance = [LYING, ...createSitUpSegments(1, options), LYING]
    expectRepCount([LYING, ...createSitUpSegments(4), ...glance, ...createSitUpSegments(3), ...glance], 7)
  })

  it('ignores squats', () => {
    const squat = [
      { durationMs: 1000, tiltDegrees: 130, liftMeters: -0.5 },
      { durationMs: 1000, tiltDegrees: 90, liftMeters: 0.5 },
    ]
    expectRepCount([{ durationMs: 2000, tiltDegrees: 90 }, ...squat, ...squat, ...squat], 0)
  })

  it('ignores laughing, and one failed attempt in a set', () => {
    const laughter = createSitUpSegments(10, { amplitudeDegrees: 6, movementMs: 500, bottomPauseMs: 0 })
    const attempt = createSitUpSegments(1, { amplitudeDegrees: 28 })
    expectRepCount([LYING, ...laughter, ...createSitUpSegments(2), ...attempt, ...createSitUpSegments(1)], 3)
  })

  it('ignores picking up the phone, reading it and putting it back', () => {
    const pickUp = createSitUpSegments(1, { amplitudeDegrees: 100, topPauseMs: 6000 })
    expectRepCount([LYING, ...pickUp, LYING, ...createSitUpSegments(3)], 3)
  })

  it('ignores a glance at the phone that turns it about another axis', () => {
    const counter = createMotionCounter(0)
    countSamples(generateMotionSamples([LYING, ...createSitUpSegments(3)]), counter)
    const glance = generateMotionSamples([LYING, ...createSitUpSegments(1)], { startTimestampMs: 9200 })
    const rotatedGlance = glance.map(sample => rotateSample(sample, 'x', 'y', 90))
    expect(countSamples(rotatedGlance, counter)).toBe(3)
  })
})

describe('isTracking', () => {
  it('is false, with nothing counted, until the phone has lain still', () => {
    const counter = createMotionCounter(0)
    const tumbling = generateMotionSamples([createLyingSegment(8000)]).map((sample, index) =>
      rotateSample(sample, 'y', 'z', index * 6)
    )
    expect([countSamples(tumbling, counter), counter.isTracking()]).toEqual([0, false])
    const still = generateMotionSamples([LYING], { startTimestampMs: 8000 })
    expect([countSamples(still, counter), counter.isTracking()]).toEqual([0, true])
  })
})

describe('isRejectingMovement', () => {
  const attempt = createSitUpSegments(1, { amplitudeDegrees: 30 })

  it.each([
    [false, 'reps', []],
    [true, 'a rejected movement', attempt],
    [false, 'a rejected movement and a rep', [...attempt, ...createSitUpSegments(1)]],
    [false, 'a rejected movement and 6 s of stillness', [...attempt, createLyingSegment(6000)]],
  ])('is %s after %s', (expected, _, segments) => {
    const counter = createMotionCounter(0)
    countSamples(generateMotionSamples([LYING, ...createSitUpSegments(3), ...segments]), counter)
    expect(counter.isRejectingMovement()).toBe(expected)
  })
})

describe('setRepCount', () => {
  const countWithCorrection = (segments: MotionSegment[], correctedAtMs: number, repCount: number) => {
    const counter = createMotionCounter(0)
    const samples = generateMotionSamples(segments)
    const correctionIndex = samples.findIndex(({ timestampMs }) => timestampMs > correctedAtMs)
    countSamples(samples.slice(0, correctionIndex), counter)
    counter.setRepCount(repCount)
    return countSamples(samples.slice(correctionIndex), counter)
  }

  it('continues from the given count and keeps the rep in progress', () => {
    expect(countWithCorrection([LYING, ...createSitUpSegments(3)], 7800, 1)).toBe(2)
  })

  it.each([0, 1, 2])('loses no rep after a false count of 2 is set to %i', remainingRepCount => {
    const falseReps = createSitUpSegments(2, { amplitudeDegrees: 40 })
    const reps = createSitUpSegments(5, { amplitudeDegrees: 100 })
    expect(countWithCorrection([LYING, ...falseReps, createLyingSegment(3000), ...reps], 8000, remainingRepCount)).toBe(
      5
    )
  })

  it('does not count lying down when the trainee sat at the start of the set', () => {
    const sitting = createSitUpSegments(1, { topPauseMs: 3000, bottomPauseMs: 1000 })
    expect(countWithCorrection([LYING, ...sitting, ...createSitUpSegments(4), ...STAND_UP], 5000, 0)).toBe(4)
  })

  it('does not confirm a crunch made before the set', () => {
    expect(countWithCorrection([LYING, ...createSitUpSegments(4, { amplitudeDegrees: 40 })], 4400, 0)).toBe(3)
  })
})
