import { act, type PropsWithChildren } from 'react'
import { createRoot, type Root } from 'react-dom/client'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

const createInterpreter = (size: number, coordinates: Float32Array, scores: Float32Array) => ({
  scores,
  inputs: [{ name: 'input_1', dataType: 'float32', shape: [1, size, size, 3] }],
  outputs: [{ name: 'Identity_1' }, { name: 'Identity' }],
  runSync: vi.fn<(inputs: ArrayBuffer[]) => ArrayBufferLike[]>(() => [scores.buffer, coordinates.buffer]),
})

/** The mocked models find a body in the middle of the frame, with every landmark at its hip. */
const createMocks = () => {
  const centerAnchorIndex = 2104
  const boxes = new Float32Array(2254 * 12)
  boxes[centerAnchorIndex * 12 + 7] = -40
  const logits = new Float32Array(2254).map((_, index) => (index === centerAnchorIndex ? 3 : -9))
  const detector = createInterpreter(224, boxes, logits)
  const landmarker = createInterpreter(256, new Float32Array(195).fill(128), Float32Array.of(1))
  const resizedFrame = { getPixelBuffer: () => new Uint8Array(640 * 640 * 3).buffer, dispose: vi.fn() }
  const resizer = { resize: vi.fn(() => resizedFrame) }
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
    onFrame: vi.fn(),
    onFailure: vi.fn(),
  }
}

let mocks: ReturnType<typeof createMocks>
let root: Root

beforeEach(() => {
  mocks = createMocks()
  vi.resetModules()
  vi.doMock('@mediapipe/pose/pose_solution_packed_assets.data', () => ({ default: 1 }))
  vi.doMock('@mediapipe/pose/pose_landmark_lite.tflite', () => ({ default: 2 }))
  vi.doMock('expo-asset', () => ({
    Asset: { fromModule: (id: number) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
  }))
  vi.doMock('react-native', () => ({
    AppState: mocks.AppState,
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
    scheduleOnRN: (callback: (argument: unknown) => void, argument: unknown) => callback(argument),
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
  (await import('@/mobile/services/pose-camera/native/vision-pose-camera')).visionPoseCamera

const renderPreview = async (onFrame = mocks.onFrame) => {
  const { Preview } = await importCamera()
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

describe('start-up', () => {
  it('evaluates the camera library only when the preview mounts', async () => {
    await importCamera()
    expect(mocks.evaluateCameraLibrary).not.toHaveBeenCalled()
    await renderPreview()
    expect(getCameraProps()).toMatchObject({ device: { position: 'front' }, isActive: true, resizeMode: 'contain' })
    expect(mocks.useFrameOutput).toHaveBeenCalledWith(expect.objectContaining({ pixelFormat: 'yuv' }))
  })

  it('loads the models from local files once for all sets', async () => {
    await renderPreview()
    unmountPreview()
    await renderPreview()
    expect(mocks.loadTensorflowModel.mock.calls).toEqual([
      [{ url: 'file:///1' }, []],
      [{ url: 'file:///2' }, []],
    ])
    expect(mocks.createResizer).toHaveBeenCalledOnce()
  })

  it('starts the camera once the permission is granted', async () => {
    mocks.VisionCamera.cameraPermissionStatus = 'not-determined'
    mocks.VisionCamera.requestCameraPermission.mockResolvedValue(true)
    await renderPreview()
    expect(getCameraProps().isActive).toBe(true)
  })

  it.each<[string, string, () => unknown]>([
    ['a denied permission', 'cameraDenied', () => (mocks.VisionCamera.cameraPermissionStatus = 'denied')],
    ['no front camera', 'cameraUnavailable', () => mocks.getDefaultCamera.mockReturnValue(undefined)],
    ['no resizer', 'cameraUnavailable', () => mocks.isResizerAvailable.mockReturnValue(false)],
    ['a resizer error', 'cameraUnavailable', () => mocks.createResizer.mockRejectedValue(new Error('no GPU'))],
    [
      'a missing native module',
      'cameraUnavailable',
      () => mocks.evaluateCameraLibrary.mockImplementation(throwNativeError),
    ],
    ['a wrong input shape', 'modelLoadFailed', () => (mocks.detector.inputs[0].shape = [1, 128, 128, 3])],
    ['a missing output', 'modelLoadFailed', () => mocks.landmarker.outputs.pop()],
  ])('reports %s as %s', async (_, expectedFailure, injectFault) => {
    injectFault()
    await renderPreview()
    expect(mocks.onFailure.mock.calls).toEqual([[expectedFailure]])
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
    const keypoints = Array(17).fill([width / 2, height / 2, 1])
    expect(mocks.onFrame.mock.calls).toEqual([[{ timestampMs: Date.now(), width, height, keypoints }]])
  })

  it('skips the landmark model when there is no body', () => {
    mocks.detector.scores.fill(-9)
    deliverFrame()
    expect(mocks.onFrame).toHaveBeenCalledWith(expect.objectContaining({ keypoints: null }))
    expect(mocks.landmarker.runSync).not.toHaveBeenCalled()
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
    expect(mocks.onFailure.mock.calls).toEqual([[expectedFailure]])
  })
})

describe('session', () => {
  beforeEach(() => renderPreview())

  it.each([
    ['video-device-in-use-by-another-client', ['cameraInUse']],
    ['unknown', ['cameraInUse']],
    ['video-device-not-available-due-to-system-pressure', ['cameraUnavailable']],
    ['video-device-not-available-in-background', []],
  ])('maps the lasting interruption %s to %j', async (reason, expectedFailures) => {
    getCameraProps().onInterruptionStarted(reason)
    await act(() => vi.advanceTimersByTimeAsync(3000))
    expect(mocks.onFailure.mock.calls.flat()).toEqual(expectedFailures)
  })

  it('ignores an interruption that ends within the timeout', async () => {
    getCameraProps().onInterruptionStarted('unknown')
    await act(() => vi.advanceTimersByTimeAsync(2000))
    getCameraProps().onInterruptionEnded()
    await act(() => vi.advanceTimersByTimeAsync(5000))
    expect(mocks.onFailure).not.toHaveBeenCalled()
  })

  it.each([
    ['authorized', 'cameraUnavailable'],
    ['denied', 'cameraDenied'],
  ])('maps an error while the permission is %s to %s', (permissionStatus, expectedFailure) => {
    mocks.VisionCamera.cameraPermissionStatus = permissionStatus
    act(() => getCameraProps().onError(new Error('session error')))
    expect(mocks.onFailure.mock.calls).toEqual([[expectedFailure]])
  })

  it('stops the camera in the background', () => {
    mocks.AppState.currentState = 'background'
    act(() => mocks.AppState.addEventListener.mock.lastCall?.[1]())
    expect(getCameraProps().isActive).toBe(false)
  })
})
