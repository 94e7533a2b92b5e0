import { getAutoFinishDelays } from '@/mobile/domain/session/auto-finish'

import type { WorkoutController } from '../state/workout-controller'
import { selectIsSetRunning, selectRepCount } from '../state/workout-store'

/** Ends hands-free sets by themselves. Returns a function that stops it. */
export const startAutoFinishTimer = ({ store, feedback, finishSet }: WorkoutController): (() => void) => {
  let timers: ReturnType<typeof setTimeout>[] = []
  let timerKey: string | null = null
  // Without a new rep, a set that was reopened at its target would end again at once.
  let hasCountedRep = false

  const warnTrainee = (): void => {
    store.setState({ isFinishImminent: true })
    feedback.playCue('warning')
    void feedback.speakText('Keep going, or the set ends.')
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const repCount = selectRepCount(state)
    const isSameSet = selectIsSetRunning(state) && selectIsSetRunning(previous)
    hasCountedRep = isSameSet && (hasCountedRep || repCount > selectRepCount(previous))
    const isArmed = hasCountedRep && state.countMode !== 'tap' && state.isInForeground
    const delays = isArmed ? getAutoFinishDelays(state.session, state) : null
    const key = delays && `${repCount}:${delays.finishDelayMs}`
    if (key === timerKey) return
    timerKey = key
    timers.forEach(clearTimeout)
    timers = delays ? [setTimeout(finishSet, delays.finishDelayMs)] : []
    if (delays?.warningDelayMs) timers.push(setTimeout(warnTrainee, delays.warningDelayMs))
    if (state.isFinishImminent) store.setState({ isFinishImminent: false })
  })

  return () => {
    unsubscribe()
    timers.forEach(clearTimeout)
  }
}
