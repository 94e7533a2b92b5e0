import { loadBundledModels } from '@/mobile/services/pose-camera/blazepose/model-assets'
import { cacheOnSuccess } from '@/mobile/services/pose-camera/cache-on-success'

import { loadLiteRtModel } from './litert-models'
import { createPoseEstimator, type PoseEstimator } from './pose-estimator'

const getModels = cacheOnSuccess(() => loadBundledModels(loadLiteRtModel))

export const loadPoseEstimator = async (): Promise<PoseEstimator> => createPoseEstimator(await getModels())
