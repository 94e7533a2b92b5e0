import { match } from 'ts-pattern'

import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'

import { readRecording, type Recording } from './recording'
import { printReplays, replayInputs, replayPoseFrames, type ReplayResult } from './replay-inputs'

const replayRecording = (recording: Recording): ReplayResult =>
  match(recording)
    .with({ mode: 'voice' }, ({ startRepCount, events }) =>
      replayInputs(createVoiceCounter(startRepCount).processInput, startRepCount, events)
    )
    .with({ mode: 'motion' }, ({ startRepCount, samples }) =>
      replayInputs(createMotionCounter(startRepCount).processInput, startRepCount, samples)
    )
    .with({ mode: 'camera' }, ({ startRepCount, width, height, frames }) => {
      const poseFrames = frames.map(frame => ({ ...frame, width, height }))
      return replayPoseFrames(startRepCount, poseFrames)
    })
    .exhaustive()

const filePaths = process.argv.slice(2)
if (filePaths.length === 0) {
  console.error('Usage: npm run replay -- FILE...')
  process.exitCode = 2
}
void printReplays(filePaths, filePath => {
  const recording = readRecording(filePath)
  return { id: recording.id, ...replayRecording(recording) }
})
