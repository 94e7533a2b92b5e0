import type { HealthSync } from '@/mobile/domain/health/health-sync'
import { getBestSetReps, getTotalReps, type Session, type SetRecord } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'
import { getWeekIndex } from '@/mobile/domain/time/local-date'

import type { sessions, setRecords } from './schema'

export type SessionRow = typeof sessions.$inferSelect
type SetRecordRow = typeof setRecords.$inferSelect

type HealthColumns = Pick<SessionRow, 'healthSyncState' | 'healthSampleId' | 'healthVersion'>
type SessionColumns = Omit<SessionRow, 'sequence' | keyof HealthColumns>

export const toHealthColumns = ({ state, sampleId, version }: HealthSync): HealthColumns => ({
  healthSyncState: state,
  healthSampleId: sampleId,
  healthVersion: version,
})

export const toHealthSync = (columns: HealthColumns): HealthSync => ({
  state: columns.healthSyncState,
  sampleId: columns.healthSampleId,
  version: columns.healthVersion,
})

export const toSessionColumns = (session: Session): SessionColumns => ({
  id: session.id,
  type: session.type,
  kind: session.kind,
  status: session.status,
  passed: session.passed,
  totalReps: getTotalReps(session),
  bestSetReps: getBestSetReps(session),
  column: session.column,
  week: session.week,
  day: session.day,
  round: session.round,
  sizing: session.sizing,
  estimatedReps: session.estimatedReps,
  effort: session.effort,
  importId: session.importId,
  localDate: session.localDate,
  weekIndex: getWeekIndex(session.localDate),
  startedAt: session.startedAt,
  endedAt: session.endedAt,
  lastActivityAt: session.lastActivityAt,
  rewoundFromTime: session.rewoundFromTime,
  activeMs: session.activeMs,
  currentSetIndex: session.currentSetIndex,
  restStartedAt: session.rest?.startedAt ?? null,
  restEndsAt: session.rest?.endsAt ?? null,
})

export const toSetRows = (session: Session): SetRecordRow[] =>
  session.sets.map((set, index) => ({ ...set, sessionId: session.id, index }))

export const toStoredSession = (row: SessionRow, sets: SetRecord[]): StoredSession => {
  const { totalReps, bestSetReps, weekIndex, restStartedAt, restEndsAt, ...columns } = row
  const { healthSyncState, healthSampleId, healthVersion, ...fields } = columns
  const rest = restStartedAt === null || restEndsAt === null ? null : { startedAt: restStartedAt, endsAt: restEndsAt }
  return { ...fields, rest, sets, health: toHealthSync(row) }
}
