import { describe, expect, it } from 'vitest'

import { createSitUpKeyframes, generatePoseFrames, LYING_STANCE, projectStance } from '@/dev/synthetic-pose'
import { createCameraCounter } from '@/mobile/domain/counting/camera/camera-counter'
import { createPipelineState, estimatePose } from '@/mobile/services/pose-camera/blazepose/pose-pipeline'

import { GETTING_DOWN, LYING, moveTo, OTHER_MOVEMENTS, STRAIGHT_LEGS } from '../../domain/counting/camera-movements'
import { createDetectorOutputs, createLandmarkerOutputs, invertKeypoints } from './pose-models'

const createImage = (level: number, width = 640, height = 480) => ({
  pixels: new Uint8Array(width * height * 3).fill(level),
  width,
  height,
  bytesPerPixel: 3,
  bytesPerRow: width * 3,
})
const BRIGHT_IMAGE = createImage(230)
const LYING_KEYPOINTS = projectStance(LYING_STANCE)

/** The models are replaced by ones that find `keypoints`. */
const runPipeline = (
  state,
  { keypoints, timestampMs = 0, image = BRIGHT_IMAGE, detectorLogit = 3, heatmapLogit = 1 }
) => {
  const outputs = {
    detector: createDetectorOutputs(detectorLogit),
    landmarker: createLandmarkerOutputs(keypoints, heatmapLogit),
  }
  const modelNames = []
  const steps = estimatePose(state, image, timestampMs)
  let step = steps.next()
  for (; !step.done; step = steps.next(outputs[step.value.modelName])) modelNames.push(step.value.modelName)
  return { ...step.value, modelNames }
}

const countReps = (keyframes, isInverted: (timestampMs: number) => boolean) => {
  const state = createPipelineState()
  return generatePoseFrames(keyframes, { noisePixels: 3 })
    .map(({ keypoints, timestampMs }) =>
      runPipeline(state, { keypoints: isInverted(timestampMs) ? invertKeypoints(keypoints) : keypoints, timestampMs })
    )
    .map(createCameraCounter(0).processInput)
    .at(-1)
}

describe.each([
  ['upright', () => false],
  ['upside down', () => true],
])('frames that arrive %s', (_, isInverted) => {
  it.each([
    ['sit-ups after getting down', [...GETTING_DOWN, ...createSitUpKeyframes(4)]],
    ['crunches', [LYING, ...createSitUpKeyframes(4, { peakDegrees: 25 })]],
    ['sit-ups with straight legs', [moveTo(STRAIGHT_LEGS), ...createSitUpKeyframes(4, { lyingStance: STRAIGHT_LEGS })]],
  ])('count %s', (_, keyframes) => {
    expect(countReps(keyframes, isInverted)).toBe(4)
  })

  it.each(OTHER_MOVEMENTS)('count nothing for %s', (_, keyframes) => {
    expect(countReps(keyframes, isInverted)).toBe(0)
  })
})

it('keeps counting when the frames are inverted during a pause', () => {
  const keyframes = [LYING, ...createSitUpKeyframes(3), moveTo(LYING_STANCE, 8000), ...createSitUpKeyframes(3)]
  expect(countReps(keyframes, timestampMs => timestampMs > 7000)).toBe(6)
})

it('resets the orientation when the phone turns from portrait to landscape', () => {
  const state = createPipelineState()
  const image = createImage(230, 480, 640)
  for (let index = 0; index < 20; index++) runPipeline(state, { keypoints: invertKeypoints(LYING_KEYPOINTS), image })
  expect(runPipeline(state, { keypoints: LYING_KEYPOINTS }).keypoints[13][1]).toBeCloseTo(LYING_KEYPOINTS[13][1])
})

it('reuses the region of the last landmarks for 2 s when the detector finds nobody', () => {
  const state = createPipelineState()
  const runUndetected = timestampMs =>
    runPipeline(state, { keypoints: LYING_KEYPOINTS, timestampMs, detectorLogit: -9 })
  expect(runUndetected(0)).toMatchObject({ keypoints: null, modelNames: ['detector'] })
  runPipeline(state, { keypoints: LYING_KEYPOINTS, timestampMs: 100 })
  expect(runUndetected(2100).keypoints[5][0]).toBeCloseTo(LYING_KEYPOINTS[5][0])
  expect(runUndetected(4200).keypoints).toBeNull()
})

it('drops landmarks that the heatmaps do not support, whatever the pose score', () => {
  expect(runPipeline(createPipelineState(), { keypoints: LYING_KEYPOINTS, heatmapLogit: -1 }).keypoints).toBeNull()
})

it.each([
  [230, 230 / 255],
  [51, 0.8],
  [5, 40 / 255],
])('normalizes a pixel level of %i to the input value %f', (level, expectedValue) => {
  const state = createPipelineState()
  const { brightness } = runPipeline(state, { keypoints: LYING_KEYPOINTS, image: createImage(level) })
  expect(brightness).toBe(level / 255)
  expect(state.tensors.detector.values[(112 * 224 + 112) * 3]).toBeCloseTo(2 * expectedValue - 1)
  expect(state.tensors.landmarker.values[(128 * 256 + 128) * 3]).toBeCloseTo(expectedValue)
})
