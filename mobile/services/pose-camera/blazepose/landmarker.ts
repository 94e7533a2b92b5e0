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
/** Each cell of the grid holds one logit for each landmark. */
const HEATMAP_SIZE = 64
const LANDMARK_COUNT = 39
const FACE_INDICES = LANDMARK_INDICES.slice(0, 5)
const SHOULDER_INDICES = LANDMARK_INDICES.slice(5, 7)

export type Landmarks = {
  /** The 17 COCO points in image pixels. */
  keypoints: Keypoint[]
  /** The region that fits `keypoints`. */
  region: Region
  /**
   * The heatmaps' mean probability at the face or at the shoulders. The pose score and the visibilities are near 1
   * even when the model has drawn a body on a pair of knees.
   */
  confidence: number
}

/** Returns null when `inputRegion` holds no body. */
export const decodeLandmarks = (
  { coordinates, scores, heatmaps }: ModelOutputs,
  inputRegion: Region
): Landmarks | null => {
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
  const readHeatmap = (index: number): number => {
    const column = Math.floor((readValue(index, 0) * HEATMAP_SIZE) / LANDMARKER_INPUT_SIZE)
    const row = Math.floor((readValue(index, 1) * HEATMAP_SIZE) / LANDMARKER_INPUT_SIZE)
    const logit = heatmaps?.[(row * HEATMAP_SIZE + column) * LANDMARK_COUNT + index]
    return logit !== undefined && column >= 0 && column < HEATMAP_SIZE ? toProbability(logit) : 0
  }
  const getMeanProbability = (indices: number[]): number =>
    indices.reduce((sum, index) => sum + readHeatmap(index), 0) / indices.length
  return {
    keypoints,
    region: createBodyRegion(readPoint(HIP_INDEX), readPoint(SCALE_POINT_INDEX)),
    confidence: Math.max(getMeanProbability(FACE_INDICES), getMeanProbability(SHOULDER_INDICES)),
  }
}
