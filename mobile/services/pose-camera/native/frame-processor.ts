import type { Frame } from 'react-native-vision-camera'
import { scheduleOnRN } from 'react-native-worklets'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../../counting-failure'
import { createPipelineState, estimatePose, type PipelineState } from '../blazepose/pose-pipeline'
import type { RgbImage } from '../blazepose/sample-region'
import { FRAME_INTERVAL_MS, MAX_FRAME_SIZE } from '../frame-format'
import type { CameraResources } from './camera-resources'
import { runNativeModel } from './tflite-models'

/** Without it, a 30 fps camera whose third frame is 1 ms early would be processed at 7.5 fps. */
const FRAME_JITTER_MS = 10
const MAX_CONSECUTIVE_ERROR_COUNT = 5
const BYTES_PER_PIXEL = 3

type ProcessorState = {
  pipeline: PipelineState
  processedAtMs: number
  consecutiveErrorCount: number
}

/** A worklet's closure is a copy, so mutable state belongs to the global object of the frame output's runtime. */
const getProcessorState = (): ProcessorState => {
  'worklet'
  const runtimeGlobal = globalThis as { poseProcessorState?: ProcessorState }
  runtimeGlobal.poseProcessorState ??= {
    pipeline: createPipelineState(),
    processedAtMs: -Infinity,
    consecutiveErrorCount: 0,
  }
  return runtimeGlobal.poseProcessorState
}

/** The resizer rotates the picture for `frame.orientation`, and centers it between black bars. */
const getUnpaddedImage = (frame: Frame, pixelBuffer: ArrayBuffer): RgbImage => {
  'worklet'
  const isSideways = frame.orientation === 'left' || frame.orientation === 'right'
  const scale = MAX_FRAME_SIZE / Math.max(frame.width, frame.height)
  const width = Math.round(scale * (isSideways ? frame.height : frame.width))
  const height = Math.round(scale * (isSideways ? frame.width : frame.height))
  const bytesPerRow = MAX_FRAME_SIZE * BYTES_PER_PIXEL
  const byteOffset = ((MAX_FRAME_SIZE - height) >> 1) * bytesPerRow + ((MAX_FRAME_SIZE - width) >> 1) * BYTES_PER_PIXEL
  const pixels = new Uint8Array(pixelBuffer, byteOffset, MAX_FRAME_SIZE * bytesPerRow - byteOffset)
  return { pixels, width, height, bytesPerPixel: BYTES_PER_PIXEL, bytesPerRow }
}

type FrameListener = {
  onFrame: (frame: PoseFrame) => void
  /** Called once, after `MAX_CONSECUTIVE_ERROR_COUNT` frames have failed. */
  onError: (error: unknown, failure: CountingFailure) => void
}

/** Returns the worklet for `useFrameOutput`. Only keypoints leave its thread. */
export const createFrameProcessor =
  ({ resizer, models }: CameraResources, { onFrame, onError }: FrameListener) =>
  (frame: Frame): void => {
    'worklet'
    const state = getProcessorState()
    let resizedFrame: ReturnType<typeof resizer.resize> | null = null
    try {
      const timestampMs = Date.now()
      if (Math.abs(timestampMs - state.processedAtMs) < FRAME_INTERVAL_MS - FRAME_JITTER_MS) return
      state.processedAtMs = timestampMs
      resizedFrame = resizer.resize(frame)
      const image = getUnpaddedImage(frame, resizedFrame.getPixelBuffer())
      const steps = estimatePose(state.pipeline, image, timestampMs)
      let step = steps.next()
      while (!step.done) step = steps.next(runNativeModel(models[step.value.modelName], step.value))
      state.consecutiveErrorCount = 0
      scheduleOnRN(onFrame, step.value)
    } catch (error) {
      // VisionCamera only logs a worklet's errors, which would leave a live preview that never counts.
      state.consecutiveErrorCount += 1
      const failure: CountingFailure = resizedFrame ? 'modelLoadFailed' : 'cameraUnavailable'
      if (state.consecutiveErrorCount === MAX_CONSECUTIVE_ERROR_COUNT) scheduleOnRN(onError, error, failure)
    } finally {
      // An undisposed frame stalls the camera, and an undisposed resized frame makes the next `resize` throw.
      resizedFrame?.dispose()
      frame.dispose()
    }
  }
