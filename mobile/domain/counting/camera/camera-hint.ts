import type { Keypoint, PoseFrame } from '../counter-inputs'
import { findJoint, getDistance, MIN_TORSO_FRAME_RATIO, type Body } from './body'

const MIN_BRIGHTNESS = 0.35
const REQUIRED_JOINTS = ['shoulder', 'hip', 'knee', 'ear'] as const

/** The one cause that keeps the camera from counting reliably. */
export type CameraHint =
  /** No trainee was in view for 10 s, and no other hint explains it. */
  | 'noBody'
  /** The frames are dark. */
  | 'tooDark'
  /** The head, a shoulder, a hip or a knee is outside the frame. */
  | 'tooClose'
  /** The body covers too few pixels. */
  | 'tooFar'
  /** The model follows somebody else in most frames. */
  | 'otherPerson'
  /** Frames are too far apart to show every rep. */
  | 'lowFrameRate'
  /** Seen from the feet or the head, the trainee moves and nothing counts. */
  | 'endOnView'
  /** Seen from the side, the trainee moves and nothing counts. */
  | 'movementNotCounted'

const isOutsideFrame = ([x, y]: Keypoint, { width, height }: PoseFrame): boolean =>
  Math.min(x, y, width - x, height - y) < 0

/** The likeliest cause in `frame`, should counting fail. `traineeBody` is the last tracked body, which may be `body`. */
export const diagnoseFrame = (frame: PoseFrame, body: Body | null, traineeBody: Body | null): CameraHint => {
  const { keypoints, width, height, brightness = 1 } = frame
  if (brightness < MIN_BRIGHTNESS) return 'tooDark'
  if (!keypoints) return 'noBody'
  if (body && traineeBody && getDistance(body.joints.hip, traineeBody.joints.hip) > traineeBody.torsoLength) {
    return 'otherPerson'
  }

  const joints = REQUIRED_JOINTS.map(joint => findJoint(keypoints, joint, 0))
  if (joints.some(joint => joint && isOutsideFrame(joint, frame))) return 'tooClose'
  if (body?.isEndOn) return 'endOnView'
  const [shoulder, hip] = joints
  // A torso near the limit of `extractBody` falls below it in many frames.
  const isSmall = shoulder && hip && getDistance(shoulder, hip) < 2 * MIN_TORSO_FRAME_RATIO * Math.max(width, height)
  return isSmall ? 'tooFar' : 'movementNotCounted'
}
