import type { CoachEvent } from '../coach/decide-feedback'
import { mergeChanges } from '../runtime/devices'
import type { Effect, EventContext } from '../runtime/messages'
import type { WorkoutState } from '../workout-state'

/** The partial result of reducing one event. Each function of the reducer takes one and returns the next. */
export type Step = {
  state: WorkoutState
  context: EventContext
  coachEvents: readonly CoachEvent[]
  effects: readonly Effect[]
}

export const updateState = (step: Step, changes: Partial<WorkoutState>): Step => {
  const state = mergeChanges(step.state, changes)
  return state === step.state ? step : { ...step, state }
}

export const notifyCoach = (step: Step, event: CoachEvent): Step => ({
  ...step,
  coachEvents: [...step.coachEvents, event],
})

export const addEffect = (step: Step, effect: Effect): Step => ({ ...step, effects: [...step.effects, effect] })
