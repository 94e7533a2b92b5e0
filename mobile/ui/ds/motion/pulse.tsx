import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { Animated, type ViewProps } from 'react-native'

import { DURATIONS_MS } from '@/mobile/theme/tokens'

import { createTiming, useAnimatedValue } from './animated-values'
import { useReducedMotion } from './use-reduced-motion'

type PulseControl = { scale: Animated.Value; startPulse: (peakScale: number, durationMs: number) => void }

/** `startPulse` sets `scale` to `peakScale` and eases it back to 1. It does not render the calling component. */
export const usePulse = (): PulseControl => {
  const isMotionReduced = useReducedMotion()
  const scale = useAnimatedValue(1)
  const startPulse = useCallback(
    (peakScale: number, durationMs: number) => {
      if (isMotionReduced) return
      scale.setValue(peakScale)
      createTiming(scale, 1, { duration: durationMs }).start()
    },
    [isMotionReduced, scale]
  )
  return { scale, startPulse }
}

type PulseProps = ViewProps & { trigger: unknown; peakScale: number }

/** Pulses once whenever `trigger` changes, and not when it mounts. */
export const Pulse = ({ trigger, peakScale, style, ...viewProps }: PulseProps): ReactElement => {
  const { scale, startPulse } = usePulse()
  const previousTriggerRef = useRef(trigger)
  useEffect(() => {
    if (previousTriggerRef.current !== trigger) startPulse(peakScale, DURATIONS_MS.enter)
    previousTriggerRef.current = trigger
  }, [trigger, peakScale, startPulse])
  return <Animated.View {...viewProps} style={[style, { transform: [{ scale }] }]} />
}
