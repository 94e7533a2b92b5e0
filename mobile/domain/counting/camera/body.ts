import type { Keypoint, PoseFrame } from '../counter-inputs'

/** COCO index of each left joint; the right joint has the next index. */
const LEFT_JOINT_INDEX = { ear: 3, shoulder: 5, wrist: 9, hip: 11, knee: 13 } as const
const NOSE_INDEX = 0

const MIN_JOINT_SCORE = 0.5
/** The knee only classifies the posture, and the arms or the frame's edge often hide it. */
const MIN_KNEE_SCORE = 0.3
/** Relative to the frame's longer side. Smaller detections are usually objects that the model took for a body. */
const MIN_TORSO_FRAME_RATIO = 0.04
const MIN_THIGH_TORSO_RATIO = 0.25
const MAX_THIGH_TORSO_RATIO = 2.5

export type TrackedJoints = { shoulder: Keypoint; hip: Keypoint; knee: Keypoint }

export type Body = {
  timestampMs: number
  joints: TrackedJoints
  torsoLength: number
  wrist: Keypoint | null
  face: { ear: Keypoint; nose: Keypoint } | null
}

export const getDistance = (from: Keypoint, to: Keypoint): number => Math.hypot(to[0] - from[0], to[1] - from[1])

/** The score-weighted mean of a left and a right joint, or null when neither reaches `minScore`. */
const mergeJointPair = (
  keypoints: readonly Keypoint[],
  leftIndex: number,
  minScore = MIN_JOINT_SCORE
): Keypoint | null => {
  const left = keypoints[leftIndex]
  const right = keypoints[leftIndex + 1]
  if (!left || !right) return null
  const score = Math.max(left[2], right[2])
  if (score < minScore) return null
  const rightWeight = right[2] ** 2 / (left[2] ** 2 + right[2] ** 2)
  return [left[0] + (right[0] - left[0]) * rightWeight, left[1] + (right[1] - left[1]) * rightWeight, score]
}

/** Returns null for a frame with no body, low-confidence joints, non-finite values or impossible proportions. */
export const extractBody = ({ timestampMs, width, height, keypoints }: PoseFrame): Body | null => {
  if (!keypoints) return null
  const shoulder = mergeJointPair(keypoints, LEFT_JOINT_INDEX.shoulder)
  const hip = mergeJointPair(keypoints, LEFT_JOINT_INDEX.hip)
  const knee = mergeJointPair(keypoints, LEFT_JOINT_INDEX.knee, MIN_KNEE_SCORE)
  if (!shoulder || !hip || !knee) return null

  const torsoLength = getDistance(hip, shoulder)
  const thighRatio = getDistance(hip, knee) / torsoLength
  const isPlausible =
    torsoLength >= MIN_TORSO_FRAME_RATIO * Math.max(width, height) &&
    thighRatio >= MIN_THIGH_TORSO_RATIO &&
    thighRatio <= MAX_THIGH_TORSO_RATIO
  if (!isPlausible) return null

  const wrist = mergeJointPair(keypoints, LEFT_JOINT_INDEX.wrist)
  const ear = mergeJointPair(keypoints, LEFT_JOINT_INDEX.ear)
  const nose = keypoints[NOSE_INDEX]
  const face = ear && nose && nose[2] >= MIN_JOINT_SCORE ? { ear, nose } : null
  return { timestampMs, joints: { shoulder, hip, knee }, torsoLength, wrist, face }
}
