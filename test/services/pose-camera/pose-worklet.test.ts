import { createContext, runInContext, runInNewContext } from 'node:vm'
import { transformFileSync } from '@babel/core'
import { build } from 'esbuild'
import { expect, it, vi } from 'vitest'

import { LYING_STANCE, projectStance } from '@/dev/synthetic-pose'

import { createDetectorOutputs, createLandmarkerOutputs, invertKeypoints } from './pose-models'

/** Compiles the frame processor with the app's Babel configuration, which gives each worklet its source and closure. */
const compileFrameProcessor = async (scheduleOnRN: unknown) => {
  const caller = { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' }
  const { outputFiles } = await build({
    entryPoints: ['mobile/services/pose-camera/native/frame-processor.ts'],
    bundle: true,
    write: false,
    format: 'cjs',
    external: ['react-native-*', 'expo-*', '@mediapipe/*'],
    plugins: [
      {
        name: 'babel',
        setup: ({ onLoad }) =>
          onLoad({ filter: /\.ts$/ }, ({ path }) => ({ contents: transformFileSync(path, { caller }).code })),
      },
    ],
  })
  const exports = {}
  runInNewContext(outputFiles[0].text, { exports, global: globalThis, require: () => ({ scheduleOnRN }) })
  return exports.createFrameProcessor
}

/** Copies `value` as react-native-worklets does: a worklet is evaluated again from its source, without its module. */
const copyToRuntime = (value, context) => {
  if (vi.isMockFunction(value)) return value
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is not a worklet`)
    const workletThis = { __closure: copyToRuntime(value.__closure, context) }
    return runInContext(`(${value.__initData.code})`, context).bind(workletThis)
  }
  if (Array.isArray(value)) return Object.freeze(value.map(item => copyToRuntime(item, context)))
  if (typeof value !== 'object' || value === null) return value
  return Object.freeze(
    Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyToRuntime(item, context)]))
  )
}

const createModel = ({ coordinates, scores, heatmaps = scores }) => ({
  interpreter: { runSync: vi.fn(() => [coordinates.buffer, scores.buffer, heatmaps.buffer]) },
  outputNames: ['Identity', 'Identity_1', 'Identity_3'],
})

it('the whole pipeline runs from its serialized form, and turns an upside-down frame upright', async () => {
  const uprightKeypoints = projectStance(LYING_STANCE)
  const resizedFrame = { getPixelBuffer: () => new ArrayBuffer(640 * 640 * 3), dispose: vi.fn() }
  const resources = {
    resizer: { resize: vi.fn(() => resizedFrame) },
    models: {
      detector: createModel(createDetectorOutputs()),
      landmarker: createModel(createLandmarkerOutputs(invertKeypoints(uprightKeypoints))),
    },
  }
  const onFrame = vi.fn()
  const createFrameProcessor = await compileFrameProcessor(vi.fn((callback, ...args) => callback(...args)))
  const processFrame = copyToRuntime(createFrameProcessor(resources, { onFrame, onError: vi.fn() }), createContext())

  processFrame({ width: 640, height: 480, orientation: 'up', dispose: vi.fn() })

  expect(onFrame.mock.lastCall[0].keypoints).toEqual(
    uprightKeypoints.map(keypoint => keypoint.map(value => expect.closeTo(value, 1)))
  )
})
