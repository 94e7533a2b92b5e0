import { millisecondsInSecond, secondsInHour } from 'date-fns/constants'
import { match } from 'ts-pattern'
import { z } from 'zod/v3'

import { AppError } from '../app-error'
import { countModeSchema, integerSchema, repsSchema } from '../schemas'
import { settingsSchema } from '../settings/settings'
import {
  canBeCompleted,
  getCountMode,
  getCurrentSet,
  getExpiryTime,
  isOnLastSet,
  setIndexSchema,
  type Session,
} from './session'
import { applySessionEvents, type SessionEvent } from './session.events'

export const REST_EXTENSION_SECONDS = 15
export const MAX_EXTENDED_REST_SECONDS = secondsInHour

/** Commands name their set and carry absolute values, so a repeated or stale command changes nothing. */
export const sessionCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('recordCount'),
    setIndex: setIndexSchema,
    reps: repsSchema,
    countMode: countModeSchema,
  }),
  z.object({ type: z.literal('setCountMode'), setIndex: setIndexSchema, countMode: countModeSchema }),
  z.object({ type: z.literal('finishSet'), setIndex: setIndexSchema, restSeconds: settingsSchema.shape.restSeconds }),
  z.object({ type: z.literal('reopenSet'), setIndex: setIndexSchema }),
  z.object({ type: z.literal('correctSet'), setIndex: setIndexSchema, reps: repsSchema }),
  z.object({
    type: z.literal('extendRest'),
    setIndex: setIndexSchema,
    restSeconds: integerSchema.positive().max(MAX_EXTENDED_REST_SECONDS),
  }),
  z.object({ type: z.literal('skipRest'), setIndex: setIndexSchema }),
  z.object({ type: z.literal('resume') }),
  z.object({ type: z.literal('quit') }),
  z.object({ type: z.literal('checkDeadlines') }),
])

export type SessionCommand = z.infer<typeof sessionCommandSchema>

/** What the passage of time alone has done to a session in progress. */
const decideTimeEvents = (session: Session, now: number): SessionEvent[] => {
  if (session.status !== 'inProgress') return []
  if (now < session.lastActivityAt) return [{ type: 'ClockRewound', occurredAt: now }]
  if (now > getExpiryTime(session, now)) return [{ type: 'SessionExpired', occurredAt: now }]
  if (session.rest && now >= session.rest.endsAt) return [{ type: 'RestElapsed', occurredAt: session.rest.endsAt }]
  return []
}

const decideCorrection = (session: Session, setIndex: number, reps: number, now: number): SessionEvent | null => {
  const set = session.sets[setIndex]
  const isInProgress = session.status === 'inProgress'
  if (!set || (isInProgress && setIndex >= session.currentSetIndex)) {
    throw new AppError('invalidInput', `setIndex ${setIndex} is not a finished set`)
  }
  if (set.actualReps === reps) return null
  const event: SessionEvent = { type: 'SetCorrected', occurredAt: now, setIndex, reps }
  if (session.status === 'completed' && !canBeCompleted(applySessionEvents(session, [event]))) {
    throw new AppError('sessionEmpty', `a completed session of kind "${session.kind}" must keep at least 1 rep`)
  }
  return event
}

const decideFinish = (session: Session, restSeconds: number, occurredAt: number): SessionEvent => {
  if (!isOnLastSet(session)) {
    return { type: 'SetFinished', occurredAt, restEndsAt: occurredAt + restSeconds * millisecondsInSecond }
  }
  return { type: canBeCompleted(session) ? 'SessionCompleted' : 'SessionAbandoned', occurredAt }
}

const decideCommandEvent = (session: Session, command: SessionCommand, occurredAt: number): SessionEvent | null => {
  if (command.type === 'correctSet') return decideCorrection(session, command.setIndex, command.reps, occurredAt)
  if (session.status !== 'inProgress') return null
  const { rest, currentSetIndex } = session
  const currentSet = getCurrentSet(session)
  const expectedSetIndex = command.type === 'reopenSet' ? currentSetIndex - 1 : currentSetIndex
  if ('setIndex' in command && command.setIndex !== expectedSetIndex) return null
  return match(command)
    .returnType<SessionEvent | null>()
    .with({ type: 'recordCount' }, ({ reps, countMode }) =>
      rest || (reps === currentSet.actualReps && countMode === currentSet.countMode)
        ? null
        : { type: 'CountRecorded', occurredAt, reps, countMode }
    )
    .with({ type: 'setCountMode' }, ({ countMode }) =>
      countMode === getCountMode(session) ? null : { type: 'CountModeChanged', occurredAt, countMode }
    )
    .with({ type: 'finishSet' }, ({ restSeconds }) => (rest ? null : decideFinish(session, restSeconds, occurredAt)))
    .with({ type: 'reopenSet' }, () => (currentSet.actualReps === 0 ? { type: 'SetReopened', occurredAt } : null))
    .with({ type: 'extendRest' }, ({ restSeconds }) => {
      if (!rest) return null
      const restEndsAt = rest.startedAt + restSeconds * millisecondsInSecond
      return restEndsAt > rest.endsAt ? { type: 'RestExtended', occurredAt, restEndsAt } : null
    })
    .with({ type: 'skipRest' }, () => rest && { type: 'RestSkipped', occurredAt })
    .with({ type: 'resume' }, () => ({ type: 'SessionResumed', occurredAt }))
    .with({ type: 'quit' }, () => ({ type: 'SessionAbandoned', occurredAt }))
    .with({ type: 'checkDeadlines' }, () => null)
    .exhaustive()
}

/** The session aggregate's only entry point. The workout screen and the API run the same commands through it. */
export const executeSessionCommand = (
  session: Session,
  command: SessionCommand,
  now: number
): { session: Session; events: SessionEvent[] } => {
  const timeEvents = decideTimeEvents(session, now)
  const currentSession = applySessionEvents(session, timeEvents)
  const commandEvent = decideCommandEvent(currentSession, command, now)
  // A repeated command carries its original time, which is no evidence that the clock was set back.
  const isRepeated = !commandEvent && command.type !== 'checkDeadlines' && now < session.lastActivityAt
  if (isRepeated) return { session, events: [] }
  return commandEvent
    ? { session: applySessionEvents(currentSession, [commandEvent]), events: [...timeEvents, commandEvent] }
    : { session: currentSession, events: timeEvents }
}
