import { VisionCamera, type CameraDevice } from 'react-native-vision-camera'
import { createResizer, isResizerAvailable, type Resizer } from 'react-native-vision-camera-resizer'

import { cacheOnSuccess } from '../../cache-on-success'
import type { CountingFailure } from '../../counting-failure'
import type { CrashReporter } from '../../crash-reporter/crash-reporter'
import type { BlazePoseModels } from '../blazepose/model-io'
import { MAX_FRAME_SIZE } from '../frame-format'
import { loadNativeModels, type NativeModel } from './tflite-models'

/** The session stops asynchronously, and `Resizer.dispose` takes no lock against a `resize` on the frame thread. */
const RESIZER_DISPOSAL_DELAY_MS = 3000

export type CameraResources = { device: CameraDevice; resizer: Resizer; models: BlazePoseModels<NativeModel> }

const getModels = cacheOnSuccess(loadNativeModels)

/** The models belong to the process. The resizer belongs to the caller, who must call `releaseCameraResources`. */
export const acquireCameraResources = async ({
  reportError,
}: CrashReporter): Promise<CameraResources | CountingFailure> => {
  // Checked first, so that a phone without Vulkan is not asked for a permission that it cannot use.
  if (!isResizerAvailable()) return 'cameraUnavailable'
  const isAuthorized =
    VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission())
  if (!isAuthorized) return 'cameraDenied'
  const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('front')
  if (!device) return 'cameraUnavailable'
  const models = await getModels().catch((error: unknown) => reportError(error, 'camera.loadModels'))
  if (!models) return 'modelLoadFailed'
  // The output is square, so that one resizer serves every orientation of the phone.
  const resizer = await createResizer({
    width: MAX_FRAME_SIZE,
    height: MAX_FRAME_SIZE,
    channelOrder: 'rgb',
    dataType: 'uint8',
    scaleMode: 'contain',
    pixelLayout: 'interleaved',
  })
  return { device, resizer, models }
}

/** On Android, a resizer retains the buffers of every camera session that it has read until it is disposed of. */
export const releaseCameraResources = ({ resizer }: CameraResources, { reportError }: CrashReporter): void => {
  setTimeout(() => {
    try {
      resizer.dispose()
    } catch (error) {
      reportError(error, 'camera.release')
    }
  }, RESIZER_DISPOSAL_DELAY_MS)
}
