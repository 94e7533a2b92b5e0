import { clampReps } from '@/mobile/domain/counting/rep-counter'
import { isTapAccepted } from '@/mobile/domain/counting/tap-debounce'
import type { SessionCommand } from '@/mobile/domain/session/session.commands'

import type { Visibility } from '../runtime/messages'
import { selectCountMode, selectIsTouchLocked, selectRepCount, type WorkoutDialog } from '../workout-state'
import { resetAutoFinish } from './idle-steps'
import { recordCount, runCommand } from './session-steps'
import { addEffect, notifyCoach, updateState, type Step } from './step'

const RELOCK_DELAY_MS = 6000

export const resumeFromPause = (step: Step): Step => (step.state.isPaused ? runCommand(step, { type: 'resume' }) : step)

export const changeVisibility = (step: Step, visibility: Visibility): Step => {
  if (visibility === step.state.visibility) return step
  const changed = updateState(step, { visibility })
  // Timers stop in the background, so pending writes are sent at once.
  return visibility === 'foreground'
    ? runCommand(changed, { type: 'resume' })
    : addEffect(changed, { type: 'flushWrites' })
}

export const touchCounter = (step: Step): Step => {
  const { state, context } = step
  if (!isTapAccepted(state.lastTapTime, context.monotonicTime)) return step
  const touched = updateState(step, { lastTapTime: context.monotonicTime })
  if (state.isPaused) return resumeFromPause(touched)
  const countMode = selectCountMode(state)
  if (countMode === 'motion' || (countMode === 'camera' && state.isPlacingPhone)) return step
  return recordCount(touched, clampReps(selectRepCount(state) + 1))
}

/** Exploring the screen with a screen reader takes longer than any timeout, so then only a rep restores the lock. */
const scheduleRelock = (step: Step): Step => {
  const { monotonicTime, isScreenReaderEnabled } = step.context
  return updateState(step, { relockTime: isScreenReaderEnabled ? Infinity : monotonicTime + RELOCK_DELAY_MS })
}

export const unlockTouch = (step: Step): Step => {
  const unlocked = resetAutoFinish(scheduleRelock(resumeFromPause(step)))
  return notifyCoach(unlocked, { type: 'Unlocked' })
}

export const postponeRelock = (step: Step): Step => (step.state.relockTime === null ? step : scheduleRelock(step))

export const checkRelock = (step: Step): Step => {
  const { relockTime, dialog } = step.state
  const isDue = relockTime !== null && dialog === null && step.context.monotonicTime >= relockTime
  return isDue ? updateState(step, { relockTime: null }) : step
}

export const openDialog = (step: Step, dialog: WorkoutDialog): Step =>
  selectIsTouchLocked(step.state) ? step : updateState(step, { dialog })

export const closeDialog = (step: Step): Step => postponeRelock(updateState(step, { dialog: null }))

/** Closes the dialog of a finished set, and runs the command that `createCommand` builds for that set. */
export const changeFinishedSet = (step: Step, createCommand: (setIndex: number) => SessionCommand): Step => {
  const { dialog } = step.state
  return dialog?.type === 'changeSet' ? runCommand(closeDialog(step), createCommand(dialog.setIndex)) : step
}
