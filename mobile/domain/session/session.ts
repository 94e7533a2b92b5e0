import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants'
import { z } from 'zod/v3'

import { getElementAt, sumValues } from '../arrays'
import { MAX_REPS_PER_SET, type CountMode } from '../counting/rep-counter'
import { EFFORTS } from '../plan/fitted-sets'
import { isGoalDay, pickPosition, positionSchema } from '../plan/plan'
import { getAssignedSets, type PlanState } from '../plan/plan-state'
import { countModeSchema, idSchema, integerSchema, localDateSchema, repsSchema, timeSchema } from '../schemas'
import { toLocalDate } from '../time/local-date'
import { getKindRules, SESSION_KINDS, SESSION_TYPES, type SessionKind } from './session-kinds'

const RESUME_WINDOW_MS = 2 * millisecondsInHour

/** Only an added or imported workout has more sets than a plan day. */
export const MAX_SETS_PER_SESSION = 100

export const setIndexSchema = integerSchema.min(0).lt(MAX_SETS_PER_SESSION)

const setRecordSchema = z.object({
  id: idSchema,
  /** The minimum of a max set, and 0 for a set with no target. */
  targetReps: repsSchema,
  actualReps: repsSchema,
  countMode: countModeSchema,
  /** The rest after this set. */
  restTakenSeconds: integerSchema.min(0),
})

/** The position, `round`, `sizing` and `estimatedReps` are those of the plan at `startedAt`. */
export const sessionSchema = positionSchema.extend({
  id: idSchema,
  type: z.enum(SESSION_TYPES),
  kind: z.enum(SESSION_KINDS),
  status: z.enum(['inProgress', 'completed', 'abandoned']),
  passed: z.boolean(),
  round: integerSchema.min(1),
  /** Where the targets come from. Only version 1 created `scaled` sessions. */
  sizing: z.enum(['table', 'fitted', 'scaled']),
  /** `Fit.estimatedReps`. Null in a session from version 1, and in one that the app did not count. */
  estimatedReps: z.number().min(0).max(MAX_REPS_PER_SET).nullable(),
  /** The trainee's answer after a pass with fitted sets. */
  effort: z.enum(EFFORTS).nullable(),
  /** Shared by the workouts of one import, and otherwise null. */
  importId: idSchema.nullable(),
  /** The local date at `startedAt`. It never changes with the time zone. */
  localDate: localDateSchema,
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  lastActivityAt: timeSchema,
  /** The latest `lastActivityAt` before the clock was set back, or null when it never was. */
  rewoundFromTime: timeSchema.nullable(),
  /** Duration without time away. */
  activeMs: integerSchema.min(0),
  /** During a rest, the set that follows it. */
  currentSetIndex: setIndexSchema,
  rest: z.object({ startedAt: timeSchema, endsAt: timeSchema }).nullable(),
  sets: z.array(setRecordSchema).min(1).max(MAX_SETS_PER_SESSION),
})

export type Session = z.infer<typeof sessionSchema>
export type SetRecord = z.infer<typeof setRecordSchema>
export type Rest = NonNullable<Session['rest']>

type SessionOptions = { kind: SessionKind; countMode: CountMode; now: number; generateUuid: () => string }

export const createSession = (plan: PlanState, { kind, countMode, now, generateUuid }: SessionOptions): Session => {
  const { type, setFormat } = getKindRules({ kind })
  const targets = setFormat === 'assigned' ? getAssignedSets(plan) : [0]
  return {
    ...pickPosition(plan),
    id: generateUuid(),
    type,
    kind,
    status: 'inProgress',
    passed: false,
    round: plan.round,
    sizing: plan.isFitted ? 'fitted' : 'table',
    estimatedReps: plan.fit.estimatedReps,
    effort: null,
    importId: null,
    localDate: toLocalDate(now),
    startedAt: now,
    endedAt: null,
    lastActivityAt: now,
    rewoundFromTime: null,
    activeMs: 0,
    currentSetIndex: 0,
    rest: null,
    sets: targets.map(targetReps => ({
      id: generateUuid(),
      targetReps,
      actualReps: 0,
      countMode,
      restTakenSeconds: 0,
    })),
  }
}

export const getSetReps = (session: Session): number[] => session.sets.map(({ actualReps }) => actualReps)

export const getSetTargets = (session: Session): number[] => session.sets.map(({ targetReps }) => targetReps)

export const getTotalReps = (session: Session): number => sumValues(getSetReps(session))

/** 0 for a kind whose sets do not count for the best set. */
export const getBestSetReps = (session: Session): number =>
  getKindRules(session).countsForBestSet ? Math.max(...getSetReps(session)) : 0

export const getCurrentSet = (session: Session): SetRecord => getElementAt(session.sets, session.currentSetIndex)

/** The mode that the trainee last chose. A choice applies to the current set and to every later one. */
export const getCountMode = (session: Session): CountMode => getElementAt(session.sets, -1).countMode

export const isSetRunning = ({ status, rest }: Session): boolean => status === 'inProgress' && rest === null

export const isOnLastSet = (session: Session): boolean => session.currentSetIndex === session.sets.length - 1

export const hasReachedTarget = ({ actualReps, targetReps }: SetRecord): boolean => actualReps >= targetReps

export const isCompletedPlanSession = (session: Session): boolean =>
  getKindRules(session).isPlanWorkout && session.status === 'completed'

/** A completed plan session is passed when every set reached its target. No other kind is passed or failed. */
export const isPassedPlanSession = (session: Session): boolean =>
  isCompletedPlanSession(session) && session.sets.every(hasReachedTarget)

/** Only a test can be completed with 0 reps. */
export const canBeCompleted = (session: Session): boolean => getKindRules(session).isTest || getTotalReps(session) > 0

/** The all-out set of fitted sets. Passed or not, it is never repeated. */
export const isRoundEnd = (session: Session): boolean =>
  getKindRules(session).isPlanDay && session.sizing === 'fitted' && isGoalDay(session)

/** A pass with at most one rep to spare in its last set, which does not show how many more were possible. */
export const hasStoppedAtMinimum = ({ passed, sets }: Session): boolean => {
  const { actualReps, targetReps } = getElementAt(sets, -1)
  return passed && actualReps <= targetReps + 1
}

/** The last time at which an unfinished session can be resumed. The correction of a slow clock is not time away. */
export const getExpiryTime = ({ lastActivityAt, rewoundFromTime }: Session, now: number): number => {
  const isClockCorrected = rewoundFromTime !== null && now >= rewoundFromTime
  return (isClockCorrected ? Math.max(rewoundFromTime, lastActivityAt) : lastActivityAt) + RESUME_WINDOW_MS
}

export const getEndTime = (session: Session): number => {
  if (session.endedAt === null) throw new Error(`endedAt is null for a session with status "${session.status}"`)
  return session.endedAt
}

/** Never more than the length of `rest`, even when the clock was set back. */
export const getRemainingRestMs = (rest: Rest, now: number): number =>
  Math.max(0, rest.endsAt - Math.max(now, rest.startedAt))

/** The figure of the countdown, rounded up. */
export const getRemainingRestSeconds = (rest: Rest, now: number): number =>
  Math.ceil(getRemainingRestMs(rest, now) / millisecondsInSecond)
