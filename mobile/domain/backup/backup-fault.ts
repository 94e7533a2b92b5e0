export type SessionConflict =
  | 'duplicateId'
  | 'wrongType'
  | 'wrongStatus'
  | 'endBeforeStart'
  | 'wrongDate'
  | 'wrongSetCount'
  | 'noReps'
  | 'invalidRest'
  | 'wrongResult'
  | 'wrongHealthState'

export type CollectionConflict =
  'sessionOrder' | 'choiceOrder' | 'concurrentSessions' | 'duplicateBadge' | 'orphanedBadge'

/** Why a backup is refused as `backupInconsistent`. `sessionNumber` is one-based. */
export type BackupFault =
  | { type: 'invalidValue'; path: readonly PropertyKey[] }
  | { type: 'sessionConflict'; conflict: SessionConflict; sessionNumber: number }
  | { type: 'collectionConflict'; conflict: CollectionConflict }
