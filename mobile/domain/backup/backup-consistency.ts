import { millisecondsInDay } from 'date-fns/constants'

import { getTableSets } from '../plan/plan'
import { canBeCompleted, isPassedPlanSession, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import type { StoredSession } from '../session/stored-session'
import type { BackupFault, CollectionConflict, SessionConflict } from './backup-fault'
import type { Backup } from './backup-format'

/** No time zone puts a local date's UTC midnight further than this from an instant on that date. */
const MAX_DATE_DISTANCE_MS = 2 * millisecondsInDay

const hasValidSetCount = (session: Session): boolean => {
  const { length } = session.sets
  const { setFormat, isPlanDay } = getKindRules(session)
  const expectedCount = {
    assigned: getTableSets(session, !isPlanDay).length,
    open: 1,
    entered: length,
  }[setFormat]
  return (
    session.currentSetIndex < length &&
    (session.status === 'abandoned' ? length <= expectedCount : length === expectedCount)
  )
}

const hasValidRest = ({ rest, status, currentSetIndex }: Session): boolean =>
  rest === null || (status === 'inProgress' && currentSetIndex > 0 && rest.startedAt < rest.endsAt)

/** The first contradiction within a well-formed `session`, or null. */
export const findSessionConflict = (session: StoredSession): SessionConflict | null => {
  if (session.type !== getKindRules(session).type) return 'wrongType'
  if ((session.status === 'inProgress') !== (session.endedAt === null)) return 'wrongStatus'
  if (session.endedAt !== null && session.endedAt < session.startedAt) return 'endBeforeStart'
  if (Math.abs(Date.parse(session.localDate) - session.startedAt) > MAX_DATE_DISTANCE_MS) return 'wrongDate'
  if (!hasValidSetCount(session)) return 'wrongSetCount'
  if (session.status === 'completed' && !canBeCompleted(session)) return 'noReps'
  if (!hasValidRest(session)) return 'invalidRest'
  if (session.passed !== isPassedPlanSession(session)) return 'wrongResult'
  if (session.status !== 'completed' && session.health.state !== 'off') return 'wrongHealthState'
  return null
}

const isInSequence = (records: readonly { sequence: number }[]): boolean =>
  records.every(({ sequence }, index) => sequence > (records[index - 1]?.sequence ?? 0))

/** The first contradiction between the records of a backup. `sessionIds` holds the id of each of `sessions`. */
export const findCollectionConflict = (
  { choices, sessions, badges }: Backup,
  sessionIds: ReadonlySet<string>
): CollectionConflict | null => {
  if (!isInSequence(sessions)) return 'sessionOrder'
  if (!isInSequence(choices)) return 'choiceOrder'
  if (sessions.filter(({ status }) => status === 'inProgress').length > 1) return 'concurrentSessions'
  if (new Set(badges.map(({ badgeCode }) => badgeCode)).size < badges.length) return 'duplicateBadge'
  if (badges.some(({ sessionId }) => sessionId !== null && !sessionIds.has(sessionId))) return 'orphanedBadge'
  return null
}

/** The first contradiction in a well-formed `backup`, or null. */
export const findBackupConflict = (backup: Backup): BackupFault | null => {
  const sessionIds = new Set<string>()
  for (const [index, session] of backup.sessions.entries()) {
    const conflict = sessionIds.has(session.id) ? 'duplicateId' : findSessionConflict(session)
    if (conflict) return { type: 'sessionConflict', conflict, sessionNumber: index + 1 }
    sessionIds.add(session.id)
  }
  const conflict = findCollectionConflict(backup, sessionIds)
  return conflict && { type: 'collectionConflict', conflict }
}
