import { millisecondsInDay } from 'date-fns/constants'

import { getTableSets } from '../plan/plan'
import { canBeCompleted, isPassedPlanSession, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import type { StoredSession } from '../session/stored-session'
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
export const findSessionConflict = (session: StoredSession): string | null => {
  if (session.type !== getKindRules(session).type) return 'is marked as both a test and a workout'
  if ((session.status === 'inProgress') !== (session.endedAt === null))
    return 'is marked as both finished and unfinished'
  if (session.endedAt !== null && session.endedAt < session.startedAt) return 'ends before it starts'
  if (Math.abs(Date.parse(session.localDate) - session.startedAt) > MAX_DATE_DISTANCE_MS) {
    return 'has a date that does not match its start time'
  }
  if (!hasValidSetCount(session)) return 'has the wrong number of sets'
  if (session.status === 'completed' && !canBeCompleted(session)) {
    return 'is completed but has no reps'
  }
  if (!hasValidRest(session)) return 'has an impossible rest'
  if (session.passed !== isPassedPlanSession(session)) return 'has a result that does not match its sets'
  if (session.status !== 'completed' && session.health.state !== 'off')
    return 'is unfinished but marked for health sync'
  return null
}

const isInSequence = (records: readonly { sequence: number }[]): boolean =>
  records.every(({ sequence }, index) => sequence > (records[index - 1]?.sequence ?? 0))

/** The first contradiction in a well-formed `backup`, in the trainee's words, or null. */
export const findBackupConflict = ({ choices, sessions, badges }: Backup): string | null => {
  const sessionIds = new Set<string>()
  for (const [index, session] of sessions.entries()) {
    const conflict = sessionIds.has(session.id) ? 'appears twice' : findSessionConflict(session)
    if (conflict) return `Session ${index + 1} ${conflict}.`
    sessionIds.add(session.id)
  }
  if (!isInSequence(sessions)) return 'The sessions are out of order.'
  if (!isInSequence(choices)) return 'The plan choices are out of order.'
  if (sessions.filter(({ status }) => status === 'inProgress').length > 1) return 'Two sessions are still running.'
  if (new Set(badges.map(({ badgeCode }) => badgeCode)).size < badges.length) return 'A badge appears twice.'
  if (badges.some(({ sessionId }) => sessionId !== null && !sessionIds.has(sessionId))) {
    return 'A badge belongs to a session that is missing.'
  }
  return null
}
