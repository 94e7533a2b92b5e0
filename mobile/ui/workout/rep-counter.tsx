import { t } from '@lingui/core/macro'
import { useEffect, type ReactElement } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { match } from 'ts-pattern'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { isOnLastSet } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatRecognizedText } from '@/mobile/text/voice-text'
import { usePalette } from '@/mobile/theme/palette-context'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { getCountModeContents } from '@/mobile/ui/components/count-mode/count-modes'
import { useServices } from '@/mobile/ui/data/services-context'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { BarTrack } from '@/mobile/ui/ds/surfaces'
import { FittedNumeral, Footnote, Numeral } from '@/mobile/ui/ds/typography'
import {
  selectCountMode,
  selectIsRecordBeaten,
  selectIsTargetReached,
  selectRepCount,
  selectRepsToBeat,
  selectTargetReps,
  type WorkoutState,
} from '@/mobile/workout/workout-state'

import { TouchSurface } from './touch-surface'
import { useRepMotion } from './use-rep-motion'
import { useWorkout, useWorkoutState } from './workout-context'

// Selectors run in every rep's frame, so they return codes and the components format the texts.

const selectTargetKind = (state: WorkoutState): 'recordOnly' | 'open' | 'minimum' | 'exact' => {
  const { session } = state
  if (getKindRules(session).setFormat === 'open') return selectRepsToBeat(state) === null ? 'open' : 'recordOnly'
  return isOnLastSet(session) && selectTargetReps(state) < GOAL_REPS ? 'minimum' : 'exact'
}

/** Null for a set whose only target is the number to beat. */
const useTargetText = (): string | null => {
  const targetReps = useWorkoutState(selectTargetReps)
  return match(useWorkoutState(selectTargetKind))
    .with('recordOnly', () => null)
    .with('open', () =>
      t({ message: 'Your max', comment: 'Under the counter: do as many as you can. At most 14 characters.' })
    )
    .with('minimum', () => t({ message: `Max ${targetReps}+`, comment: 'As many as you can, and at least this many.' }))
    .with('exact', () => t`Target ${targetReps}`)
    .exhaustive()
}

type Hint =
  'paused' | 'finishImminent' | 'recognizedText' | 'minimumReached' | 'targetReached' | 'trackingHint' | 'waitingHint'

const selectHint = (state: WorkoutState): Hint => {
  const { isTracking, recognizedText } = state.source
  if (state.isPaused) return 'paused'
  if (state.isFinishImminent) return 'finishImminent'
  if (isTracking && recognizedText) return 'recognizedText'
  if (selectIsTargetReached(state)) return isOnLastSet(state.session) ? 'minimumReached' : 'targetReached'
  return isTracking ? 'trackingHint' : 'waitingHint'
}

const useHintText = (): string => {
  const countMode = useWorkoutState(selectCountMode)
  const recognizedText = useWorkoutState(({ source }) => source.recognizedText)
  return match(useWorkoutState(selectHint))
    .with('paused', () => t`Not counting`)
    .with('finishImminent', () => t`Keep going, or the set ends`)
    .with('recognizedText', () => formatRecognizedText(recognizedText))
    .with('minimumReached', () => t`Keep going if you can`)
    .with('targetReached', () => t`Target reached`)
    .otherwise(modeHint => getCountModeContents()[countMode][modeHint])
}

/** The only component that renders in a rep's frame. `useRepMotion` starts in the next. */
const CountDigits = (): string => String(useWorkoutState(selectRepCount))

const CountNumeral = (): ReactElement => {
  const digitCount = useWorkoutState(state => String(selectRepCount(state)).length)
  const isTargetReached = useWorkoutState(selectIsTargetReached)
  return (
    <FittedNumeral
      testID="rep-count"
      accessibilityLiveRegion="polite"
      pattern={'0'.repeat(digitCount)}
      color={isTargetReached ? 'success' : 'text'}
    >
      <CountDigits />
    </FittedNumeral>
  )
}

const RecordLabel = ({ isOnlyTarget }: { isOnlyTarget: boolean }): ReactElement | null => {
  const repsToBeat = useWorkoutState(selectRepsToBeat)
  const isBeaten = useWorkoutState(selectIsRecordBeaten)
  if (repsToBeat === null) return null
  const color = isOnlyTarget ? 'accentText' : 'textMuted'
  return (
    <Numeral isScaleCapped color={isBeaten ? 'success' : color} style={isOnlyTarget ? styles.target : styles.record}>
      {isBeaten
        ? t`New record`
        : t({ message: `Beat ${repsToBeat}`, comment: 'Imperative: do more than this best set.' })}
    </Numeral>
  )
}

const TargetProgress = ({ fraction }: { fraction: Animated.Value }): ReactElement => {
  const isTargetReached = useWorkoutState(selectIsTargetReached)
  const targetText = useTargetText()
  return (
    <>
      <BarTrack fraction={fraction} color={isTargetReached ? 'success' : 'accent'} height={20} />
      <SpreadRow style={styles.targets}>
        {targetText !== null && (
          <Numeral isScaleCapped color={isTargetReached ? 'success' : 'accentText'} style={styles.target}>
            {targetText}
          </Numeral>
        )}
        <RecordLabel isOnlyTarget={targetText === null} />
      </SpreadRow>
    </>
  )
}

const CounterHint = (): ReactElement => (
  <Footnote isCentered style={styles.hint}>
    {useHintText()}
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
          <CountNumeral />
        </Animated.View>
        <TargetProgress fraction={targetFraction} />
        <CounterHint />
      </View>
    </TouchSurface>
  )
}

const styles = StyleSheet.create({
  counter: { flex: 1 },
  // The hit test of a tap ends at the `TouchSurface`.
  content: { flex: 1, paddingHorizontal: SPACING.xl, pointerEvents: 'none' },
  flash: {
    position: 'absolute',
    top: 0,
    bottom: -SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADII.card,
  },
  numeral: { flex: 1 },
  targets: { marginTop: SPACING.sm, alignItems: 'baseline', justifyContent: 'center', columnGap: SPACING.lg },
  target: TEXT_SIZES.large,
  record: TEXT_SIZES.heading,
  hint: { flexShrink: 0 },
})
