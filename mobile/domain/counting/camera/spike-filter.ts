import type { Posture } from './posture'

/**
 * Returns a filter with a delay of one sample. It limits each `lift` to the range of its two neighbors, widened by the
 * previous step: a median at rest, while a moving torso keeps a turning point that only one frame shows.
 */
export const createSpikeFilter = (firstPosture: Posture): ((next: Posture) => Posture) => {
  let previousLift: number | null = null
  let previousStep = 0
  let current = firstPosture

  return next => {
    previousLift ??= next.lift
    const minLift = Math.min(previousLift, next.lift) + Math.min(previousStep, 0)
    const maxLift = Math.max(previousLift, next.lift) + Math.max(previousStep, 0)
    const posture = { ...current, lift: Math.min(Math.max(current.lift, minLift), maxLift) }
    previousStep = posture.lift - previousLift
    previousLift = posture.lift
    current = next
    return posture
  }
}
