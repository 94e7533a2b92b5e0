export const DETECTOR_INPUT_SIZE = 224
export const LANDMARKER_INPUT_SIZE = 256

/** Only the landmark model has `heatmaps`. */
export type ModelOutputs = { coordinates: Float32Array; scores: Float32Array; heatmaps?: Float32Array }

export const toProbability = (logit: number): number => {
  'worklet'
  return 1 / (1 + Math.exp(-logit))
}

export type BlazePoseModels<Model> = { detector: Model; landmarker: Model }

export const loadModels = async <Source, Model>(
  sources: BlazePoseModels<Source>,
  loadModel: (source: Source) => Promise<Model>
): Promise<BlazePoseModels<Model>> => {
  const [detector, landmarker] = await Promise.all([loadModel(sources.detector), loadModel(sources.landmarker)])
  return { detector, landmarker }
}

type InputFormat = {
  modelName: keyof BlazePoseModels<unknown>
  size: number
  /** The value of black; white is 1. */
  minValue: number
  /** The number of image pixels that each input pixel averages. */
  sampleCount: 1 | 4
}

/** A reusable float32 tensor of shape [1, size, size, 3]. */
export type InputTensor = InputFormat & {
  values: Float32Array<ArrayBuffer>
  /** `values` as bit patterns: an interpreter copies integers faster than it converts floats. */
  bits: Int32Array
  /** The normalized value of each sum of `sampleCount` bytes, and its bit pattern. */
  valuesBySum: Float32Array
  bitsBySum: Int32Array
}

const createInputTensor = (format: InputFormat): InputTensor => {
  'worklet'
  const values = new Float32Array(format.size * format.size * 3)
  const valuesBySum = new Float32Array(255 * format.sampleCount + 1)
  return {
    ...format,
    values,
    bits: new Int32Array(values.buffer),
    valuesBySum,
    bitsBySum: new Int32Array(valuesBySum.buffer),
  }
}

/** Allocates the models' inputs. Sensor noise misleads only the detector, so only its pixels are averaged. */
export const createInputTensors = (): BlazePoseModels<InputTensor> => {
  'worklet'
  return {
    detector: createInputTensor({ modelName: 'detector', size: DETECTOR_INPUT_SIZE, minValue: -1, sampleCount: 4 }),
    landmarker: createInputTensor({
      modelName: 'landmarker',
      size: LANDMARKER_INPUT_SIZE,
      minValue: 0,
      sampleCount: 1,
    }),
  }
}

/** `readOutput` receives an index into `outputNames`, the names of a model's output tensors. */
export const readModelOutputs = (
  outputNames: readonly string[],
  readOutput: (index: number) => Float32Array
): ModelOutputs => {
  'worklet'
  const [coordinates, scores, heatmaps] = ['Identity', 'Identity_1', 'Identity_3'].map(name =>
    outputNames.includes(name) ? readOutput(outputNames.indexOf(name)) : undefined
  )
  if (!coordinates || !scores) {
    throw new Error(`outputNames are ${outputNames.join()}, expected Identity and Identity_1`)
  }
  return { coordinates, scores, heatmaps }
}
