import { cacheOnSuccess } from '@/mobile/services/cache-on-success'
import { loadBundledModels } from '@/mobile/services/pose-camera/blazepose/model-assets'

import { loadLiteRtModel } from './litert-models'
import { createWebcamEstimator, type WebcamEstimator } from './pose-estimator'

const getModels = cacheOnSuccess(() => loadBundledModels(loadLiteRtModel))

export const loadPoseEstimator = async (): Promise<WebcamEstimator> => createWebcamEstimator(await getModels())
