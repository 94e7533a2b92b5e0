import { LEFT_JOINT_INDEX, type Keypoint, type PoseFrame } from '../counter-inputs'

const MIN_JOINT_SCORE = 0.35
/** Relative to the frame's longer side. Smaller detections are usually objects that the model took for a body. */
export const MIN_TORSO_FRAME_RATIO = 0.04
const TORSO_SHOULDER_WIDTH_RATIO = 1.5

export type TrackedJoints = { shoulder: Keypoint; hip: Keypoint; knee: Keypoint }

export type Body = {
  timestampMs: number
  joints: TrackedJoints
  /** In pixels. Where the torso points at the camera, the shoulders' width gives its length. */
  torsoLength: number
  /** True in a view from the feet or the head: the shoulders span more of the frame's width than torso and thigh. */
  isEndOn: boolean
  ear: Keypoint | null
  nose: Keypoint | null
  wrist: Keypoint | null
  ankle: Keypoint | null
}

export const getDistance = (from: Keypoint, to: Keypoint): number => Math.hypot(to[0] - from[0], to[1] - from[1])

/** The score-weighted mean of a left and a right joint, or null when neither exceeds `minScore`. */
export const findJoint = (
  keypoints: readonly Keypoint[],
  joint: keyof typeof LEFT_JOINT_INDEX,
  minScore = MIN_JOINT_SCORE
): Keypoint | null => {
  const left = keypoints[LEFT_JOINT_INDEX[joint]]
  const right = keypoints[LEFT_JOINT_INDEX[joint] + 1]
  if (!left || !right) return null
  const score = Math.max(left[2], right[2])
  if (score <= minScore) return null
  const rightWeight = right[2] ** 2 / (left[2] ** 2 + right[2] ** 2)
  return [left[0] + (right[0] - left[0]) * rightWeight, left[1] + (right[1] - left[1]) * rightWeight, score]
}

/** Returns null for a frame with no body, low-confidence joints, non-finite values or a tiny torso. */
export const extractBody = ({ timestampMs, width, height, keypoints }: PoseFrame): Body | null => {
  if (!keypoints?.every(([x, y]) => Number.isFinite(x + y))) return null
  const shoulder = findJoint(keypoints, 'shoulder')
  const hip = findJoint(keypoints, 'hip')
  const knee = findJoint(keypoints, 'knee')
  if (!shoulder || !hip || !knee) return null

  // A shoulder with a low score is replaced by the mean of both, which is near the other one.
  const [firstShoulder = shoulder, secondShoulder = shoulder] = keypoints
    .slice(LEFT_JOINT_INDEX.shoulder, LEFT_JOINT_INDEX.shoulder + 2)
    .filter(([, , score]) => score > MIN_JOINT_SCORE)
  const torsoLength = Math.max(
    getDistance(hip, shoulder),
    TORSO_SHOULDER_WIDTH_RATIO * getDistance(firstShoulder, secondShoulder)
  )
  if (torsoLength < MIN_TORSO_FRAME_RATIO * Math.max(width, height)) return null

  const [nose] = keypoints
  return {
    timestampMs,
    joints: { shoulder, hip, knee },
    torsoLength,
    isEndOn:
      Math.abs(firstShoulder[0] - secondShoulder[0]) > Math.abs(shoulder[0] - hip[0]) + Math.abs(knee[0] - hip[0]),
    ear: findJoint(keypoints, 'ear'),
    nose: nose && nose[2] > MIN_JOINT_SCORE ? nose : null,
    wrist: findJoint(keypoints, 'wrist'),
    ankle: findJoint(keypoints, 'ankle'),
  }
}
