import type { AccelerationSample } from '@/mobile/domain/counting/counter-inputs'

import { toRadians } from './angles'

const GRAVITY_METERS_PER_SECOND_SQUARED = 9.81
const HIP_TO_PHONE_METERS = 0.3

/** The torso moves to `tiltDegrees` above the floor while the hips rise by `liftMeters`, both with cosine easing. */
export type MotionSegment = { durationMs: number; tiltDegrees: number; liftMeters?: number }

type SitUpOptions = { movementMs?: number; amplitudeDegrees?: number; topPauseMs?: number; bottomPauseMs?: number }

export const createLyingSegment = (durationMs: number): MotionSegment => ({ durationMs, tiltDegrees: 0 })

export const createSitUpSegments = (
  reps: number,
  { movementMs = 2000, amplitudeDegrees = 80, topPauseMs = 0, bottomPauseMs = 400 }: SitUpOptions = {}
): MotionSegment[] =>
  Array.from({ length: reps }).flatMap(() => [
    { durationMs: movementMs / 2, tiltDegrees: amplitudeDegrees },
    { durationMs: topPauseMs, tiltDegrees: amplitudeDegrees },
    createLyingSegment(movementMs / 2),
    createLyingSegment(bottomPauseMs),
  ])

/**
 * The readings of a phone on the chest, screen up and top toward the head: gravity plus the tangential, centripetal
 * and vertical acceleration of a rigid torso. The torso starts at the tilt of the first segment.
 */
export const generateMotionSamples = (
  segments: readonly MotionSegment[],
  { startTimestampMs = 0, sampleRateHz = 25 } = {}
): AccelerationSample[] => {
  const samples: AccelerationSample[] = []
  const sampleIntervalMs = 1000 / sampleRateHz
  let startTilt = toRadians(segments[0]?.tiltDegrees ?? 0)
  let segmentStartMs = startTimestampMs
  let timestampMs = startTimestampMs + sampleIntervalMs
  for (const { durationMs, tiltDegrees, liftMeters = 0 } of segments) {
    const tiltChange = toRadians(tiltDegrees) - startTilt
    const phaseRate = (Math.PI * 1000) / durationMs
    for (; timestampMs <= segmentStartMs + durationMs; timestampMs += sampleIntervalMs) {
      const phase = (Math.PI * (timestampMs - segmentStartMs)) / durationMs
      const tilt = startTilt + (tiltChange * (1 - Math.cos(phase))) / 2
      const tiltRate = (tiltChange * phaseRate * Math.sin(phase)) / 2
      const easingAcceleration = (phaseRate ** 2 * Math.cos(phase)) / 2 / GRAVITY_METERS_PER_SECOND_SQUARED
      const verticalG = 1 + liftMeters * easingAcceleration
      samples.push({
        timestampMs,
        x: 0,
        y: verticalG * Math.sin(tilt) - (HIP_TO_PHONE_METERS * tiltRate ** 2) / GRAVITY_METERS_PER_SECOND_SQUARED,
        z: verticalG * Math.cos(tilt) + HIP_TO_PHONE_METERS * tiltChange * easingAcceleration,
      })
    }
    startTilt += tiltChange
    segmentStartMs += durationMs
  }
  return samples
}
