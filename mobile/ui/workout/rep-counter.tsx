import { useEffect, type ReactElement } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getCurrentSet, isOnLastSet } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { usePalette } from '@/mobile/theme/palette-context'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'
import { useServices } from '@/mobile/ui/data/services-context'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { BarTrack } from '@/mobile/ui/ds/surfaces'
import { FittedNumeral, Footnote, Numeral } from '@/mobile/ui/ds/typography'
import { selectCountMode, selectRepCount, selectRepsToBeat, type WorkoutState } from '@/mobile/workout/workout-state'

import { selectIsRecordBeaten, selectIsTargetReached } from './counter-selectors'
import { formatHeardText } from './heard-text'
import { TouchSurface } from './touch-surface'
import { useRepMotion } from './use-rep-motion'
import { useWorkout, useWorkoutState } from './workout-context'

/** Null for a set whose only target is the number to beat. */
const selectTargetText = (state: WorkoutState): string | null => {
  const { session } = state
  if (getKindRules(session).setFormat === 'open') return selectRepsToBeat(state) === null ? 'Your max' : null
  const { targetReps } = getCurrentSet(session)
  return isOnLastSet(session) && targetReps < GOAL_REPS ? `Max ${targetReps}+` : `Target ${targetReps}`
}

const selectHint = (state: WorkoutState): string => {
  const { waitingHint, trackingHint } = COUNT_MODE_CONTENT[selectCountMode(state)]
  const { isTracking, heardText } = state.source
  if (state.isPaused) return 'Not counting'
  if (state.isFinishImminent) return 'Keep going, or the set ends'
  if (isTracking && heardText) return formatHeardText(heardText)
  if (selectIsTargetReached(state)) return isOnLastSet(state.session) ? 'Keep going if you can' : 'Target reached'
  return isTracking ? trackingHint : waitingHint
}

/** The only component that renders in a rep's frame. `useRepMotion` starts in the next. */
const CountDigits = (): string => String(useWorkoutState(selectRepCount))

const RecordLabel = ({ isOnlyTarget }: { isOnlyTarget: boolean }): ReactElement | null => {
  const repsToBeat = useWorkoutState(selectRepsToBeat)
  const isBeaten = useWorkoutState(selectIsRecordBeaten)
  if (repsToBeat === null) return null
  const color = isOnlyTarget ? 'accentText' : 'textMuted'
  return (
    <Numeral color={isBeaten ? 'success' : color} style={isOnlyTarget ? styles.target : styles.record}>
      {isBeaten ? 'New record' : `Beat ${repsToBeat}`}
    </Numeral>
  )
}

const CounterHint = (): ReactElement => (
  <Footnote isCentered style={styles.hint}>
    {useWorkoutState(selectHint)}
  </Footnote>
)

/** iOS has no live regions, so each rep is announced explicitly there. */
const useRepAnnouncements = (): void => {
  const { screenReader } = useServices()
  const { store } = useWorkout()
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

/** Counts as each finger lands. A screen reader names it by its content: the count, the target and the hint. */
export const RepCounter = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const isTargetReached = useWorkoutState(selectIsTargetReached)
  const targetText = useWorkoutState(selectTargetText)
  const digitCount = useWorkoutState(state => String(selectRepCount(state)).length)
  const { numeralScale, targetFraction, flashOpacity } = useRepMotion()
  const flashStyle = { opacity: flashOpacity, backgroundColor: usePalette().success }
  useRepAnnouncements()
  return (
    <TouchSurface
      testID="rep-counter"
      activatesOnTouchDown
      onActivate={() => sendEvent({ type: 'CounterTouched' })}
      style={styles.counter}
    >
      <View style={styles.content}>
        <Animated.View style={[styles.flash, flashStyle]} />
        <Animated.View style={[styles.numeral, { transform: [{ scale: numeralScale }] }]}>
          <FittedNumeral
            testID="rep-count"
            accessibilityLiveRegion="polite"
            pattern={'0'.repeat(digitCount)}
            color={isTargetReached ? 'success' : 'text'}
          >
            <CountDigits />
          </FittedNumeral>
        </Animated.View>
        <BarTrack fraction={targetFraction} color={isTargetReached ? 'success' : 'accent'} height={20} />
        <SpreadRow style={styles.targets}>
          {targetText !== null && (
            <Numeral color={isTargetReached ? 'success' : 'accentText'} style={styles.target}>
              {targetText}
            </Numeral>
          )}
          <RecordLabel isOnlyTarget={targetText === null} />
        </SpreadRow>
        <CounterHint />
      </View>
    </TouchSurface>
  )
}

const styles = StyleSheet.create({
  counter: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { flex: 1, paddingHorizontal: SPACING.xl },
  flash: {
    position: 'absolute',
    top: 0,
    bottom: -SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  numeral: { flex: 1 },
  targets: { marginTop: SPACING.sm, alignItems: 'baseline', justifyContent: 'center', columnGap: SPACING.lg },
  target: TEXT_SIZES.large,
  record: TEXT_SIZES.heading,
  hint: { flexShrink: 0 },
})
