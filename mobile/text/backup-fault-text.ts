import { t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import type { BackupFault, CollectionConflict, SessionConflict } from '@/mobile/domain/backup/backup-fault'

import { formatNumber } from './locale-format'

const getSessionConflictTexts = (sessionNumber: string): Record<SessionConflict, string> => ({
  duplicateId: t`Session ${sessionNumber} appears twice.`,
  wrongType: t`Session ${sessionNumber} is marked as both a test and a workout.`,
  wrongStatus: t`Session ${sessionNumber} is marked as both finished and unfinished.`,
  endBeforeStart: t`Session ${sessionNumber} ends before it starts.`,
  wrongDate: t`Session ${sessionNumber} has a date that does not match its start time.`,
  wrongSetCount: t`Session ${sessionNumber} has the wrong number of sets.`,
  noReps: t`Session ${sessionNumber} is completed but has no reps.`,
  invalidRest: t`Session ${sessionNumber} has an impossible rest.`,
  wrongResult: t`Session ${sessionNumber} has a result that does not match its sets.`,
  wrongHealthState: t`Session ${sessionNumber} is unfinished but marked for health sync.`,
})

const getCollectionConflictTexts = (): Record<CollectionConflict, string> => ({
  sessionOrder: t`The sessions are out of order.`,
  choiceOrder: t`The plan choices are out of order.`,
  concurrentSessions: t`Two sessions are still running.`,
  duplicateBadge: t`A badge appears twice.`,
  orphanedBadge: t`A badge belongs to a session that is missing.`,
})

/** Quotes the file's own keys: `['sessions', 2, 'sets', 0, 'actualReps']` becomes "sessions 3, sets 1, actualReps". */
const formatPath = (path: readonly PropertyKey[]): string =>
  path
    .flatMap((segment, index) => {
      if (typeof segment !== 'string') return []
      const elementIndex = path[index + 1]
      return typeof elementIndex === 'number' ? `${segment} ${elementIndex + 1}` : segment
    })
    .join(', ')

export const describeBackupFault = (fault: BackupFault): string =>
  match(fault)
    .with({ type: 'invalidValue' }, ({ path }) => t`A value is missing or impossible: “${{ path: formatPath(path) }}”.`)
    .with(
      { type: 'sessionConflict' },
      ({ conflict, sessionNumber }) => getSessionConflictTexts(formatNumber(sessionNumber))[conflict]
    )
    .with({ type: 'collectionConflict' }, ({ conflict }) => getCollectionConflictTexts()[conflict])
    .exhaustive()
