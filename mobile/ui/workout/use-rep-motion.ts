import { useEffect } from 'react'
import { Easing, type Animated } from 'react-native'

import { DURATIONS_MS } from '@/mobile/theme/tokens'
import { createTiming, useAnimatedValue, usePulse, useReducedMotion } from '@/mobile/ui/ds/motion'
import { runAfterFrame } from '@/mobile/workout/runtime/run-after-frame'
import {
  selectIsRecordBeaten,
  selectIsTargetReached,
  selectRepCount,
  selectTargetFraction,
  type WorkoutState,
} from '@/mobile/workout/workout-state'

import { useWorkout } from './workout-context'

const REP_PEAK_SCALE = 1.04
const TARGET_PEAK_SCALE = 1.11
const FLASH_OPACITY = 0.3
const THRESHOLD_SELECTORS = [selectIsTargetReached, selectIsRecordBeaten]

type RepMotion = Record<'numeralScale' | 'targetFraction' | 'flashOpacity', Animated.Value>

/** The counter's animations. Each starts after the frame that paints the rep, and none renders the counter. */
export const useRepMotion = (): RepMotion => {
  const { store } = useWorkout()
  const isMotionReduced = useReducedMotion()
  const { scale: numeralScale, startPulse } = usePulse()
  const targetFraction = useAnimatedValue(selectTargetFraction(store.getState()))
  const flashOpacity = useAnimatedValue(0)

  useEffect(() => {
    const animateChange = (state: WorkoutState, previous: WorkoutState): void => {
      if (isMotionReduced) return targetFraction.setValue(selectTargetFraction(state))
      if (selectTargetFraction(state) !== selectTargetFraction(previous)) {
        createTiming(targetFraction, selectTargetFraction(state), { duration: DURATIONS_MS.rep }).start()
      }
      if (THRESHOLD_SELECTORS.some(selectIsPassed => selectIsPassed(state) && !selectIsPassed(previous))) {
        startPulse(TARGET_PEAK_SCALE, DURATIONS_MS.enter)
        flashOpacity.setValue(FLASH_OPACITY)
        createTiming(flashOpacity, 0, { easing: Easing.linear }).start()
      } else if (selectRepCount(state) > selectRepCount(previous)) startPulse(REP_PEAK_SCALE, DURATIONS_MS.rep)
    }
    return store.subscribe((state, previous) => {
      if (state.session !== previous.session) runAfterFrame(() => animateChange(state, previous))
    })
  }, [flashOpacity, isMotionReduced, startPulse, store, targetFraction])

  return { numeralScale, targetFraction, flashOpacity }
}
