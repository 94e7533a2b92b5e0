import type { Keypoint } from '../counter-inputs'
import type { Body } from './body'

// Lengths are in torso lengths.
/** The shoulders' lift at 65° from the side: a raised camera at an angle sees a lying torso well above horizontal. */
const MAX_LYING_LIFT = 0.5
/** How far a supine body's knees and wrists can be below its hips or behind its back. */
const MAX_LIMB_OFFSET = 0.45
/** How far its ankles and shoulders can be below its hips, or its shoulders beyond them. */
const MAX_EXTREMITY_OFFSET = 0.9
/** The summed heights of the shoulders and the knees. A push-up or plank keeps the hips straighter. */
const MIN_CURL_HEIGHT = 0.3
/** Distance of the nose behind the ears from which the body is prone. */
const MIN_PRONE_NOSE_OFFSET = 0.07
const HIP_TO_EAR_LENGTH = 1.3

/** The sign of x from the knees to the head of a lying body. */
export type HeadDirection = 1 | -1

export type Posture = Body & {
  headDirection: HeadDirection
  /** The signal that is counted, in pixels: the mean lift of the shoulders and the ears from the hips. */
  lift: number
}

/**
 * How far `to` is above `from`, plus how far it is toward the feet, in pixels. From the side, a torso's lift grows from
 * -1 to 1 lengths as it rises; from the feet or the head, where only its height shows, from 0 to 1.
 */
export const getLift = (from: Keypoint, to: Keypoint, headDirection: HeadDirection): number =>
  from[1] - to[1] + (from[0] - to[0]) * headDirection

export const measurePosture = (body: Body, headDirection: HeadDirection): Posture => {
  const shoulderLift = getLift(body.joints.hip, body.joints.shoulder, headDirection)
  const earLift = body.ear ? getLift(body.joints.hip, body.ear, headDirection) : HIP_TO_EAR_LENGTH * shoulderLift
  return { ...body, headDirection, lift: (shoulderLift + earLift) / 2 }
}

/** Above the hips, in torso lengths; 0 for a hidden `point`. */
const getHeight = ({ joints, torsoLength }: Posture, point: Keypoint | null): number =>
  point ? (joints.hip[1] - point[1]) / torsoLength : 0

/** From the hips toward the side on which the head lay, in torso lengths. */
const getHeadwardOffset = ({ joints, torsoLength, headDirection }: Posture, point: Keypoint): number =>
  ((point[0] - joints.hip[0]) * headDirection) / torsoLength

/** The component of `from` → `to` that points out of the torso's back, in torso lengths; 0 for a hidden point. */
const getBackwardOffset = (posture: Posture, from: Keypoint | null, to: Keypoint | null): number => {
  if (!from || !to || posture.isEndOn) return 0
  const { hip, shoulder } = posture.joints
  const crossProduct = (shoulder[0] - hip[0]) * (to[1] - from[1]) - (shoulder[1] - hip[1]) * (to[0] - from[0])
  return (crossProduct * posture.headDirection) / posture.torsoLength ** 2
}

const isSupportedByArms = (posture: Posture): boolean => {
  const wristBackwardOffset = getBackwardOffset(posture, posture.joints.shoulder, posture.wrist)
  const wristDepth = -getHeight(posture, posture.wrist)
  return Math.max(wristBackwardOffset, wristDepth) > MAX_LIMB_OFFSET
}

/** True for every posture within a sit-up; false when standing, squatting, kneeling or lying the other way round. */
export const isOnFloor = (posture: Posture): boolean => {
  const { knee, shoulder } = posture.joints
  return (
    getHeight(posture, knee) >= -MAX_LIMB_OFFSET &&
    getHeight(posture, posture.ankle) >= -MAX_EXTREMITY_OFFSET &&
    getHeight(posture, shoulder) >= -MAX_EXTREMITY_OFFSET &&
    getHeadwardOffset(posture, knee) <= MAX_LIMB_OFFSET &&
    getHeadwardOffset(posture, shoulder) >= -MAX_EXTREMITY_OFFSET
  )
}

export const isLying = (posture: Posture): boolean =>
  isOnFloor(posture) &&
  getLift(posture.joints.hip, posture.joints.shoulder, posture.headDirection) <= MAX_LYING_LIFT * posture.torsoLength &&
  !isSupportedByArms(posture)

/** True when the trunk holds a supine torso up, as opposed to the arms in a push-up or in getting up. */
export const isCurledUp = (posture: Posture): boolean =>
  getHeight(posture, posture.joints.shoulder) + getHeight(posture, posture.joints.knee) >= MIN_CURL_HEIGHT &&
  !isSupportedByArms(posture) &&
  getBackwardOffset(posture, posture.ear, posture.nose) < MIN_PRONE_NOSE_OFFSET
