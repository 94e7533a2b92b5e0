import type { Keypoint } from '@/mobile/domain/counting/counter-inputs'

import { LANDMARKER_INPUT_SIZE, type ModelOutputs } from './model-io'
import type { Region } from './sample-region'

/** The BlazePose landmark of each COCO keypoint. */
const LANDMARK_INDICES = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28]
/** x and y in input pixels, z, and the logits of visibility and presence. */
const VALUES_PER_LANDMARK = 5
const VISIBILITY_OFFSET = 3
const MIN_POSE_SCORE = 0.5

/** The 17 COCO points in image pixels, or null when `region` holds no body. */
export const decodeKeypoints = ({ coordinates, scores }: ModelOutputs, region: Region): Keypoint[] | null => {
  'worklet'
  if ((scores[0] as number) < MIN_POSE_SCORE) return null
  const { centerX, centerY, edgeX, edgeY } = region
  return LANDMARK_INDICES.map(landmarkIndex => {
    const offset = landmarkIndex * VALUES_PER_LANDMARK
    const x = (coordinates[offset] as number) / LANDMARKER_INPUT_SIZE - 0.5
    const y = (coordinates[offset + 1] as number) / LANDMARKER_INPUT_SIZE - 0.5
    const visibility = 1 / (1 + Math.exp(-(coordinates[offset + VISIBILITY_OFFSET] as number)))
    return [centerX + x * edgeX - y * edgeY, centerY + x * edgeY + y * edgeX, visibility]
  })
}
