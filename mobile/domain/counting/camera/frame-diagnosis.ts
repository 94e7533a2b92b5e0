import type { PoseFrame } from '../counter-inputs'
import { findJoint, getDistance, MIN_TORSO_FRAME_RATIO, type Body } from './body'
import type { CameraHint } from './camera-hint'

const MIN_BRIGHTNESS = 0.35
const REQUIRED_JOINTS = ['shoulder', 'hip', 'knee', 'ear'] as const

/** The likeliest cause in `frame`, should counting fail. `traineeBody` is the last tracked body, which may be `body`. */
export const diagnoseFrame = (frame: PoseFrame, body: Body | null, traineeBody: Body | null): CameraHint => {
  const { keypoints, width, height, brightness = 1 } = frame
  if (brightness < MIN_BRIGHTNESS) return 'tooDark'
  if (!keypoints) return 'noBody'
  if (body && traineeBody && getDistance(body.joints.hip, traineeBody.joints.hip) > traineeBody.torsoLength) {
    return 'otherPerson'
  }

  const joints = REQUIRED_JOINTS.map(joint => findJoint(keypoints, joint, 0))
  if (joints.some(point => point && Math.min(point[0], point[1], width - point[0], height - point[1]) < 0)) {
    return 'tooClose'
  }
  if (body?.isEndOn) return 'endOnView'
  const [shoulder, hip] = joints
  // A torso near the limit of `extractBody` falls below it in many frames.
  const isSmall = shoulder && hip && getDistance(shoulder, hip) < 2 * MIN_TORSO_FRAME_RATIO * Math.max(width, height)
  return isSmall ? 'tooFar' : 'movementNotCounted'
}
