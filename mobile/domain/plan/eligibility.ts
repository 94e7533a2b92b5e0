import { AppError } from '../app-error'
import type { SessionKind, TestKind } from '../session/session-kinds'
import { getAvailability, type StartConditions } from './availability'
import type { PlanState } from './plan-state'

export type SessionRequest = 'plan' | 'extraSet' | TestKind

type StartContext = { plan: PlanState; conditions: StartConditions; now: number }

/** The kind of session that `request` starts. Throws an `AppError` when `plan` or `conditions` does not allow it. */
export const resolveSessionKind = (request: SessionRequest, { plan, conditions, now }: StartContext): SessionKind => {
  if (plan.initialTestReps === null) {
    if (request === 'initialTest') return request
    throw new AppError('testRequired', `request "${request}" needs a completed initialTest`)
  }
  if (request === 'initialTest') throw new AppError('testNotDue', 'initialTestReps is already set')
  if (request === 'weekEndTest' && !plan.endedWeek) {
    throw new AppError('testNotDue', 'the last plan session did not end a plan week')
  }
  if (request !== 'plan') return request
  const availability = getAvailability(conditions, now)
  if (availability !== 'ready') {
    const isInCooldown = availability === 'done' || availability === 'restDay'
    throw new AppError(isInCooldown ? 'cooldownActive' : availability, `availability is "${availability}"`)
  }
  return plan.phase === 'maintenance' ? 'maintenance' : 'day'
}
