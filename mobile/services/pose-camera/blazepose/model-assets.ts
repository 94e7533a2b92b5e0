import landmarkModule from '@mediapipe/pose/pose_landmark_lite.tflite'
import detectorModule from '@mediapipe/pose/pose_solution_packed_assets.data'
import { Asset } from 'expo-asset'

import { loadModels, type BlazePoseModels } from './model-io'

// An Android release build holds assets as raw resources; `downloadAsync` copies one to a file, without a network.
const resolveAssetUri = async (assetModule: number): Promise<string> => {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync()
  if (localUri === null) throw new Error(`localUri is null for asset ${name}`)
  return localUri
}

export const loadBundledModels = <Model>(loadModel: (uri: string) => Promise<Model>): Promise<BlazePoseModels<Model>> =>
  loadModels({ detector: detectorModule, landmarker: landmarkModule }, assetModule =>
    resolveAssetUri(assetModule).then(loadModel)
  )
