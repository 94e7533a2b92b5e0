import { act, type PropsWithChildren } from 'react'
import { createRoot, type Root } from 'react-dom/client'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createDetectorOutputs, createLandmarkerOutputs } from './pose-models'

const createInterpreter = (size: number, { coordinates, scores, heatmaps = scores }) => ({
  inputs: [{ name: 'input_1', dataType: 'float32', shape: [1, size, size, 3] }],
  outputs: [{ name: 'Identity_1' }, { name: 'Identity' }, { name: 'Identity_3' }],
  runSync: vi.fn<(inputs: ArrayBuffer[]) => ArrayBufferLike[]>(() => [
    scores.buffer,
    coordinates.buffer,
    heatmaps.buffer,
  ]),
})

/** The mocked models find a body in the middle of the frame, with every landmark at its hip. */
const createMocks = () => {
  const detector = createInterpreter(224, createDetectorOutputs())
  const landmarker = createInterpreter(256, createLandmarkerOutputs(Array(17).fill([320, 240])))
  const resizedFrame = { getPixelBuffer: () => new Uint8Array(640 * 640 * 3).buffer, dispose: vi.fn() }
  const resizer = { resize: vi.fn(() => resizedFrame), dispose: vi.fn() }
  const getDefaultCamera = vi.fn((position: string): object | undefined => ({ position }))
  return {
    detector,
    landmarker,
    resizedFrame,
    resizer,
    getDefaultCamera,
    loadTensorflowModel: vi.fn(async ({ url }: { url: string }) => (url === 'file:///1' ? detector : landmarker)),
    isResizerAvailable: vi.fn(() => true),
    createResizer: vi.fn(async () => resizer),
    evaluateCameraLibrary: vi.fn(),
    Camera: vi.fn(),
    useFrameOutput: vi.fn(),
    VisionCamera: {
      cameraPermissionStatus: 'authorized',
      requestCameraPermission: vi.fn(async () => false),
      createDeviceFactory: async () => ({ getDefaultCamera }),
    },
    AppState: { currentState: 'active', addEventListener: vi.fn().mockReturnValue({ remove: vi.fn() }) },
    Platform: { OS: 'ios' },
    reportError: vi.fn(),
    onFrame: vi.fn(),
    onFailure: vi.fn(),
  }
}

let mocks: ReturnType<typeof createMocks>
let root: Root
let camera

beforeEach(() => {
  mocks = createMocks()
  camera = undefined
  vi.resetModules()
  vi.doMock('@mediapipe/pose/pose_solution_packed_assets.data', () => ({ default: 1 }))
  vi.doMock('@mediapipe/pose/pose_landmark_lite.tflite', () => ({ default: 2 }))
  vi.doMock('expo-asset', () => ({
    Asset: { fromModule: (id: number) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
  }))
  vi.doMock('react-native', () => ({
    AppState: mocks.AppState,
    Platform: mocks.Platform,
    StyleSheet: { create: (styles: object) => styles },
    View: ({ children }: PropsWithChildren) => children,
  }))
  vi.doMock('react-native-fast-tflite', () => mocks)
  vi.doMock('react-native-vision-camera-resizer', () => mocks)
  vi.doMock('react-native-vision-camera', () => {
    mocks.evaluateCameraLibrary()
    return { ...mocks, CommonResolutions: { VGA_4_3: { width: 480, height: 640 } } }
  })
  vi.doMock('react-native-worklets', () => ({
    scheduleOnRN: (callback, ...args) => callback(...args),
  }))
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] })
  vi.stubGlobal('poseProcessorState', undefined)

  // No mocked component renders a host element, so React needs no more of a DOM than this.
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true)
  vi.stubGlobal('window', { HTMLIFrameElement: EventTarget })
  root = createRoot(Object.assign(new EventTarget(), { nodeType: 1, tagName: 'div', ownerDocument: null }) as never)
})

