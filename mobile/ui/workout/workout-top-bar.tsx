import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'
import { IconButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row } from '@/mobile/ui/ds/layout'
import { SegmentBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, Icon, Title } from '@/mobile/ui/ds/typography'
import { selectCountMode, type WorkoutState } from '@/mobile/workout/workout-state'

import { useWorkout, useWorkoutState } from './workout-context'

const selectTitle = ({ session }: WorkoutState): string => {
  const { setFormat, isTest } = getKindRules(session)
  if (setFormat === 'open') return isTest ? 'Max test' : formatSessionTitle(session)
  return session.rest ? 'Rest' : `Set ${session.currentSetIndex + 1} of ${session.sets.length}`
}

const ModeButton = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const { label, glyph } = COUNT_MODE_CONTENT[useWorkoutState(selectCountMode)]
  return (
    <Touchable
      aria-label={`Counting mode, ${label}`}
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
  const title = useWorkoutState(selectTitle)
  const setCount = useWorkoutState(({ session }) => session.sets.length)
  const finishedSetCount = useWorkoutState(({ session }) => session.currentSetIndex)
  return (
    <View style={styles.bar}>
      <Row gap="xs">
        <IconButton
          glyph={X}
          label="Quit"
          onPress={() => sendEvent({ type: 'DialogOpened', dialog: { type: 'quit' } })}
        />
        <Fill>
          <Title isCentered style={styles.title}>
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
