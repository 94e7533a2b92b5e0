import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { DURATIONS_MS, SPACING } from '@/mobile/theme/tokens'

import { HeroNumeral } from '../typography'
import { createTiming, useAnimatedValue } from './animated-values'
import { useReducedMotion } from './use-reduced-motion'

type CountUpProps = { value: number; initialValue: number }

/** A component of its own, so that a step renders only a string and schedules no layout check. */
const RunningDigits = ({ value, initialValue, onEnd }: CountUpProps & { onEnd: () => void }): string => {
  const animatedValue = useAnimatedValue(initialValue)
  const [shownValue, setShownValue] = useState(initialValue)
  const showStep = useEffectEvent((stepValue: number) => (stepValue === value ? onEnd() : setShownValue(stepValue)))
  useEffect(() => {
    const listenerId = animatedValue.addListener(step => showStep(Math.round(step.value)))
    const animation = createTiming(animatedValue, value, { duration: DURATIONS_MS.grow, useNativeDriver: false })
    animation.start()
    return () => {
      animatedValue.removeListener(listenerId)
      animation.stop()
    }
  }, [animatedValue, value])
  return String(shownValue)
}

/**
 * Counts from `initialValue` to the integer `value` when it mounts. The final text is there from the start, transparent:
 * it fixes the layout, and a screen reader finds only that.
 */
export const CountUp = ({ value, initialValue }: CountUpProps): ReactElement => {
  const isMotionReduced = useReducedMotion()
  const [isCounting, setIsCounting] = useState(!isMotionReduced && value !== initialValue)
  return (
    <View style={styles.container}>
      <HeroNumeral style={isCounting && styles.transparent}>{value}</HeroNumeral>
      {isCounting && (
        <View aria-hidden style={styles.overlay}>
          <HeroNumeral>
            <RunningDigits value={value} initialValue={initialValue} onEnd={() => setIsCounting(false)} />
          </HeroNumeral>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  transparent: { color: 'transparent' },
  // Digits differ in width, so an intermediate value can be wider than the final one.
  overlay: { position: 'absolute', top: 0, left: 0, right: -SPACING.page, pointerEvents: 'none' },
})
