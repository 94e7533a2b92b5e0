import { DETECTOR_INPUT_SIZE, toProbability, type ModelOutputs } from './model-io'
import { createBodyRegion, toImagePoint, type Point, type Region } from './region'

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
/** A probability of 0.2. */
const MIN_DETECTION_LOGIT = -1.4

/** `score` is the probability that the region holds a person. */
export type BodyRegion = Region & { score: number }

/** The center of an anchor's cell, from -0.5 to 0.5 across the detector's input. */
const getAnchorCenter = (anchorIndex: number): Point => {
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

/** Positions are relative to the detector's input, from -0.5 to 0.5. */
type Detection = { score: number; face: Point; faceSize: number; hip: Point; scalePoint: Point }

const decodeDetection = ({ coordinates, scores }: ModelOutputs, anchorIndex: number): Detection => {
  'worklet'
  const readValue = (offset: number): number =>
    (coordinates[anchorIndex * VALUES_PER_ANCHOR + offset] as number) / DETECTOR_INPUT_SIZE
  const anchor = getAnchorCenter(anchorIndex)
  const readPoint = (offset: number): Point => ({
    x: anchor.x + readValue(offset),
    y: anchor.y + readValue(offset + 1),
  })
  return {
    score: toProbability(scores[anchorIndex] as number),
    face: readPoint(FACE_OFFSET),
    faceSize: readValue(FACE_SIZE_OFFSET),
    hip: readPoint(HIP_OFFSET),
    scalePoint: readPoint(SCALE_POINT_OFFSET),
  }
}

const getMeanPoint = (detections: readonly Detection[], key: 'hip' | 'scalePoint'): Point => {
  'worklet'
  const totalScore = detections.reduce((sum, { score }) => sum + score, 0)
  const getMean = (axis: keyof Point): number =>
    detections.reduce((sum, detection) => sum + detection.score * detection[key][axis], 0) / totalScore
  return { x: getMean('x'), y: getMean('y') }
}

/** One region for each person in `inputRegion`, best score first: the mean of the anchors that detect the same face. */
export const decodeBodyRegions = (outputs: ModelOutputs, inputRegion: Region): BodyRegion[] => {
  'worklet'
  const { scores } = outputs
  const detections: Detection[] = []
  for (let index = 0, anchorCount = scores.length; index < anchorCount; index++) {
    if ((scores[index] as number) > MIN_DETECTION_LOGIT) detections.push(decodeDetection(outputs, index))
  }
  const groups: [best: Detection, ...others: Detection[]][] = []
  for (const detection of detections.sort((left, right) => right.score - left.score)) {
    const { x, y } = detection.face
    const group = groups.find(([{ face, faceSize }]) => Math.hypot(face.x - x, face.y - y) < faceSize / 2)
    if (group) group.push(detection)
    else groups.push([detection])
  }
  return groups.map(group => ({
    ...createBodyRegion(
      toImagePoint(getMeanPoint(group, 'hip'), inputRegion),
      toImagePoint(getMeanPoint(group, 'scalePoint'), inputRegion)
    ),
    score: group[0].score,
  }))
}
