import { useEffect, useRef, useState, type ReactElement } from 'react'
import { AccessibilityInfo, Platform, Pressable, StyleSheet, type View } from 'react-native'

import { getCurrentSet, isOnLastSet } from '@/mobile/domain/session/session'
import { SPACING } from '@/mobile/theme/tokens'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'
import { isMaxSet } from '@/mobile/ui/components/plan-text'
import { useServices } from '@/mobile/ui/data/services-context'
import { usePressGuard } from '@/mobile/ui/ds/press-guard'
import { FillBar } from '@/mobile/ui/ds/surfaces'
import { FittedNumeral, Footnote, Numeral } from '@/mobile/ui/ds/typography'

import { useWorkoutController, useWorkoutState } from './controller-context'
import { runAfterFrame } from './state/run-after-frame'
import { selectRepCount, selectTargetReps, type WorkoutState } from './state/workout-store'

const selectIsTargetReached = (state: WorkoutState): boolean => selectRepCount(state) >= selectTargetReps(state)

const selectTargetText = ({ session }: WorkoutState): string => {
  if (session.type === 'test') return 'Your max'
  const { targetReps } = getCurrentSet(session)
  return isMaxSet(session.currentSetIndex, session.sets.length) ? `Max ${targetReps}+` : `Target ${targetReps}`
}

const selectHint = (state: WorkoutState): string => {
  const { waitingHint, trackingHint } = COUNT_MODE_CONTENT[state.countMode]
  if (state.isFinishImminent) return 'Keep going, or the set ends'
  if (selectIsTargetReached(state)) return isOnLastSet(state.session) ? 'Keep going if you can' : 'Target reached'
  return state.isTracking ? trackingHint : waitingHint
}

const selectTargetFraction = (state: WorkoutState): number =>
  Math.min(1, selectRepCount(state) / selectTargetReps(state))

/** The only component that renders in a rep's frame. `TargetBar` follows in the next. */
const CountDigits = (): string => String(useWorkoutState(selectRepCount))

const TargetBar = (): ReactElement => {
  const { store } = useWorkoutController()
  const [fraction, setFraction] = useState(() => selectTargetFraction(store.getState()))
  useEffect(
    () => store.subscribe(() => runAfterFrame(() => setFraction(selectTargetFraction(store.getState())))),
    [store]
  )
  return <FillBar fraction={fraction} color={fraction < 1 ? 'accentGraphic' : 'success'} height={20} />
}

/** iOS has no live regions, so each rep is announced explicitly there. */
const useRepAnnouncements = (): void => {
  const { screenReader } = useServices()
  const { store } = useWorkoutController()
  useEffect(() => {
    if (Platform.OS !== 'ios') return
    return store.subscribe((state, previous) => {
      const isSameSet = state.session.currentSetIndex === previous.session.currentSetIndex
      if (isSameSet && selectRepCount(state) !== selectRepCount(previous) && screenReader.isEnabled()) {
        screenReader.announceText(String(selectRepCount(state)))
      }
    })
  }, [screenReader, store])
}

/** A screen reader names it by its content: the count, the target and the hint. */
export const RepCounter = (): ReactElement => {
  const { recordTap } = useWorkoutController()
  const isHeldOnChest = useWorkoutState(({ countMode }) => countMode === 'motion')
  const isTargetReached = useWorkoutState(selectIsTargetReached)
  const countPattern = useWorkoutState(state => '0'.repeat(String(selectRepCount(state)).length))
  const counterRef = useRef<View>(null)
  const { isGuarded, acceptPress } = usePressGuard(counterRef)
  useRepAnnouncements()
  useEffect(() => {
    const counter = counterRef.current
    if (!counter || isGuarded) return
    if (Platform.OS === 'web') counter.focus()
    else AccessibilityInfo.sendAccessibilityEvent(counter, 'focus')
  }, [isGuarded])
  return (
    <Pressable
      ref={counterRef}
      testID="rep-counter"
      role="button"
      disabled={isGuarded}
      onPress={isHeldOnChest ? null : () => acceptPress() && recordTap()}
      style={styles.counter}
    >
      <FittedNumeral
        testID="rep-count"
        accessibilityLiveRegion="polite"
        pattern={countPattern}
        color={isTargetReached ? 'success' : 'text'}
      >
        <CountDigits />
      </FittedNumeral>
      <TargetBar />
      <Numeral isCentered color={isTargetReached ? 'success' : 'accentText'} style={styles.target}>
        {useWorkoutState(selectTargetText)}
      </Numeral>
      <Footnote isCentered style={styles.hint}>
        {useWorkoutState(selectHint)}
      </Footnote>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  counter: { flex: 1, paddingHorizontal: SPACING.xl, userSelect: 'none', outlineStyle: 'solid', outlineWidth: 0 },
  target: { flexShrink: 0, marginTop: SPACING.sm, fontSize: 32, lineHeight: 39 },
  hint: { flexShrink: 0 },
})
