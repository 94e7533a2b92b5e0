import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

import { LEFT_JOINT_INDEX, type Keypoint, type PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import { toRadians } from './angles'

const FRAME_WIDTH = 640
const FRAME_HEIGHT = 480
const FLOOR_Y = 400
const TORSO_LENGTH = 120
/** In torso lengths, from the body's middle plane to each limb. */
const HALF_BODY_WIDTH = 0.3
const JOINT_SCORE = 0.95

/**
 * A stick figure seen from the side. Angles are directions in degrees, counterclockwise from the right. The hip's
 * position is in torso lengths from the middle of the floor, with y up.
 */
export type Stance = {
  hipX: number
  hipY: number
  torso: number
  thigh: number
  shin: number
  arm: number
  /** 1 when the face is counterclockwise from the torso's direction, -1 when it is clockwise. */
  facing: number
}

/** Eases from the previous keyframe's stance to `stance`. The first keyframe holds its stance. */
export type Keyframe = { stance: Stance; durationMs: number }

export type CaptureOptions = {
  startMs?: number
  framesPerSecond?: number
  isMirrored?: boolean
  rollDegrees?: number
  /** 0 is the side view; a positive angle moves the camera toward the feet. */
  yawDegrees?: number
  /** The camera's elevation above the floor. */
  pitchDegrees?: number
  /** The bound of the uniform noise on each coordinate. */
  noisePixels?: number
  /** The probability that a frame has no body. */
  dropoutRate?: number
  seed?: number
}

export type SitUpOptions = { repDurationMs?: number; peakDegrees?: number; lyingStance?: Stance }

export const LYING_STANCE: Stance = { hipX: 0, hipY: 0, torso: 0, thigh: 135, shin: 225, arm: 170, facing: 1 }

type Point = readonly [x: number, y: number]

const translatePoint = ([x, y]: Point, degrees: number, distance: number): Point => [
  x + distance * Math.cos(toRadians(degrees)),
  y + distance * Math.sin(toRadians(degrees)),
]

/** The 17 COCO points of `stance`, in torso lengths. */
const getSkeleton = ({ hipX, hipY, torso, thigh, shin, arm, facing }: Stance): Point[] => {
  const hip: Point = [hipX, hipY]
  const shoulder = translatePoint(hip, torso, 1)
  const knee = translatePoint(hip, thigh, 0.8)
  const elbow = translatePoint(shoulder, arm, 0.5)
  const wrist = translatePoint(shoulder, arm, 1)
  const ankle = translatePoint(knee, shin, 0.8)
  const ear = translatePoint(hip, torso, 1.3)
  const eye = translatePoint(ear, torso + 90, 0.08 * facing)
  const nose = translatePoint(ear, torso + 90, 0.15 * facing)
  return [nose, ...[eye, ear, shoulder, elbow, wrist, hip, knee, ankle].flatMap(joint => [joint, joint])]
}

export const projectStance = (
  stance: Stance,
  { isMirrored = false, rollDegrees = 0, yawDegrees = 0, pitchDegrees = 0 }: CaptureOptions = {}
): Keypoint[] => {
  const roll = toRadians(rollDegrees)
  const yaw = toRadians(yawDegrees)
  const pitch = toRadians(pitchDegrees)
  return getSkeleton(stance).map(([x, y], index) => {
    const z = index < LEFT_JOINT_INDEX.shoulder ? 0 : HALF_BODY_WIDTH * (index % 2 === 1 ? 1 : -1)
    const depth = x * Math.sin(yaw) - z * Math.cos(yaw)
    const viewX = (x * Math.cos(yaw) + z * Math.sin(yaw)) * (isMirrored ? -TORSO_LENGTH : TORSO_LENGTH)
    const viewY = (y * Math.cos(pitch) + depth * Math.sin(pitch)) * TORSO_LENGTH
    return [
      FRAME_WIDTH / 2 + viewX * Math.cos(roll) - viewY * Math.sin(roll),
      FLOOR_Y - viewX * Math.sin(roll) - viewY * Math.cos(roll),
      JOINT_SCORE,
    ]
  })
}

const interpolateStance = (from: Stance, to: Stance, progress: number): Stance => {
  const weight = (1 - Math.cos(Math.PI * progress)) / 2
  const stance = { ...from }
  for (const key of Object.keys(stance) as (keyof Stance)[]) stance[key] += weight * (to[key] - from[key])
  return stance
}

export const createPoseFrame = (timestampMs: number, keypoints: PoseFrame['keypoints']): PoseFrame => ({
  timestampMs,
  width: FRAME_WIDTH,
  height: FRAME_HEIGHT,
  keypoints,
})

/** Samples `keyframes` as a camera would. Equal arguments give equal frames. */
export const generatePoseFrames = (keyframes: readonly Keyframe[], options: CaptureOptions = {}): PoseFrame[] => {
  const { startMs = 0, framesPerSecond = 10, noisePixels = 0, dropoutRate = 0, seed = 1 } = options
  const generator = xoroshiro128plus(seed)
  const getRandom = (): number => unsafeUniformIntDistribution(0, 999_999, generator) / 1_000_000
  const addNoise = (value: number): number => value + noisePixels * (2 * getRandom() - 1)

  const frames: PoseFrame[] = []
  let keyframeStartMs = 0
  let elapsedMs = 0
  keyframes.forEach(({ stance, durationMs }, index) => {
    const previousStance = keyframes[index - 1]?.stance ?? stance
    for (; elapsedMs < keyframeStartMs + durationMs; elapsedMs += 1000 / framesPerSecond) {
      const currentStance = interpolateStance(previousStance, stance, (elapsedMs - keyframeStartMs) / durationMs)
      const keypoints = projectStance(currentStance, options).map(([x, y, score]): Keypoint => [
        addNoise(x),
        addNoise(y),
        score,
      ])
      frames.push(createPoseFrame(startMs + Math.round(elapsedMs), getRandom() < dropoutRate ? null : keypoints))
    }
    keyframeStartMs += durationMs
  })
  return frames
}

/** The keyframes of `reps` sit-ups, each with a short pause lying. They must follow a lying keyframe. */
export const createSitUpKeyframes = (
  reps: number,
  { repDurationMs = 2000, peakDegrees = 85, lyingStance = LYING_STANCE }: SitUpOptions = {}
): Keyframe[] =>
  Array.from({ length: reps }, () => [
    { stance: { ...lyingStance, torso: peakDegrees }, durationMs: 0.45 * repDurationMs },
    { stance: lyingStance, durationMs: 0.45 * repDurationMs },
    { stance: lyingStance, durationMs: 0.1 * repDurationMs },
  ]).flat()

/** A trainee who lies for a second, then does `reps` sit-ups. */
export const generateSitUpFrames = (reps: number, options: SitUpOptions & CaptureOptions = {}): PoseFrame[] =>
  generatePoseFrames(
    [{ stance: options.lyingStance ?? LYING_STANCE, durationMs: 1000 }, ...createSitUpKeyframes(reps, options)],
    options
  )
