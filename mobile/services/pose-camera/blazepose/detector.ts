import { DETECTOR_INPUT_SIZE, type InputTensor, type ModelOutputs } from './model-io'
import { sampleRegion, type Region, type RgbImage } from './sample-region'

const ANCHOR_LAYERS = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
]
const VALUES_PER_ANCHOR = 12
const HIP_OFFSET = 4
const SCALE_POINT_OFFSET = 6
/** A probability of 0.5. */
const MIN_DETECTION_LOGIT = 0
/** The side of the body's region, in distances from the hip to the scale point. */
const REGION_SCALE = 2.5

/** The centre of an anchor's cell, from -0.5 to 0.5 across the detector's input. */
const getAnchorCenter = (anchorIndex: number): { x: number; y: number } => {
  'worklet'
  let indexInLayer = anchorIndex
  for (const { gridSize, anchorsPerCell } of ANCHOR_LAYERS) {
    const cellIndex = Math.floor(indexInLayer / anchorsPerCell)
    const row = Math.floor(cellIndex / gridSize)
    if (row < gridSize) return { x: ((cellIndex % gridSize) + 0.5) / gridSize - 0.5, y: (row + 0.5) / gridSize - 0.5 }
    indexInLayer -= gridSize * gridSize * anchorsPerCell
  }
  throw new RangeError(`anchorIndex ${anchorIndex} exceeds the detector's anchors`)
}

/** Letterboxes the whole image into the detector's input. */
export const writeDetectorInput = (image: RgbImage, tensor: InputTensor): void => {
  'worklet'
  const { width, height } = image
  sampleRegion(image, { centerX: width / 2, centerY: height / 2, edgeX: Math.max(width, height), edgeY: 0 }, tensor)
}

/** The region of the best detection, centred on the hip and rotated so that the head is up; null without a body. */
export const decodeBodyRegion = ({ coordinates, scores }: ModelOutputs, { width, height }: RgbImage): Region | null => {
  'worklet'
  let bestIndex = -1
  let bestLogit = MIN_DETECTION_LOGIT
  for (let index = 0, anchorCount = scores.length; index < anchorCount; index++) {
    if ((scores[index] as number) > bestLogit) {
      bestLogit = scores[index] as number
      bestIndex = index
    }
  }
  if (bestIndex === -1) return null

  const letterboxSize = Math.max(width, height)
  const readPixels = (offset: number): number =>
    ((coordinates[bestIndex * VALUES_PER_ANCHOR + offset] as number) * letterboxSize) / DETECTOR_INPUT_SIZE
  const anchor = getAnchorCenter(bestIndex)
  return {
    centerX: width / 2 + anchor.x * letterboxSize + readPixels(HIP_OFFSET),
    centerY: height / 2 + anchor.y * letterboxSize + readPixels(HIP_OFFSET + 1),
    edgeX: REGION_SCALE * (readPixels(HIP_OFFSET + 1) - readPixels(SCALE_POINT_OFFSET + 1)),
    edgeY: REGION_SCALE * (readPixels(SCALE_POINT_OFFSET) - readPixels(HIP_OFFSET)),
  }
}
