import { MAX_REPS_PER_SET, type RepCounter } from './rep-counter'

const TAP_DEBOUNCE_MS = 400

/** Counts tap timestamps, ignoring a tap less than `TAP_DEBOUNCE_MS` after the last accepted one. */
export const createTapCounter = (startRepCount: number): RepCounter<number> => {
  let repCount = startRepCount
  let lastAcceptedMs = -Infinity
  return {
    processInput: timestampMs => {
      if (timestampMs - lastAcceptedMs >= TAP_DEBOUNCE_MS && repCount < MAX_REPS_PER_SET) {
        lastAcceptedMs = timestampMs
        repCount += 1
      }
      return repCount
    },
    setRepCount: nextRepCount => {
      repCount = nextRepCount
    },
  }
}
