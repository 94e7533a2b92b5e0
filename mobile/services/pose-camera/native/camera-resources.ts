import { VisionCamera, type CameraDevice } from 'react-native-vision-camera'
import { createResizer, isResizerAvailable, type Resizer } from 'react-native-vision-camera-resizer'

import { cacheOnSuccess } from '../../cache-on-success'
import type { CountingFailure } from '../../counting-failure'
import type { BlazePoseModels } from '../blazepose/model-io'
import { loadNativeModels, type NativeModel } from './tflite-models'

/** The resizer's output is square, so that one resizer serves every orientation of the phone. */
export const RESIZED_FRAME_SIZE = 640

export type CameraResources = { device: CameraDevice; resizer: Resizer; models: BlazePoseModels<NativeModel> }

const getModels = cacheOnSuccess(loadNativeModels)

const getResizer = cacheOnSuccess(() =>
  createResizer({
    width: RESIZED_FRAME_SIZE,
    height: RESIZED_FRAME_SIZE,
    channelOrder: 'rgb',
    dataType: 'uint8',
    scaleMode: 'contain',
    pixelLayout: 'interleaved',
  })
)

/** Never rejects. The permission and the device are checked on every call; the resizer and the models are cached. */
export const acquireCameraResources = async (): Promise<CameraResources | CountingFailure> => {
  try {
    // Checked first, so that a phone without Vulkan is not asked for a permission that it cannot use.
    if (!isResizerAvailable()) return 'cameraUnavailable'
    const isAuthorized =
      VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission())
    if (!isAuthorized) return 'cameraDenied'
    const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('front')
    if (!device) return 'cameraUnavailable'
    const [resizer, models] = await Promise.all([getResizer(), getModels().catch(() => null)])
    return models ? { device, resizer, models } : 'modelLoadFailed'
  } catch {
    return 'cameraUnavailable'
  }
}
