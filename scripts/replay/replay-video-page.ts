import type { CompiledModel } from '@litertjs/core'

import { loadLiteRtModel } from '@/dev/browser-camera/litert-models'
import { createPoseEstimator } from '@/dev/browser-camera/pose-estimator'
import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import { loadModels, type BlazePoseModels } from '@/mobile/services/pose-camera/blazepose/model-io'

import type { FrameStream } from './frame-server'

const BYTES_PER_PIXEL = 3

let models: BlazePoseModels<CompiledModel> | undefined

/** Runs in the page. Timestamps come from the frame index, so the result does not depend on the machine's speed. */
export const estimateVideoPoses = async (
  modelUris: BlazePoseModels<string>,
  { url, width, height, framesPerSecond }: FrameStream
): Promise<PoseFrame[]> => {
  models ??= await loadModels(modelUris, loadLiteRtModel)
  const estimatePose = createPoseEstimator(models)
  const reader = ((await fetch(url)).body as ReadableStream<Uint8Array>).getReader({ mode: 'byob' })
  const bytesPerRow = width * BYTES_PER_PIXEL
  const frames: PoseFrame[] = []
  let pixels = new Uint8Array(bytesPerRow * height)
  while (true) {
    const { done: isDone, value } = await reader.read(pixels, { min: pixels.length })
    if (isDone) return frames
    // `read` detaches `pixels`, and returns the same memory as `value`.
    pixels = value
    const image = { pixels, width, height, bytesPerPixel: BYTES_PER_PIXEL, bytesPerRow }
    frames.push(await estimatePose(image, Math.round((frames.length * 1000) / framesPerSecond)))
  }
}
