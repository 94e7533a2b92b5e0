import type { CountingFailure } from '../../counting-failure'
import type { CrashReporter } from '../../crash-reporter/crash-reporter'
import type { CameraFeed } from './camera-feed'
import type { CameraResources } from './camera-resources'

export type LoadedFeed = { Feed: typeof CameraFeed; resources: CameraResources; releaseResources: () => void }

/** Never rejects. The camera libraries create Nitro objects when they are evaluated, so they are imported on demand. */
export const loadCameraFeed = async (crashReporter: CrashReporter): Promise<LoadedFeed | CountingFailure> => {
  try {
    const { acquireCameraResources, releaseCameraResources } = await import('./camera-resources')
    const { CameraFeed: Feed } = await import('./camera-feed')
    const resources = await acquireCameraResources(crashReporter)
    if (typeof resources === 'string') return resources
    return { Feed, resources, releaseResources: () => releaseCameraResources(resources, crashReporter) }
  } catch (error) {
    crashReporter.reportError(error, 'camera.start')
    return 'cameraUnavailable'
  }
}
