import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite'

import { loadBundledModels } from '../blazepose/model-assets'
import {
  DETECTOR_INPUT_SIZE,
  LANDMARKER_INPUT_SIZE,
  readModelOutputs,
  type BlazePoseModels,
  type InputTensor,
  type ModelOutputs,
} from '../blazepose/model-io'

export type NativeModel = { interpreter: TfliteModel; outputNames: string[] }

const loadModel = async (url: string): Promise<NativeModel> => {
  const interpreter = await loadTensorflowModel({ url }, [])
  return { interpreter, outputNames: interpreter.outputs.map(({ name }) => name) }
}

// `runSync` ignores an input of the wrong byte length and runs on stale data.
const assertInputSize = ({ interpreter }: NativeModel, size: number): void => {
  const actualInputs = interpreter.inputs.map(({ dataType, shape }) => `${dataType}[${shape.join()}]`).join()
  const expectedInputs = `float32[1,${size},${size},3]`
  if (actualInputs !== expectedInputs) throw new Error(`model inputs are ${actualInputs}, expected ${expectedInputs}`)
}

export const loadNativeModels = async (): Promise<BlazePoseModels<NativeModel>> => {
  const models = await loadBundledModels(loadModel)
  assertInputSize(models.detector, DETECTOR_INPUT_SIZE)
  assertInputSize(models.landmarker, LANDMARKER_INPUT_SIZE)
  return models
}

/** The outputs are views of the interpreter's buffers, valid until the model runs again. */
export const runNativeModel = (model: NativeModel, input: InputTensor): ModelOutputs => {
  'worklet'
  const buffers = model.interpreter.runSync([input.values.buffer])
  return readModelOutputs(model.outputNames, index => new Float32Array(buffers[index] as ArrayBuffer))
}
