import type { Keypoint, PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import { decodeBodyRegions, type BodyRegion } from './detector'
import { getGain, measureBrightness } from './exposure'
import { decodeLandmarks } from './landmarker'
import { createInputTensors, type BlazePoseModels, type InputTensor, type ModelOutputs } from './model-io'
import { addUprightEvidence } from './orientation'
import { getLetterboxRegion, sampleLetterbox, sampleRegion, type RgbImage } from './sample-region'
import { createTraineeSelection, selectTraineeRegion, type TraineeSelection } from './trainee-selection'

const TRACKED_REGION_TIMEOUT_MS = 2000
const MIN_CONFIDENCE = 0.37

/** What earlier frames of the same `width` showed. Turning the phone changes the width, and can invert the frames. */
type Scene = {
  width: number
  selection: TraineeSelection
  /** The region of the last landmarks, which stands in for a missed detection. */
  trackedRegion: BodyRegion | null
  trackedAtMs: number
  uprightEvidence: number
}

export type PipelineState = { tensors: BlazePoseModels<InputTensor>; scene: Scene | null }

export const createPipelineState = (): PipelineState => {
  'worklet'
  return { tensors: createInputTensors(), scene: null }
}

/**
 * Turns one frame, upright or upside down, into upright keypoints. It yields each input tensor and expects the outputs
 * of that tensor's model, because inference is synchronous in a phone's worklet and asynchronous in a browser.
 */
export function* estimatePose(
  state: PipelineState,
  image: RgbImage,
  timestampMs: number
): Generator<InputTensor, PoseFrame, ModelOutputs> {
  'worklet'
  const { width, height } = image
  if (state.scene?.width !== width) {
    state.scene = {
      width,
      selection: createTraineeSelection(),
      trackedRegion: null,
      trackedAtMs: 0,
      uprightEvidence: 0,
    }
  }
  const { scene, tensors } = state
  const brightness = measureBrightness(image)
  const gain = getGain(brightness)

  const regions = decodeBodyRegions(yield sampleLetterbox(image, gain, tensors.detector), getLetterboxRegion(image))
  const trackedRegion = timestampMs - scene.trackedAtMs <= TRACKED_REGION_TIMEOUT_MS ? scene.trackedRegion : null
  if (trackedRegion) regions.push(trackedRegion)
  const region = selectTraineeRegion(regions, scene.selection, timestampMs) ?? trackedRegion

  const landmarks = region && decodeLandmarks(yield sampleRegion(image, region, gain, tensors.landmarker), region)
  if (!landmarks || landmarks.confidence < MIN_CONFIDENCE) {
    return { timestampMs, width, height, brightness, keypoints: null }
  }

  scene.trackedRegion = { ...landmarks.region, score: 0 }
  scene.trackedAtMs = timestampMs
  const evidenceWeight = landmarks.confidence - MIN_CONFIDENCE
  scene.uprightEvidence = addUprightEvidence(scene.uprightEvidence, landmarks, evidenceWeight)
  const isUpsideDown = scene.uprightEvidence < 0
  const keypoints = landmarks.keypoints.map(([x, y, score]): Keypoint =>
    isUpsideDown ? [width - x, height - y, score] : [x, y, score]
  )
  return { timestampMs, width, height, brightness, keypoints }
}
