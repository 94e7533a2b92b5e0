import { LEFT_JOINT_INDEX, type Keypoint } from '@/mobile/domain/counting/counter-inputs'

import type { Landmarks } from './landmarker'
import { getRegionSize } from './region'

/** Heights are relative to the side of the body's region, which is about 4.5 torso lengths. */
const MIN_CURL_HEIGHT = 0.04
const MIN_SUPPORT_HEIGHT = 0.06
/** About four seconds of a trainee who lies with bent knees. */
const MAX_UPRIGHT_EVIDENCE = 1

/**
 * Positive when `landmarks` suggest an upright frame, negative for one that is upside down. Both models find a body at
 * any rotation, so only the posture tells: throughout a sit-up, the hips are lower than the shoulders and the knees.
 * It is 0 for a straight body, and for one whose hands and feet point the same way, which may be on all fours.
 */
const measureUprightEvidence = ({ keypoints, region }: Landmarks): number => {
  'worklet'
  const getHeight = (joint: keyof typeof LEFT_JOINT_INDEX): number => {
    const index = LEFT_JOINT_INDEX[joint]
    return -((keypoints[index] as Keypoint)[1] + (keypoints[index + 1] as Keypoint)[1]) / 2 / getRegionSize(region)
  }
  const curlHeight = getHeight('shoulder') + getHeight('knee') - 2 * getHeight('hip')
  const sign = Math.sign(curlHeight)
  const supportHeight = Math.min(
    sign * (getHeight('wrist') - getHeight('shoulder')),
    sign * (getHeight('ankle') - getHeight('hip'))
  )
  return supportHeight > MIN_SUPPORT_HEIGHT ? 0 : sign * Math.max(Math.abs(curlHeight) - MIN_CURL_HEIGHT, 0)
}

/** Adds a frame to the running `evidence`, whose bound lets a change of orientation outweigh it. */
export const addUprightEvidence = (evidence: number, landmarks: Landmarks, weight: number): number => {
  'worklet'
  const total = evidence + weight * measureUprightEvidence(landmarks)
  return Math.min(Math.max(total, -MAX_UPRIGHT_EVIDENCE), MAX_UPRIGHT_EVIDENCE)
}
