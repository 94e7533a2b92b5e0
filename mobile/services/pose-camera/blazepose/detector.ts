import { DETECTOR_INPUT_SIZE, type InputTensor, type ModelOutputs } from './model-io'
import { sampleRegion, type Region, type RgbImage } from './sample-region'

const ANCHOR_LAYERS = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
]
const VALUES_PER_ANCHOR = 12
const FACE_OFFSET = 0
const FACE_SIZE_OFFSET = 2
const HIP_OFFSET = 4
const SCALE_POINT_OFFSET = 6
/** Probabilities of 0.2 and 0.5. */
const MIN_DETECTION_LOGIT = -1.4
const MIN_CONFIDENT_LOGIT = 0
/** The side of the body's region, in distances from the hip to the scale point. */
const REGION_SCALE = 2.5

export type BodyRegion = Region & { isConfident: boolean }

type Detection = { logit: number; faceX: number; faceY: number; faceSize: number; region: Region }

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

const decodeDetection = (
  { coordinates, scores }: ModelOutputs,
  anchorIndex: number,
  { width, height }: RgbImage
): Detection => {
  'worklet'
  const letterboxSize = Math.max(width, height)
  const readPixels = (offset: number): number =>
    ((coordinates[anchorIndex * VALUES_PER_ANCHOR + offset] as number) * letterboxSize) / DETECTOR_INPUT_SIZE
  const anchor = getAnchorCenter(anchorIndex)
  const anchorX = width / 2 + anchor.x * letterboxSize
  const anchorY = height / 2 + anchor.y * letterboxSize
  return {
    logit: scores[anchorIndex] as number,
    faceX: anchorX + readPixels(FACE_OFFSET),
    faceY: anchorY + readPixels(FACE_OFFSET + 1),
    faceSize: readPixels(FACE_SIZE_OFFSET),
    region: {
      centerX: anchorX + readPixels(HIP_OFFSET),
      centerY: anchorY + readPixels(HIP_OFFSET + 1),
      edgeX: REGION_SCALE * (readPixels(HIP_OFFSET + 1) - readPixels(SCALE_POINT_OFFSET + 1)),
      edgeY: REGION_SCALE * (readPixels(SCALE_POINT_OFFSET) - readPixels(HIP_OFFSET)),
    },
  }
}

/** One region for each person, best score first, centred on the hip and rotated so that the head is up. */
export const decodeBodyRegions = (outputs: ModelOutputs, image: RgbImage): BodyRegion[] => {
  'worklet'
  const { scores } = outputs
  const detections: Detection[] = []
  for (let index = 0, anchorCount = scores.length; index < anchorCount; index++) {
    if ((scores[index] as number) > MIN_DETECTION_LOGIT) detections.push(decodeDetection(outputs, index, image))
  }
  // Non-maximum suppression: several anchors detect each face.
  const isSuppressed = ({ faceX, faceY }: Detection, rank: number): boolean =>
    detections.some(
      (other, otherRank) =>
        otherRank < rank && Math.hypot(other.faceX - faceX, other.faceY - faceY) < other.faceSize / 2
    )
  return detections
    .sort((left, right) => right.logit - left.logit)
    .filter((detection, rank) => !isSuppressed(detection, rank))
    .map(({ region, logit }) => ({ ...region, isConfident: logit > MIN_CONFIDENT_LOGIT }))
}
