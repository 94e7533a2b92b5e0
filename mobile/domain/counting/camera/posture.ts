import type { Keypoint } from '../counter-inputs'
import type { Body } from './body'

const MIN_TORSO_DEGREES = -50
const MAX_TORSO_DEGREES = 160
/** A raised camera at an angle sees a lying torso well above horizontal. */
const MAX_LYING_TORSO_DEGREES = 65
const MIN_THIGH_DEGREES = -35
const MAX_THIGH_DEGREES = 125
const MIN_LYING_HIP_DEGREES = 55
/** A push-up or plank keeps the hip straighter than this, or bends it toward the floor. */
const MAX_RAISED_HIP_DEGREES = 160
const LYING_HIP_DEGREES = 130
const SITTING_HIP_DEGREES = 60
/** Distance of the wrists behind the torso's axis, in torso lengths, from which the arms carry the torso. */
const MIN_SUPPORTING_WRIST_OFFSET = 0.45
/** Distance of the nose behind the ears, in torso lengths, from which the body is prone. */
const MIN_PRONE_NOSE_OFFSET = 0.07
/** In torso lengths. */
const MIN_SHOULDER_TRAVEL = 0.15
const MIN_SHOULDER_TRAVEL_FRACTION = 0.35

const DEGREES_PER_RADIAN = 180 / Math.PI

/** The sign of x from the hip to the head of a lying body. */
export type HeadDirection = 1 | -1

export type Posture = {
  body: Body
  headDirection: HeadDirection
  /** Elevation of hip → shoulder: 0 lying, 90 upright, more when folded over the legs. */
  torsoDegrees: number
  /** Elevation of hip → knee: 0 along the floor, about 45 with bent knees, -90 or 270 standing. */
  thighDegrees: number
}

/** The angle of `from` → `to` above the horizontal that points along `xDirection`, from -90 to 270. */
const getElevation = (from: Keypoint, to: Keypoint, xDirection: number): number =>
  90 - Math.atan2((to[0] - from[0]) * xDirection, from[1] - to[1]) * DEGREES_PER_RADIAN

/** The component of `from` → `to` along the normal of a torso at `torsoDegrees`, positive in the rising direction. */
const projectOnNormal = (from: Keypoint, to: Keypoint, headDirection: HeadDirection, torsoDegrees: number): number => {
  const radians = torsoDegrees / DEGREES_PER_RADIAN
  return (from[0] - to[0]) * headDirection * Math.sin(radians) + (from[1] - to[1]) * Math.cos(radians)
}

export const measurePosture = (body: Body, headDirection: HeadDirection): Posture => ({
  body,
  headDirection,
  torsoDegrees: getElevation(body.joints.hip, body.joints.shoulder, headDirection),
  thighDegrees: getElevation(body.joints.hip, body.joints.knee, -headDirection),
})

/** The shoulder–hip–knee angle on the side away from the floor. */
const getHipDegrees = ({ torsoDegrees, thighDegrees }: Posture): number => 180 - torsoDegrees - thighDegrees

const isSupportedByArms = ({ body, headDirection, torsoDegrees }: Posture): boolean =>
  body.wrist !== null &&
  projectOnNormal(body.wrist, body.joints.shoulder, headDirection, torsoDegrees) >
    MIN_SUPPORTING_WRIST_OFFSET * body.torsoLength

const isProne = ({ body, headDirection, torsoDegrees }: Posture): boolean =>
  body.face !== null &&
  projectOnNormal(body.face.nose, body.face.ear, headDirection, torsoDegrees) > MIN_PRONE_NOSE_OFFSET * body.torsoLength

/** True for every posture within a sit-up; false when standing, squatting, kneeling or lying the other way round. */
export const isOnFloor = ({ torsoDegrees, thighDegrees }: Posture): boolean =>
  torsoDegrees >= MIN_TORSO_DEGREES &&
  torsoDegrees <= MAX_TORSO_DEGREES &&
  thighDegrees >= MIN_THIGH_DEGREES &&
  thighDegrees <= MAX_THIGH_DEGREES

export const isLying = (posture: Posture): boolean =>
  isOnFloor(posture) &&
  posture.torsoDegrees <= MAX_LYING_TORSO_DEGREES &&
  getHipDegrees(posture) >= MIN_LYING_HIP_DEGREES &&
  !isSupportedByArms(posture)

/** True when the trunk holds a supine torso up, as opposed to the arms in a push-up or in getting up. */
export const isCurledUp = (posture: Posture): boolean => {
  const hipDegrees = getHipDegrees(posture)
  return (
    hipDegrees < SITTING_HIP_DEGREES ||
    (hipDegrees <= MAX_RAISED_HIP_DEGREES && !isSupportedByArms(posture) && !isProne(posture))
  )
}

/** True when the hip angle closed from above 130° to below 60°, which is a whole sit-up for anyone. */
export const isFullSitUp = (start: Posture, end: Posture): boolean =>
  getHipDegrees(start) > LYING_HIP_DEGREES && getHipDegrees(end) < SITTING_HIP_DEGREES

/** False when the torso rotated because the hip dropped, as at the end of a glute bridge. */
export const isShoulderDriven = (start: Posture, end: Posture): boolean => {
  const meanDegrees = (start.torsoDegrees + end.torsoDegrees) / 2
  const getTravel = (joint: 'shoulder' | 'hip'): number =>
    projectOnNormal(start.body.joints[joint], end.body.joints[joint], end.headDirection, meanDegrees)
  const shoulderTravel = getTravel('shoulder')
  return (
    shoulderTravel >= MIN_SHOULDER_TRAVEL * start.body.torsoLength &&
    shoulderTravel >= MIN_SHOULDER_TRAVEL_FRACTION * (shoulderTravel - getTravel('hip'))
  )
}
