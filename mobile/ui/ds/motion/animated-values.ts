import { useEffect, useRef, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { DURATIONS_MS } from '@/mobile/theme/tokens'

import { useReducedMotion } from './use-reduced-motion'

type TimingOptions = Partial<Pick<Animated.TimingAnimationConfig, 'duration' | 'delay' | 'easing' | 'useNativeDriver'>>

export const useAnimatedValue = (initialValue: number): Animated.Value =>
  useState(() => new Animated.Value(initialValue))[0]

/** Eases out, by default on the native driver, which animates only transforms and opacity. */
export const createTiming = (
  value: Animated.Value,
  toValue: number,
  { duration = DURATIONS_MS.enter, ...options }: TimingOptions = {}
): Animated.CompositeAnimation =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    isInteraction: false,
    useNativeDriver: true,
    ...options,
  })

type TransitionOptions = { initialValue?: number; durationMs?: number; delayMs?: number }

/** A value that moves from `initialValue` to each new `targetValue`. With reduced motion it jumps there. */
export const useAnimatedTransition = (
  targetValue: number,
  { initialValue = targetValue, durationMs, delayMs = 0 }: TransitionOptions = {}
): Animated.Value => {
  const isMotionReduced = useReducedMotion()
  const startValue = isMotionReduced ? targetValue : initialValue
  const value = useAnimatedValue(startValue)
  /** Null while the value is between two targets. */
  const settledValueRef = useRef<number | null>(startValue)
  useEffect(() => {
    if (settledValueRef.current === targetValue) return
    settledValueRef.current = null
    const timing = isMotionReduced ? { duration: 0 } : { duration: durationMs, delay: delayMs }
    const animation = createTiming(value, targetValue, timing)
    animation.start(({ finished }) => {
      if (finished) settledValueRef.current = targetValue
    })
    return animation.stop
  }, [value, targetValue, isMotionReduced, durationMs, delayMs])
  return value
}
