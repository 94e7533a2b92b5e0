import { millisecondsInDay } from 'date-fns/constants'

import { GOAL_REPS, pickPosition } from '../plan/plan'
import type { StoredChoice } from '../plan/plan-choice'
import { LONG_ABSENCE_DAYS } from '../recommendation/recommend-offer'
import type { StoredSession } from '../session/stored-session'
import { DEFAULT_SETTINGS } from '../settings/settings'
import type { Backup } from './backup-format'
import type { BackupV1 } from './backup-v1'

// Migration 0001 does the same to a database. `test/api/version-1-plans.test.ts` compares the two results.

type SessionV1 = BackupV1['sessions'][number] & { sequence: number }

/** Leaves room between two sessions for the choices that version 1 did not store. */
const SEQUENCE_STEP = 4

const getBestSetReps = ({ sets }: SessionV1): number => Math.max(...sets.map(({ actualReps }) => actualReps))

/** A scaled session in progress is finished under the present rules. */
const upgradeSession = ({ scalePercent, positionId, ...session }: SessionV1): StoredSession => ({
  ...session,
  round: 1,
  sizing: scalePercent === 100 ? 'table' : session.status === 'inProgress' ? 'fitted' : 'scaled',
  estimatedReps: null,
  effort: null,
  rewoundFromTime: null,
  importId: null,
})

/** A `positionId` other than the id of the preceding pass or first test shows that the trainee had moved. */
const reconstructChoices = (plan: BackupV1['plan'], sessions: readonly SessionV1[]): StoredChoice[] => {
  const { initialTestReps: reps, phase, scalePercent, positionId, answeredOfferKeys } = plan
  if (reps === null) return []
  const firstTest = sessions.findLast(session => session.kind === 'initialTest' && getBestSetReps(session) === reps)
  const test = { id: firstTest?.id ?? null, reps }
  const choices: StoredChoice[] = [{ type: 'placement', sequence: (firstTest?.sequence ?? 0) + 1, createdAt: 0, test }]
  let anchor = firstTest
  for (const pass of sessions.filter(({ passed }) => passed)) {
    if (pass.positionId !== anchor?.id) {
      choices.push({ type: 'move', sequence: pass.sequence - 2, createdAt: 0, position: pickPosition(pass) })
    }
    anchor = pass
  }
  const closedSessions = sessions.filter(({ status }) => status !== 'inProgress')
  const endSequence = (closedSessions.at(-1)?.sequence ?? 0) + SEQUENCE_STEP
  if (positionId !== anchor?.id) {
    const firstAtPosition = closedSessions.find(
      session => session.positionId === positionId && session.sequence > (anchor?.sequence ?? 0)
    )
    const sequence = (firstAtPosition?.sequence ?? endSequence) - 2
    choices.push({ type: 'move', sequence, createdAt: 0, position: pickPosition(plan) })
  }
  const lastResult = sessions.findLast(({ status }) => status === 'completed')
  const hasDeclinedAbsence = answeredOfferKeys.includes(`longAbsence:${lastResult?.id}`)
  choices.push({
    type: 'baseline',
    sequence: endSequence - 1,
    // The earliest time at which the offer can have been declined.
    createdAt: hasDeclinedAbsence ? (lastResult?.endedAt ?? 0) + LONG_ABSENCE_DAYS * millisecondsInDay : 0,
    phase,
    hadGoalSet: closedSessions.some(session => getBestSetReps(session) >= GOAL_REPS),
    scalePercent,
    positionId,
    answeredOfferKeys,
  })
  return choices
}

/** Converts a well-formed version 1 backup. The result has yet to pass `findBackupConflict`. */
export const upgradeBackupV1 = ({ plan, settings: { voiceEnabled, ...settings }, ...backup }: BackupV1): Backup => {
  const sessions = backup.sessions.map((session, index) => ({ ...session, sequence: (index + 1) * SEQUENCE_STEP }))
  return {
    ...backup,
    version: 2,
    settings: { ...DEFAULT_SETTINGS, ...settings, speechEnabled: voiceEnabled },
    choices: reconstructChoices(plan, sessions),
    sessions: sessions.map(upgradeSession),
  }
}
