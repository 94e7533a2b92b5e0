import { sumValues } from '../arrays'
import { derivePlan } from '../plan/derive-plan'
import type { PlanState } from '../plan/plan-state'
import { getSetReps, getTotalReps, type Session } from '../session/session'
import type { Backup } from './backup-format'

export type BackupSummary = {
  exportedAt: number
  plan: PlanState
  sessionCount: number
  totalReps: number
  badgeCount: number
}

export const summarizeBackup = ({ exportedAt, choices, sessions, badges }: Backup): BackupSummary => ({
  exportedAt,
  plan: derivePlan({ choices, sessions }, exportedAt),
  sessionCount: sessions.length,
  totalReps: sumValues(sessions.map(getTotalReps)),
  badgeCount: badges.length,
})

type RestoreOutcome = 'kept' | 'changed' | 'lost'

/** What a restore does to `local`. `restored` is the backup's session with the same id, if it has one. */
export const getRestoreOutcome = (local: Session, restored: Session | undefined): RestoreOutcome => {
  if (!restored) return 'lost'
  if (local.status === 'inProgress') return getTotalReps(restored) < getTotalReps(local) ? 'changed' : 'kept'
  if (restored.status !== local.status && restored.status !== 'completed') return 'lost'
  const hasSameContent =
    restored.localDate === local.localDate && getSetReps(restored).join() === getSetReps(local).join()
  return hasSameContent ? 'kept' : 'changed'
}
