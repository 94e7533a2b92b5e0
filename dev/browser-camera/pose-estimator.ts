import type { CompiledModel } from '@litertjs/core'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import type { BlazePoseModels } from '@/mobile/services/pose-camera/blazepose/model-io'
import { createPipelineState, estimatePose } from '@/mobile/services/pose-camera/blazepose/pose-pipeline'
import type { RgbImage } from '@/mobile/services/pose-camera/blazepose/sample-region'

import { runLiteRtModel } from './litert-models'

const BYTES_PER_PIXEL = 4

/** Calls share buffers, so they must not overlap. */
type PoseEstimator = (image: RgbImage, timestampMs: number) => Promise<PoseFrame>

/** Runs the app's pipeline on LiteRT, for the frames of one video. */
export const createPoseEstimator = (models: BlazePoseModels<CompiledModel>): PoseEstimator => {
  const state = createPipelineState()
  return async (image, timestampMs) => {
    const steps = estimatePose(state, image, timestampMs)
    let step = steps.next()
    while (!step.done) step = steps.next(await runLiteRtModel(models[step.value.modelName], step.value))
    return step.value
  }
}

/** Estimates the pose in the frame that `video` shows now. Calls must not overlap. */
export type WebcamEstimator = (video: HTMLVideoElement) => Promise<PoseFrame>

export const createWebcamEstimator = (models: BlazePoseModels<CompiledModel>): WebcamEstimator => {
  const estimateImagePose = createPoseEstimator(models)
  let pixels = new Uint8Array(0)

  const readImage = async (video: HTMLVideoElement): Promise<RgbImage> => {
    const videoFrame = new VideoFrame(video)
    try {
      const { width, height } = videoFrame.visibleRect as DOMRectReadOnly
      const bytesPerRow = width * BYTES_PER_PIXEL
      if (pixels.length !== bytesPerRow * height) pixels = new Uint8Array(bytesPerRow * height)
      await videoFrame.copyTo(pixels, { format: 'RGBX' })
      return { pixels, width, height, bytesPerPixel: BYTES_PER_PIXEL, bytesPerRow }
    } finally {
      videoFrame.close()
    }
  }

  return async video => {
    const timestampMs = performance.now()
    return estimateImagePose(await readImage(video), timestampMs)
  }
}
