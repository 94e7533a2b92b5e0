import { match } from 'ts-pattern'

import { createCameraCounter } from '@/mobile/domain/counting/camera/camera-counter'
import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'
import type { RepCounter } from '@/mobile/domain/counting/rep-counter'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'

import { readRecording, type Recording } from './recording'

type ReplayResult = { repCount: number; countChanges: [timestampMs: number, repCount: number][] }

const replayInputs = <Input extends { timestampMs: number }>(
  createCounter: (startRepCount: number) => RepCounter<Input>,
  startRepCount: number,
  inputs: readonly Input[]
): ReplayResult => {
  const counter = createCounter(startRepCount)
  const result: ReplayResult = { repCount: startRepCount, countChanges: [] }
  for (const input of inputs) {
    const repCount = counter.processInput(input)
    if (repCount !== result.repCount) result.countChanges.push([input.timestampMs, repCount])
    result.repCount = repCount
  }
  return result
}

const replayRecording = (recording: Recording): ReplayResult =>
  match(recording)
    .with({ mode: 'voice' }, ({ startRepCount, events }) => replayInputs(createVoiceCounter, startRepCount, events))
    .with({ mode: 'motion' }, ({ startRepCount, samples }) => replayInputs(createMotionCounter, startRepCount, samples))
    .with({ mode: 'camera' }, ({ startRepCount, width, height, frames }) => {
      const poseFrames = frames.map(frame => ({ ...frame, width, height }))
      return replayInputs(createCameraCounter, startRepCount, poseFrames)
    })
    .exhaustive()

const filePaths = process.argv.slice(2)
if (filePaths.length === 0) {
  console.error('Usage: npm run replay -- FILE...')
  process.exitCode = 2
}
for (const filePath of filePaths) {
  try {
    const recording = readRecording(filePath)
    console.log(JSON.stringify({ id: recording.id, ...replayRecording(recording) }))
  } catch (error) {
    console.error(`Cannot replay ${filePath}: ${error instanceof Error ? error.message : String(error)}`)
    process.exitCode = 1
  }
}
