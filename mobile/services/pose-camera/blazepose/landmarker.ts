import type { Keypoint } from '@/mobile/domain/counting/counter-inputs'

import { LANDMARKER_INPUT_SIZE, toProbability, type ModelOutputs } from './model-io'
import { createBodyRegion, toImagePoint, type Point, type Region } from './region'

/** The BlazePose landmark of each COCO keypoint. */
const LANDMARK_INDICES = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28]
/** x and y in input pixels, z, and the logits of visibility and presence. */
const VALUES_PER_LANDMARK = 5
const VISIBILITY_OFFSET = 3
/** Two auxiliary landmarks, which correspond to the detector's points. */
const HIP_INDEX = 33
const SCALE_POINT_INDEX = 34
const MIN_POSE_SCORE = 0.5

/** The 17 COCO points in image pixels, and the region that fits them. */
export type Landmarks = { keypoints: Keypoint[]; region: Region }

/** Returns null when `inputRegion` holds no body. */
export const decodeLandmarks = ({ coordinates, scores }: ModelOutputs, inputRegion: Region): Landmarks | null => {
  'worklet'
  if ((scores[0] as number) < MIN_POSE_SCORE) return null
  const readValue = (index: number, offset: number): number =>
    coordinates[index * VALUES_PER_LANDMARK + offset] as number
  const readPoint = (index: number): Point =>
    toImagePoint(
      { x: readValue(index, 0) / LANDMARKER_INPUT_SIZE - 0.5, y: readValue(index, 1) / LANDMARKER_INPUT_SIZE - 0.5 },
      inputRegion
    )
  const keypoints = LANDMARK_INDICES.map((index): Keypoint => {
    const { x, y } = readPoint(index)
    return [x, y, toProbability(readValue(index, VISIBILITY_OFFSET))]
  })
  return { keypoints, region: createBodyRegion(readPoint(HIP_INDEX), readPoint(SCALE_POINT_INDEX)) }
}
