import { t } from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { getCountModeContents } from '@/mobile/ui/components/count-mode/count-modes'
import { IconButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row } from '@/mobile/ui/ds/layout'
import { SegmentBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, Icon, Title } from '@/mobile/ui/ds/typography'
import { selectCountMode } from '@/mobile/workout/workout-state'

import { useWorkout, useWorkoutState } from './workout-context'

/** Formats outside a selector, which would run in every rep's frame. */
const useTitle = (): string => {
  const { session } = useWorkout().store.getState()
  const isResting = useWorkoutState(state => state.session.rest !== null)
  const setNumber = useWorkoutState(state => state.session.currentSetIndex + 1)
  const { setFormat, isTest } = getKindRules(session)
  if (setFormat === 'open')
    return isTest
      ? t({ message: 'Max test', comment: 'Title during a test. At most 16 characters.' })
      : formatSessionTitle(session)
  return isResting
    ? t({ message: 'Rest', context: 'noun' })
    : t`Set ${setNumber} of ${{ setCount: session.sets.length }}`
}

const ModeButton = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const { label, glyph } = getCountModeContents()[useWorkoutState(selectCountMode)]
  return (
    <Touchable
      aria-label={t`Counting mode, ${{ mode: label }}`}
      onPress={() => sendEvent({ type: 'DialogOpened', dialog: { type: 'countMode' } })}
      style={styles.modeButton}
    >
      <Icon glyph={glyph} color="accentText" />
      <Footnote color="accentText" style={styles.modeLabel}>
        {label}
      </Footnote>
    </Touchable>
  )
}

export const WorkoutTopBar = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const title = useTitle()
  const setCount = useWorkoutState(({ session }) => session.sets.length)
  const finishedSetCount = useWorkoutState(({ session }) => session.currentSetIndex)
  return (
    <View style={styles.bar}>
      <Row gap="xs">
        <IconButton
          glyph={X}
          label={t`Quit`}
          onPress={() => sendEvent({ type: 'DialogOpened', dialog: { type: 'quit' } })}
        />
        <Fill>
          <Title isCentered isScaleCapped style={styles.title}>
            {title}
          </Title>
        </Fill>
        <ModeButton />
      </Row>
      {setCount > 1 && (
        <View style={styles.segments}>
          <SegmentBar segmentCount={setCount} filledCount={finishedSetCount} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.sm, gap: SPACING.xs },
  title: TEXT_SIZES.heading,
  segments: { paddingHorizontal: SPACING.md },
  modeButton: { alignItems: 'center' },
  modeLabel: TEXT_SIZES.caption,
})
