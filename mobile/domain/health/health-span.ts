import { getEndTime, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'

/** False for a typed result, which has no duration. */
export const canHaveHealthSample = (session: Session): boolean =>
  session.status === 'completed' && getKindRules(session).syncsToHealth && session.activeMs > 0

/** Health stores count the whole span as exercise, so it keeps the session's end and excludes the time away. */
export const getHealthSpan = (session: Session): { startedAt: number; endedAt: number } => {
  const endedAt = getEndTime(session)
  return { startedAt: endedAt - session.activeMs, endedAt }
}
