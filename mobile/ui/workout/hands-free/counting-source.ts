import type { RepCounter } from '@/mobile/domain/counting/rep-counter'
import type { Services } from '@/mobile/services/services'

import type { WorkoutController } from '../state/workout-controller'
import { selectIsSetRunning, selectRepCount, type WorkoutState } from '../state/workout-store'

export type SourceServices = Pick<Services, 'accelerometer' | 'speechRecognizer'>

type SourceContext = {
  controller: WorkoutController
  services: SourceServices
  /** Called whenever the hardware reports, also with an unchanged value. */
  reportTracking: (isTracking: boolean) => void
}

/** One hands-free mode: it connects a device service to its counter for the length of one set. */
export type CountingSource = {
  /** `isAwaitingPermission` is true from the first start until the hardware reports. */
  isNeeded: (state: WorkoutState, isAwaitingPermission: boolean) => boolean
  /** Spoken when counting first becomes possible. */
  readyText: string | null
  /** Returns a function that releases the hardware. */
  startCounting: (context: SourceContext) => () => void
}

/**
 * Returns a function that feeds `counter`, which must start at 0, and returns the set's new count. The counter
 * continues from the count on screen, and its reps during a rest are dropped.
 */
export const connectCounter = <Input>(
  counter: RepCounter<Input>,
  { store }: WorkoutController
): ((input: Input) => number) => {
  let counterValue = 0
  let wasResting = false
  return input => {
    const shownCount = selectRepCount(store.getState())
    const isSetRunning = selectIsSetRunning(store.getState())
    // At the start of the set, this also discards a movement that began during the rest.
    if (shownCount !== counterValue || (wasResting && isSetRunning)) counter.setRepCount(shownCount)
    wasResting = !isSetRunning
    counterValue = counter.processInput(input)
    return isSetRunning ? counterValue : shownCount
  }
}
