/** The first session, in creation order, whose best set was exactly `reps`. */
export type FirstAttainment = { reps: number; sequence: number }

/** The sessions that beat every earlier best set. As in `getSessionGains`, the very first set is no record. */
export const listRecordSequences = (attainments: readonly FirstAttainment[]): number[] => {
  let bestReps = 0
  return [...attainments]
    .sort((first, second) => first.sequence - second.sequence)
    .flatMap(({ reps, sequence }) => {
      const isRecord = bestReps > 0 && reps > bestReps
      bestReps = Math.max(bestReps, reps)
      return isRecord ? sequence : []
    })
}
