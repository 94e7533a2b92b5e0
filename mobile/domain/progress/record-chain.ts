import type { LocalDate } from '../time/local-date'

/** The first session, in creation order, whose best set was exactly `reps`. */
export type FirstAttainment = { reps: number; sequence: number; date: LocalDate }

/** The very first set, then each one that beat every earlier set. */
export const listBestSets = (attainments: readonly FirstAttainment[]): FirstAttainment[] => {
  let bestReps = 0
  return [...attainments]
    .sort((first, second) => first.sequence - second.sequence)
    .filter(({ reps }) => {
      const isBestSet = reps > bestReps
      bestReps = Math.max(bestReps, reps)
      return isBestSet
    })
}

/** As in `getSessionGains`, the very first set is no record. */
export const listRecordSequences = (attainments: readonly FirstAttainment[]): number[] =>
  listBestSets(attainments)
    .slice(1)
    .map(({ sequence }) => sequence)
