import type { Frame } from 'react-native-vision-camera'
import { scheduleOnRN } from 'react-native-worklets'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../../counting-failure'
import { decodeBodyRegions, writeDetectorInput } from '../blazepose/detector'
import { decodeKeypoints } from '../blazepose/landmarker'
import { createInputTensors, type BlazePoseModels, type InputTensor } from '../blazepose/model-io'
import { sampleRegion, type RgbImage } from '../blazepose/sample-region'
import { createTraineeSelection, selectTraineeRegion, type TraineeSelection } from '../blazepose/trainee-selection'
import { FRAME_INTERVAL_MS } from '../frame-interval'
import type { PosePreviewProps } from '../pose-camera'
import { RESIZED_FRAME_SIZE, type CameraResources } from './camera-resources'
import { runNativeModel } from './tflite-models'

/** Without it, a 30 fps camera whose third frame is 1 ms early would be processed at 7.5 fps. */
const FRAME_JITTER_MS = 10
const MAX_CONSECUTIVE_ERROR_COUNT = 5
const BYTES_PER_PIXEL = 3

type ProcessorState = {
  tensors: BlazePoseModels<InputTensor>
  selection: TraineeSelection
  processedAtMs: number
  consecutiveErrorCount: number
}

/** A worklet's closure is a copy, so mutable state belongs to the global object of the frame output's runtime. */
const getProcessorState = (): ProcessorState => {
  'worklet'
  const runtimeGlobal = globalThis as { poseProcessorState?: ProcessorState }
  runtimeGlobal.poseProcessorState ??= {
    tensors: createInputTensors(),
    selection: createTraineeSelection(),
    processedAtMs: -Infinity,
    consecutiveErrorCount: 0,
  }
  return runtimeGlobal.poseProcessorState
}

/** The picture within the resizer's output, which is upright and centred between black bars. */
const getUprightImage = (frame: Frame, pixelBuffer: ArrayBuffer): RgbImage => {
  'worklet'
  const isSideways = frame.orientation === 'left' || frame.orientation === 'right'
  const scale = RESIZED_FRAME_SIZE / Math.max(frame.width, frame.height)
  const width = Math.round(scale * (isSideways ? frame.height : frame.width))
  const height = Math.round(scale * (isSideways ? frame.width : frame.height))
  const bytesPerRow = RESIZED_FRAME_SIZE * BYTES_PER_PIXEL
  const byteOffset =
    ((RESIZED_FRAME_SIZE - height) >> 1) * bytesPerRow + ((RESIZED_FRAME_SIZE - width) >> 1) * BYTES_PER_PIXEL
  const pixels = new Uint8Array(pixelBuffer, byteOffset, RESIZED_FRAME_SIZE * bytesPerRow - byteOffset)
  return { pixels, width, height, bytesPerPixel: BYTES_PER_PIXEL, bytesPerRow }
}

const estimateKeypoints = (
  image: RgbImage,
  models: CameraResources['models'],
  { tensors, selection, processedAtMs }: ProcessorState
): PoseFrame['keypoints'] => {
  'worklet'
  writeDetectorInput(image, tensors.detector)
  const regions = decodeBodyRegions(runNativeModel(models.detector, tensors.detector), image)
  const region = selectTraineeRegion(regions, selection, processedAtMs)
  if (!region) return null
  sampleRegion(image, region, tensors.landmarker)
  return decodeKeypoints(runNativeModel(models.landmarker, tensors.landmarker), region)
}

/** Returns the worklet for `useFrameOutput`. Only keypoints leave its thread. */
export const createFrameProcessor =
  ({ resizer, models }: CameraResources, { onFrame, onFailure }: PosePreviewProps) =>
  (frame: Frame): void => {
    'worklet'
    const state = getProcessorState()
    let resizedFrame: ReturnType<typeof resizer.resize> | null = null
    try {
      const timestampMs = Date.now()
      if (Math.abs(timestampMs - state.processedAtMs) < FRAME_INTERVAL_MS - FRAME_JITTER_MS) return
      state.processedAtMs = timestampMs
      resizedFrame = resizer.resize(frame)
      const image = getUprightImage(frame, resizedFrame.getPixelBuffer())
      const keypoints = estimateKeypoints(image, models, state)
      state.consecutiveErrorCount = 0
      scheduleOnRN(onFrame, { timestampMs, width: image.width, height: image.height, keypoints })
    } catch {
      // VisionCamera only logs a worklet's errors, which would leave a live preview that never counts.
      state.consecutiveErrorCount += 1
      const failure: CountingFailure = resizedFrame ? 'modelLoadFailed' : 'cameraUnavailable'
      if (state.consecutiveErrorCount === MAX_CONSECUTIVE_ERROR_COUNT) scheduleOnRN(onFailure, failure)
    } finally {
      // An undisposed frame stalls the camera, and an undisposed resized frame makes the next `resize` throw.
      resizedFrame?.dispose()
      frame.dispose()
    }
  }
