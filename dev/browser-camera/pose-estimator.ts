import type { CompiledModel } from '@litertjs/core'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import { decodeBodyRegions, writeDetectorInput } from '@/mobile/services/pose-camera/blazepose/detector'
import { decodeKeypoints } from '@/mobile/services/pose-camera/blazepose/landmarker'
import { createInputTensors, type BlazePoseModels } from '@/mobile/services/pose-camera/blazepose/model-io'
import { sampleRegion, type RgbImage } from '@/mobile/services/pose-camera/blazepose/sample-region'
import { createTraineeSelection, selectTraineeRegion } from '@/mobile/services/pose-camera/blazepose/trainee-selection'

import { runLiteRtModel } from './litert-models'

const BYTES_PER_PIXEL = 4

/** Estimates the pose in the frame that `video` shows now. Calls share buffers, so they must not overlap. */
export type PoseEstimator = (video: HTMLVideoElement) => Promise<PoseFrame>

export const createPoseEstimator = (models: BlazePoseModels<CompiledModel>): PoseEstimator => {
  const tensors = createInputTensors()
  const selection = createTraineeSelection()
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

  const estimateKeypoints = async (image: RgbImage, timestampMs: number): Promise<PoseFrame['keypoints']> => {
    writeDetectorInput(image, tensors.detector)
    const regions = decodeBodyRegions(await runLiteRtModel(models.detector, tensors.detector), image)
    const region = selectTraineeRegion(regions, selection, timestampMs)
    if (!region) return null
    sampleRegion(image, region, tensors.landmarker)
    return decodeKeypoints(await runLiteRtModel(models.landmarker, tensors.landmarker), region)
  }

  return async video => {
    const timestampMs = performance.now()
    const image = await readImage(video)
    return {
      timestampMs,
      width: image.width,
      height: image.height,
      keypoints: await estimateKeypoints(image, timestampMs),
    }
  }
}
