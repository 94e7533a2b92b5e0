import { createCameraCounter } from '@/mobile/domain/counting/camera/camera-counter'
import type { CameraHint } from '@/mobile/domain/counting/camera/camera-hint'
import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'

export type ReplayResult = {
  repCount: number
  countChanges: [timestampMs: number, repCount: number][]
  hintChanges?: [timestampMs: number, hint: CameraHint | null][]
}

export const replayInputs = <Input extends { timestampMs: number }>(
  processInput: (input: Input) => number,
  startRepCount: number,
  inputs: readonly Input[]
): ReplayResult => {
  const result: ReplayResult = { repCount: startRepCount, countChanges: [] }
  for (const input of inputs) {
    const repCount = processInput(input)
    if (repCount !== result.repCount) result.countChanges.push([input.timestampMs, repCount])
    result.repCount = repCount
  }
  return result
}

export const replayPoseFrames = (startRepCount: number, frames: readonly PoseFrame[]): ReplayResult => {
  const counter = createCameraCounter(startRepCount)
  const hintChanges: ReplayResult['hintChanges'] = []
  const processFrame = (frame: PoseFrame): number => {
    const previousHint = counter.getHint()
    const repCount = counter.processInput(frame)
    if (counter.getHint() !== previousHint) hintChanges.push([frame.timestampMs, counter.getHint()])
    return repCount
  }
  return { ...replayInputs(processFrame, startRepCount, frames), hintChanges }
}

/** Prints the result of `replayFile` for each path as a JSON line. A failure sets the exit code and stops no other file. */
export const printReplays = async (
  filePaths: readonly string[],
  replayFile: (filePath: string) => object | Promise<object>
): Promise<void> => {
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await replayFile(filePath)))
    } catch (error) {
      console.error(`Cannot replay ${filePath}: ${error instanceof Error ? error.message : String(error)}`)
      process.exitCode = 1
    }
  }
}
