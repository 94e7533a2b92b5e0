export const DETECTOR_INPUT_SIZE = 224
export const LANDMARKER_INPUT_SIZE = 256

/** The tensor names of `ModelOutputs`, which both models share. */
export const OUTPUT_NAMES = { coordinates: 'Identity', scores: 'Identity_1' } as const

export type ModelOutputs = { coordinates: Float32Array; scores: Float32Array }

export type BlazePoseModels<Model> = { detector: Model; landmarker: Model }

/** A reusable float32 tensor of shape [1, size, size, 3]. */
export type InputTensor = {
  size: number
  values: Float32Array<ArrayBuffer>
  /** `values` as bit patterns: an interpreter copies integers faster than it converts floats. */
  bits: Int32Array
  /** The bit pattern of the normalised value of each byte. */
  bitsByByte: Int32Array
}

const createInputTensor = (size: number, minValue: number): InputTensor => {
  'worklet'
  const values = new Float32Array(size * size * 3)
  const valuesByByte = new Float32Array(256).map((_, byte) => minValue + ((1 - minValue) * byte) / 255)
  return { size, values, bits: new Int32Array(values.buffer), bitsByByte: new Int32Array(valuesByByte.buffer) }
}

/** Allocates every buffer that the pipeline writes. The detector takes -1 to 1, the landmarker 0 to 1. */
export const createInputTensors = (): BlazePoseModels<InputTensor> => {
  'worklet'
  return {
    detector: createInputTensor(DETECTOR_INPUT_SIZE, -1),
    landmarker: createInputTensor(LANDMARKER_INPUT_SIZE, 0),
  }
}

export const findOutputIndex = (outputs: readonly { name: string }[], name: string): number => {
  const index = outputs.findIndex(output => output.name === name)
  if (index === -1) throw new Error(`model has no output named ${name}`)
  return index
}
