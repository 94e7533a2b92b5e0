import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core'

import { readModelOutputs, type InputTensor, type ModelOutputs } from '@/mobile/services/pose-camera/blazepose/model-io'

/** Filled by `copyLiteRtRuntime`. */
const RUNTIME_PATH = '/litert/'

/** LiteRT writes every log level to stderr, which Emscripten sends to `console.error` unless `Module` redirects it. */
const loadRuntime = (): Promise<unknown> => {
  const printErr = (line: string): void => (/^(INFO|WARNING):/.test(line) ? console.debug(line) : console.error(line))
  Object.assign(globalThis, { Module: { printErr } })
  return loadLiteRt(RUNTIME_PATH)
}

export const loadLiteRtModel = async (uri: string): Promise<CompiledModel> => {
  await (getGlobalLiteRtPromise() ?? loadRuntime())
  return loadAndCompile(uri, { accelerator: 'wasm' })
}

/** Copies `input` into WebAssembly memory. The caller must `delete` the result. */
export const createLiteRtTensor = ({ values, size }: InputTensor): Tensor => new Tensor(values, [1, size, size, 3])

export const runLiteRtModel = async (model: CompiledModel, input: InputTensor): Promise<ModelOutputs> => {
  const inputTensor = createLiteRtTensor(input)
  const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete())
  const outputNames = model.getOutputDetails().map(({ name }) => name)
  try {
    return readModelOutputs(outputNames, index => outputTensors[index]?.toTypedArray() as Float32Array)
  } finally {
    for (const tensor of outputTensors) tensor.delete()
  }
}
