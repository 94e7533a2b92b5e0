import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants'
import { match } from 'ts-pattern'

import type { CountMode } from '../counting/rep-counter'
import { isPassedPlanSession, type Session, type SetRecord } from './session'

/** Outside a rest, a longer gap between two activities is time away. */
const MAX_IDLE_MS = 5 * millisecondsInMinute

export type SessionEvent = { occurredAt: number } & (
  | { type: 'CountRecorded'; reps: number; countMode: CountMode }
  | { type: 'CountModeChanged'; countMode: CountMode }
  | { type: 'SetFinished'; restEndsAt: number }
  | { type: 'SetReopened' }
  | { type: 'SetCorrected'; setIndex: number; reps: number }
  | { type: 'RestExtended'; restEndsAt: number }
  | { type: 'RestSkipped' }
  | { type: 'RestElapsed' }
  | { type: 'ClockRewound' }
  | { type: 'SessionResumed' }
  | { type: 'SessionCompleted' }
  | { type: 'SessionAbandoned' }
  | { type: 'SessionExpired' }
)

const updateSet = (session: Session, setIndex: number, changes: Partial<SetRecord>): Session => ({
  ...session,
  sets: session.sets.map((set, index) => (index === setIndex ? { ...set, ...changes } : set)),
})

const recordActivity = (session: Session, time: number, maxIdleMs = MAX_IDLE_MS): Session => {
  const gapMs = Math.max(0, time - session.lastActivityAt)
  const isTimeAway = session.rest === null && gapMs > maxIdleMs
  return { ...session, lastActivityAt: time, activeMs: session.activeMs + (isTimeAway ? 0 : gapMs) }
}

const endRest = (session: Session, time: number): Session => {
  const restTakenSeconds = Math.round((time - (session.rest?.startedAt ?? time)) / millisecondsInSecond)
  return { ...updateSet(recordActivity(session, time), session.currentSetIndex - 1, { restTakenSeconds }), rest: null }
}

const shiftTimes = (session: Session, offsetMs: number): Session => ({
  ...session,
  rewoundFromTime: Math.max(session.rewoundFromTime ?? 0, session.lastActivityAt),
  lastActivityAt: session.lastActivityAt + offsetMs,
  rest: session.rest && { startedAt: session.rest.startedAt + offsetMs, endsAt: session.rest.endsAt + offsetMs },
})

const updatePassed = (session: Session): Session => ({ ...session, passed: isPassedPlanSession(session) })

const closeSession = (session: Session, status: Session['status']): Session =>
  updatePassed({ ...session, status, rest: null, endedAt: Math.max(session.startedAt, session.lastActivityAt) })

/** Drops the sets that were never started. */
const abandonSession = (session: Session): Session => {
  const setCount = Math.max(1, session.currentSetIndex, session.sets.findLastIndex(set => set.actualReps > 0) + 1)
  return closeSession({ ...session, sets: session.sets.slice(0, setCount), currentSetIndex: setCount - 1 }, 'abandoned')
}

const applySessionEvent = (session: Session, event: SessionEvent): Session => {
  const { occurredAt } = event
  const { currentSetIndex, rest } = session
  const activeSession = session.status === 'inProgress' ? recordActivity(session, occurredAt) : session
  return match(event)
    .returnType<Session>()
    .with({ type: 'CountRecorded' }, ({ reps, countMode }) =>
      updateSet(activeSession, currentSetIndex, { actualReps: reps, countMode })
    )
    .with({ type: 'CountModeChanged' }, ({ countMode }) => ({
      ...activeSession,
      sets: session.sets.map((set, index) => (index < currentSetIndex ? set : { ...set, countMode })),
    }))
    .with({ type: 'SetFinished' }, ({ restEndsAt }) => ({
      ...activeSession,
      currentSetIndex: currentSetIndex + 1,
      rest: { startedAt: occurredAt, endsAt: restEndsAt },
    }))
    .with({ type: 'SetReopened' }, () => ({ ...activeSession, currentSetIndex: currentSetIndex - 1, rest: null }))
    .with({ type: 'SetCorrected' }, ({ setIndex, reps }) =>
      updatePassed(updateSet(activeSession, setIndex, { actualReps: reps }))
    )
    .with({ type: 'RestExtended' }, ({ restEndsAt }) => ({
      ...activeSession,
      rest: rest && { ...rest, endsAt: restEndsAt },
    }))
    .with({ type: 'RestSkipped' }, { type: 'RestElapsed' }, () => endRest(session, occurredAt))
    .with({ type: 'ClockRewound' }, () => shiftTimes(session, occurredAt - session.lastActivityAt))
    .with({ type: 'SessionResumed' }, () => recordActivity(session, occurredAt, 0))
    .with({ type: 'SessionCompleted' }, () => closeSession(activeSession, 'completed'))
    .with({ type: 'SessionAbandoned' }, () => abandonSession(activeSession))
    .with({ type: 'SessionExpired' }, () => abandonSession(session))
    .exhaustive()
}

export const applySessionEvents = (session: Session, events: readonly SessionEvent[]): Session =>
  events.reduce(applySessionEvent, session)
