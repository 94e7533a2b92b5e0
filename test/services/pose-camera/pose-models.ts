import type { Keypoint } from '@/mobile/domain/counting/counter-inputs'

const CENTER_ANCHOR_INDEX = 2104
const LANDMARK_INDICES = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28]

/** A detection whose region is the whole letterboxed frame. */
export const createDetectorOutputs = (logit = 3) => {
  const outputs = { coordinates: new Float32Array(2254 * 12), scores: new Float32Array(2254).fill(-9) }
  outputs.coordinates[CENTER_ANCHOR_INDEX * 12 + 7] = -224 / 2.5
  outputs.scores[CENTER_ANCHOR_INDEX] = logit
  return outputs
}

/** The landmarks of `keypoints` in a 640 × 480 frame, within the region of `createDetectorOutputs`. */
export const createLandmarkerOutputs = (keypoints: readonly Keypoint[] | null, heatmapLogit = 1) => {
  const coordinates = new Float32Array(195)
  keypoints?.forEach(([x, y], index) => coordinates.set([x * 0.4, (y + 80) * 0.4, 0, 3], LANDMARK_INDICES[index] * 5))
  coordinates.set([128, 128, 0, 0, 0, 128, 128 - 256 / 2.5], 33 * 5)
  return {
    coordinates,
    scores: Float32Array.of(keypoints ? 1 : 0),
    heatmaps: new Float32Array(64 * 64 * 39).fill(heatmapLogit),
  }
}

/** Rotates `keypoints` by 180° in a 640 × 480 frame. */
export const invertKeypoints = (keypoints: readonly Keypoint[]) =>
  keypoints.map(([x, y, score]): Keypoint => [640 - x, 480 - y, score])
