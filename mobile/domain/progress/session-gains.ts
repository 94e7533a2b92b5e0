import { getBestSetReps, getTotalReps, type Session } from '../session/session'
import { getLevel } from './level'

export type EarlierTotals = { totalReps: number; bestSetReps: number }

/** Each is null when the session did not raise it. The very first set is no record. */
type SessionGains = { newLevel: number | null; newBestSetReps: number | null }

export const getSessionGains = (session: Session, earlier: EarlierTotals): SessionGains => {
  const level = getLevel(earlier.totalReps + getTotalReps(session))
  const bestSetReps = getBestSetReps(session)
  return {
    newLevel: level > getLevel(earlier.totalReps) ? level : null,
    newBestSetReps: earlier.bestSetReps > 0 && bestSetReps > earlier.bestSetReps ? bestSetReps : null,
  }
}
