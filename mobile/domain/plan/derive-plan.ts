import { match } from 'ts-pattern'

import { getBestSetReps, getEndTime, getSetReps, getSetTargets, isRoundEnd, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import { COOLDOWN_DURATION_MS } from './cooldown'
import { fitAfterPass, type Attempt } from './fitted-sets'
import { DAYS_PER_WEEK, getNextPosition, GOAL_REPS, isGoalDay, pickPosition } from './plan'
import { getTestId, type StoredChoice } from './plan-choice'
import { INITIAL_PLAN, type PlanState } from './plan-state'
import { applyPlanEvents, getNextRound, type DayAfterPass, type PlanEvent } from './plan.events'
import { isPartialPass } from './version-1'

type SequencedSession = Session & { sequence: number }

/** Sessions and choices share one `sequence`. The order within each array does not matter. */
export type PlanHistory = { sessions: readonly SequencedSession[]; choices: readonly StoredChoice[] }

const toAttempt = (session: Session): Attempt => ({ targets: getSetTargets(session), setReps: getSetReps(session) })

const getDayAfterPass = (session: Session): DayAfterPass => {
  const { id: sessionId, column, week, day, round } = session
  const sameDay = { ...pickPosition(session), round, endedWeek: null }
  if (isPartialPass(session)) return sameDay
  if (isGoalDay(session)) {
    const reps = getBestSetReps(session)
    return reps < GOAL_REPS ? { ...sameDay, ...getNextRound(round, reps) } : sameDay
  }
  return { ...getNextPosition(session), round, endedWeek: day === DAYS_PER_WEEK ? { sessionId, week, column } : null }
}

/** Reads nothing but `session`, so no change to an earlier record moves the plan after this pass. */
const createPassEvent = (session: SequencedSession): PlanEvent => ({
  type: 'SessionPassed',
  sequence: session.sequence,
  outcome: {
    isFitted: session.sizing === 'fitted' || isPartialPass(session),
    fit: fitAfterPass(toAttempt(session), session.estimatedReps, session.effort ?? 'right'),
    cooldownEndsAt: getEndTime(session) + COOLDOWN_DURATION_MS,
    ...(getKindRules(session).isPlanDay && getDayAfterPass(session)),
  },
})

const createResultEvent = (session: SequencedSession): PlanEvent | null => {
  const { id, sequence, kind } = session
  const reps = getBestSetReps(session)
  return match(getKindRules(session).type)
    .returnType<PlanEvent | null>()
    .with('plan', () =>
      session.passed
        ? createPassEvent(session)
        : {
            type: 'SessionFailed',
            sequence,
            position: session,
            isRoundEnd: isRoundEnd(session),
            attempt: toAttempt(session),
          }
    )
    .with('test', () => ({ type: 'TestTaken', test: { id, sequence, kind, reps } }))
    .with('extra', () => ({ type: 'ExtraSetDone', reps }))
    .with('logged', () => null)
    .exhaustive()
}

/** A `startedAt` after `now` comes from a wrong clock, so it gives no `TimePassed` event. */
export const listSessionEvents = (session: SequencedSession, now: number): PlanEvent[] => {
  if (session.status === 'inProgress') return []
  const goalEvents: PlanEvent[] = getBestSetReps(session) >= GOAL_REPS ? [{ type: 'GoalReached' }] : []
  const resultEvent = session.status === 'completed' ? createResultEvent(session) : null
  if (!resultEvent) return goalEvents
  const timeEvents: PlanEvent[] = session.startedAt <= now ? [{ type: 'TimePassed', time: session.startedAt }] : []
  return [
    ...timeEvents,
    resultEvent,
    { type: 'SessionEnded', sessionId: session.id, endedAt: getEndTime(session) },
    ...goalEvents,
  ]
}

/** `testReps` is the present result of the test on which `choice` was made, and undefined when there is no such test. */
export const listChoiceEvents = (choice: StoredChoice, testReps: number | undefined): PlanEvent[] => {
  if (choice.type === 'placement') return [{ type: 'TraineePlaced', testReps: testReps ?? choice.test.reps }]
  if ('test' in choice && choice.test?.reps !== testReps) return []
  const { sequence, createdAt } = choice
  const offerKeys = 'offerKey' in choice && choice.offerKey ? [choice.offerKey] : []
  const events = match(choice)
    .returnType<PlanEvent[]>()
    .with({ type: 'move' }, ({ position }) => [{ type: 'PositionChosen', sequence, position }])
    .with({ type: 'fit' }, ({ isFitted }) => [{ type: 'SizingChosen', sequence, isFitted }])
    .with({ type: 'maintain' }, () => [{ type: 'MaintenanceStarted', sequence }])
    .with({ type: 'keep' }, () => [])
    .with({ type: 'reset' }, () => [{ type: 'PlanReset', sequence }])
    .with({ type: 'baseline' }, baseline => [{ type: 'BaselineAdopted', baseline }])
    .exhaustive()
  return [...events, { type: 'ChoiceMade', createdAt, offerKeys }]
}

/** The plan that `history` gives. Records apply in creation order; `now` only measures a break. */
export const derivePlan = ({ sessions, choices }: PlanHistory, now: number): PlanState => {
  const repsById = new Map<string | null, number>(sessions.map(session => [session.id, getBestSetReps(session)]))
  const events = [...sessions, ...choices]
    .sort((first, second) => first.sequence - second.sequence)
    .flatMap(record =>
      'sets' in record ? listSessionEvents(record, now) : listChoiceEvents(record, repsById.get(getTestId(record)))
    )
  return applyPlanEvents(INITIAL_PLAN, [...events, { type: 'TimePassed', time: now }])
}
