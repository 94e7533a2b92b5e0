import type { Session } from './session'
import { getKindRules } from './session-kinds'

type LoggedSessionFields = Pick<Session, 'id' | 'localDate' | 'startedAt' | 'importId'> & {
  kind: 'added' | 'imported'
  setReps: readonly number[]
}

/** A completed workout that the app did not count. It has no duration, and nothing reads its plan position. */
export const createLoggedSession = (
  { setReps, ...fields }: LoggedSessionFields,
  generateUuid: () => string
): Session => ({
  ...fields,
  column: 1,
  week: 1,
  day: 1,
  round: 1,
  sizing: 'table',
  estimatedReps: null,
  effort: null,
  type: getKindRules(fields).type,
  status: 'completed',
  passed: false,
  endedAt: fields.startedAt,
  lastActivityAt: fields.startedAt,
  rewoundFromTime: null,
  activeMs: 0,
  currentSetIndex: setReps.length - 1,
  rest: null,
  sets: setReps.map(actualReps => ({
    id: generateUuid(),
    targetReps: 0,
    actualReps,
    countMode: 'tap',
    restTakenSeconds: 0,
  })),
})
