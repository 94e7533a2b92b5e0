import { sumValues } from '../arrays'
import { derivePlan } from '../plan/derive-plan'
import type { PlanState } from '../plan/plan-state'
import { getTotalReps } from '../session/session'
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
