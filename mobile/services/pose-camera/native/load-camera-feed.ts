import type { CountingFailure } from '../../counting-failure'
import type { CameraFeed } from './camera-feed'
import type { CameraResources } from './camera-resources'

export type LoadedFeed = { Feed: typeof CameraFeed; resources: CameraResources }

/** Never rejects. The camera libraries create Nitro objects when they are evaluated, so they are imported on demand. */
export const loadCameraFeed = async (): Promise<LoadedFeed | CountingFailure> => {
  try {
    const { acquireCameraResources } = await import('./camera-resources')
    const resources = await acquireCameraResources()
    if (typeof resources === 'string') return resources
    const { CameraFeed: Feed } = await import('./camera-feed')
    return { Feed, resources }
  } catch {
    return 'cameraUnavailable'
  }
}
