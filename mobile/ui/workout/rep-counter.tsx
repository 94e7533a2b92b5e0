import { useEffect, useRef, type ReactElement } from 'react'
import { AccessibilityInfo, Platform, Pressable, StyleSheet, type View } from 'react-native'

import { getCurrentSet, isOnLastSet } from '@/mobile/domain/session/session'
import { SPACING } from '@/mobile/theme/tokens'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'
import { isMaxSet } from '@/mobile/ui/components/plan-text'
import { useServices } from '@/mobile/ui/data/services-context'
import { FillBar } from '@/mobile/ui/ds/surfaces'
import { FittedNumeral, Footnote, Numeral } from '@/mobile/ui/ds/typography'

import { selectRepCount, selectTargetReps, type WorkoutState } from './state/workout-store'
import { useWorkoutController, useWorkoutState } from './workout-context'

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

/** The only component that renders on every rep. */
const CountFigure = (): ReactElement => {
  const repCount = useWorkoutState(selectRepCount)
  const targetReps = useWorkoutState(selectTargetReps)
  const isReached = repCount >= targetReps
  return (
    <>
      <FittedNumeral
        testID="rep-count"
        aria-live="polite"
        text={String(repCount)}
        color={isReached ? 'success' : 'text'}
      />
      <FillBar fraction={repCount / targetReps} color={isReached ? 'success' : 'accentGraphic'} height={20} />
    </>
  )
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
  const counterRef = useRef<View>(null)
  useRepAnnouncements()
  useEffect(() => {
    if (!counterRef.current) return
    if (Platform.OS === 'web') counterRef.current.focus()
    else AccessibilityInfo.sendAccessibilityEvent(counterRef.current, 'focus')
  }, [])
  return (
    <Pressable
      ref={counterRef}
      testID="rep-counter"
      role="button"
      onPress={isHeldOnChest ? null : recordTap}
      style={styles.counter}
    >
      <CountFigure />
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