afterEach(() => {
  act(() => root.unmount())
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

const importCamera = async () =>
  (await import('@/mobile/services/pose-camera/native/vision-pose-camera')).createVisionPoseCamera(mocks)

const renderPreview = async (onFrame = mocks.onFrame) => {
  const { Preview } = (camera ??= await importCamera())
  act(() => root.render(<Preview onFrame={onFrame} onFailure={mocks.onFailure} />))
  await act(() => vi.dynamicImportSettled())
}

const unmountPreview = () => act(() => root.render(null))

const getCameraProps = () => mocks.Camera.mock.lastCall?.[0]

const deliverFrame = ({ delayMs = 100, orientation = 'up' } = {}) => {
  const frame = { width: 1280, height: 960, orientation, dispose: vi.fn() }
  vi.advanceTimersByTime(delayMs)
  act(() => mocks.useFrameOutput.mock.lastCall?.[0].onFrame(frame))
  return frame
}

const throwNativeError = () => {
  throw new Error('native error')
}

const expectFailure = (failure: string, reportedOperations: string[]) => {
  expect(mocks.onFailure.mock.calls).toEqual([[failure]])
  expect(mocks.reportError.mock.calls).toEqual(reportedOperations.map(operation => [expect.any(Error), operation]))
}

describe('start-up', () => {
  it('evaluates the camera library only when the preview mounts', async () => {
    await importCamera()
    expect(mocks.evaluateCameraLibrary).not.toHaveBeenCalled()
    await renderPreview()
    expect(mocks.Camera).toHaveBeenCalled()
  })

  it('keeps the models for the next set, and disposes of each resizer once its frames have stopped', async () => {
    await renderPreview()
    unmountPreview()
    await renderPreview()
    expect(mocks.resizer.dispose).not.toHaveBeenCalled()
    vi.advanceTimersByTime(60_000)
    expect(mocks.resizer.dispose).toHaveBeenCalledOnce()
    expect(mocks.createResizer).toHaveBeenCalledTimes(2)
    expect(mocks.loadTensorflowModel).toHaveBeenCalledTimes(2)
  })

  it('disposes of a resizer that is created after unmounting', async () => {
    mocks.createResizer.mockReturnValue(new Promise(resolve => setTimeout(resolve, 1000, mocks.resizer)))
    await renderPreview()
    unmountPreview()
    await vi.advanceTimersByTimeAsync(60_000)
    expect(mocks.resizer.dispose).toHaveBeenCalledOnce()
  })

  it.each<[string, string, string[], () => unknown]>([
    ['a denied permission', 'cameraDenied', [], () => (mocks.VisionCamera.cameraPermissionStatus = 'denied')],
    ['no front camera', 'cameraUnavailable', [], () => mocks.getDefaultCamera.mockReturnValue(undefined)],
    ['no Vulkan', 'cameraUnavailable', [], () => mocks.isResizerAvailable.mockReturnValue(false)],
    [
      'a missing native module',
      'cameraUnavailable',
      ['camera.start'],
      () => mocks.evaluateCameraLibrary.mockImplementation(throwNativeError),
    ],
    [
      'a wrong input shape',
      'modelLoadFailed',
      ['camera.loadModels'],
      () => (mocks.detector.inputs[0].shape = [1, 128, 128, 3]),
    ],
  ])('reports %s as %s', async (_, expectedFailure, expectedOperations, injectFault) => {
    injectFault()
    await renderPreview()
    expectFailure(expectedFailure, expectedOperations)
    expect(mocks.Camera).not.toHaveBeenCalled()
  })

  it('retries a failed model load on the next mount', async () => {
    mocks.loadTensorflowModel.mockRejectedValueOnce(new Error('out of memory'))
    await renderPreview()
    unmountPreview()
    await renderPreview()
    expect(mocks.onFailure.mock.calls).toEqual([['modelLoadFailed']])
    expect(getCameraProps().isActive).toBe(true)
  })
})

describe('frames', () => {
  beforeEach(() => renderPreview())

  it.each([
    ['up', 640, 480],
    ['left', 480, 640],
  ])('reports a frame oriented %s in upright coordinates', (orientation, width, height) => {
    deliverFrame({ orientation })
    const keypoints = Array(17).fill([width / 2, height / 2, expect.any(Number)])
    expect(mocks.onFrame.mock.calls).toMatchObject([[{ timestampMs: Date.now(), width, height, keypoints }]])
  })

  it('processes 10 of 30 frames a second in one buffer, and disposes of all', () => {
    const frames = Array.from({ length: 30 }, () => deliverFrame({ delayMs: 33 }))
    expect(mocks.onFrame).toHaveBeenCalledTimes(10)
    expect(mocks.resizedFrame.dispose).toHaveBeenCalledTimes(10)
    for (const frame of frames) expect(frame.dispose).toHaveBeenCalledOnce()
    const inputBuffers = new Set(mocks.landmarker.runSync.mock.calls.flat(2))
    expect([...inputBuffers].map(buffer => buffer.byteLength)).toEqual([256 * 256 * 3 * 4])
  })

  it('calls the latest onFrame without replacing the worklet, and none after unmounting', async () => {
    const nextOnFrame = vi.fn()
    await renderPreview(nextOnFrame)
    deliverFrame()
    unmountPreview()
    deliverFrame()
    expect(mocks.useFrameOutput).toHaveBeenCalledOnce()
    expect(nextOnFrame).toHaveBeenCalledOnce()
    expect(mocks.onFrame).not.toHaveBeenCalled()
  })

  it('disposes of both frames after an inference error, and continues', () => {
    mocks.detector.runSync.mockImplementationOnce(throwNativeError)
    expect(deliverFrame().dispose).toHaveBeenCalledOnce()
    expect(mocks.resizedFrame.dispose).toHaveBeenCalledOnce()
    deliverFrame()
    expect(mocks.onFrame).toHaveBeenCalledOnce()
    expect(mocks.onFailure).not.toHaveBeenCalled()
  })

  it.each([
    ['cameraUnavailable', () => mocks.resizer.resize],
    ['modelLoadFailed', () => mocks.landmarker.runSync],
  ])('reports %s when every frame fails', (expectedFailure, getFailingMock) => {
    getFailingMock().mockImplementation(throwNativeError)
    for (let index = 0; index < 10; index++) deliverFrame()
    expectFailure(expectedFailure, ['camera.processFrame'])
  })
})

describe('session', () => {
  beforeEach(() => renderPreview())

  it.each([
    ['unknown', 3000, ['cameraInUse']],
    ['unknown', 2000, []],
    ['video-device-not-available-in-background', 60_000, []],
  ])('reports the interruption %s of %i ms as %j', async (reason, durationMs, expectedFailures) => {
    getCameraProps().onInterruptionStarted(reason)
    await act(() => vi.advanceTimersByTimeAsync(durationMs))
    getCameraProps().onInterruptionEnded()
    await act(() => vi.advanceTimersByTimeAsync(5000))
    expect(mocks.onFailure.mock.calls.flat()).toEqual(expectedFailures)
  })

  // The names are those of `CMAccelerometerData+deviceOrientation.swift` and `CameraOrientation+degrees.kt`.
  it.each([
    ['ios', 'left'],
    ['android', 'right'],
  ])('turns the preview counterclockwise with a phone whose rotation is locked, on %s', (os, deviceOrientation) => {
    mocks.Platform.OS = os
    act(() => getCameraProps().onUIRotationChanged({ left: 90, right: -90 }[deviceOrientation]))
    expect(getCameraProps().style.transform).toEqual([{ rotate: '-90deg' }])
  })

  it.each([
    ['authorized', 'cameraUnavailable', ['camera.session']],
    ['denied', 'cameraDenied', []],
  ])('maps an error while the permission is %s to %s', (permissionStatus, expectedFailure, expectedOperations) => {
    mocks.VisionCamera.cameraPermissionStatus = permissionStatus
    act(() => getCameraProps().onError(new Error('session error')))
    expectFailure(expectedFailure, expectedOperations)
  })
})
