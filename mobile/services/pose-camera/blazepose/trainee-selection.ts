import type { BodyRegion } from './detector'
import { getRegionSize, type Region } from './region'

const MIN_CONFIDENT_SCORE = 0.5
/** Relative to the best detection. A much smaller one is in the background or is not a person. */
const MIN_SIZE_RATIO = 0.6
/** Relative to the region's side; about one torso length. */
const MAX_HIP_DISPLACEMENT = 0.25
const SELECTION_TIMEOUT_MS = 10_000

/** Where and when the selected body was last nearer to horizontal than to vertical. */
export type TraineeSelection = { reclinedRegion: Region | null; reclinedAtMs: number }

export const createTraineeSelection = (): TraineeSelection => {
  'worklet'
  return { reclinedRegion: null, reclinedAtMs: 0 }
}

const isConfident = ({ score }: BodyRegion): boolean => {
  'worklet'
  return score > MIN_CONFIDENT_SCORE
}

const isReclined = ({ edgeX, edgeY }: Region): boolean => {
  'worklet'
  return Math.abs(edgeY) > Math.abs(edgeX)
}

/**
 * Chooses the region for the landmark model from `regions`, which are ordered by score, and updates `selection`.
 * An upright partner usually scores higher than the trainee, so an upright best detection yields to a body where the
 * trainee last lay, and then to any reclined body. The detector looks for faces, which hands and knees hide in a
 * sit-up, so a low-confidence detection is accepted, but only where the trainee last lay.
 */
export const selectTraineeRegion = (
  regions: readonly BodyRegion[],
  selection: TraineeSelection,
  timestampMs: number
): BodyRegion | null => {
  'worklet'
  const reclinedRegion = timestampMs - selection.reclinedAtMs <= SELECTION_TIMEOUT_MS ? selection.reclinedRegion : null
  const isNearReclinedRegion = ({ centerX, centerY }: Region): boolean =>
    reclinedRegion !== null &&
    Math.hypot(centerX - reclinedRegion.centerX, centerY - reclinedRegion.centerY) <=
      MAX_HIP_DISPLACEMENT * getRegionSize(reclinedRegion)
  const matchingRegion = regions.find(isNearReclinedRegion)
  const bestRegion = regions[0]
  if (!bestRegion || !isConfident(bestRegion)) return matchingRegion ?? null

  const isReclinedCandidate = (candidate: BodyRegion): boolean =>
    isConfident(candidate) &&
    isReclined(candidate) &&
    getRegionSize(candidate) >= MIN_SIZE_RATIO * getRegionSize(bestRegion)
  const region = isReclined(bestRegion)
    ? bestRegion
    : (matchingRegion ?? regions.find(isReclinedCandidate) ?? bestRegion)

  if (isConfident(region) && isReclined(region)) {
    selection.reclinedRegion = region
    selection.reclinedAtMs = timestampMs
  }
  return region
}
