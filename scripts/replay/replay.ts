import { match } from 'ts-pattern'

import type { TranscriptEvent } from '@/mobile/domain/counting/counter-inputs'
import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'
import { ENGLISH } from '@/mobile/domain/counting/voice/languages/english'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'

import { readRecording, type Recording } from './recording'
import { printReplays, replayInputs, replayPoseFrames, type ReplayResult } from './replay-inputs'

/** The last result is repeated as a final one, because the app settles a partial result that silence follows. */
const replayTranscripts = (startRepCount: number, events: readonly TranscriptEvent[]): ReplayResult => {
  const closingEvents = events.slice(-1).map(event => ({ ...event, isFinal: true }))
  return replayInputs(createVoiceCounter(startRepCount, ENGLISH).processInput, startRepCount, [
    ...events,
    ...closingEvents,
  ])
}

const replayRecording = (recording: Recording): ReplayResult =>
  match(recording)
    .with({ mode: 'voice' }, ({ startRepCount, events }) => replayTranscripts(startRepCount, events))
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
