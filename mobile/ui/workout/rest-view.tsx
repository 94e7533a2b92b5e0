import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { REST_EXTENSION_SECONDS } from '@/mobile/domain/session/session.commands'
import { formatCount } from '@/mobile/text/locale-format'
import { MAX_CONTENT_WIDTH, SPACING } from '@/mobile/theme/tokens'
import { formatMinutesAndSeconds } from '@/mobile/ui/components/duration-text'
import { formatSetTargets } from '@/mobile/ui/components/plan-text'
import { BorderedButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { FillBar } from '@/mobile/ui/ds/surfaces'
import { FittedNumeral, Footnote, Icon, Numeral } from '@/mobile/ui/ds/typography'
import { selectCountMode } from '@/mobile/workout/workout-state'

import { formatHeardText } from './heard-text'
import { RestAlertOffer } from './rest-alert-offer'
import { useWorkout, useWorkoutState } from './workout-context'
import { WorkoutStage } from './workout-stage'

const Countdown = (): ReactElement | null => {
  const secondsLeft = useWorkoutState(state => state.restSecondsLeft)
  const rest = useWorkoutState(({ session }) => session.rest)
  if (secondsLeft === null || !rest) return null
  const timeText = formatMinutesAndSeconds(secondsLeft)
  return (
    <View style={styles.countdown}>
      <FittedNumeral
        role="timer"
        aria-label={`Rest, ${formatCount(secondsLeft, 'second')} left`}
        pattern={timeText}
        color="accentText"
      >
        {timeText}
      </FittedNumeral>
      <FillBar fraction={(secondsLeft * 1000) / (rest.endsAt - rest.startedAt)} height={20} />
    </View>
  )
}

const VoiceHint = (): ReactElement | null => {
  const isCountingByVoice = useWorkoutState(state => selectCountMode(state) === 'voice')
  const heardText = useWorkoutState(({ source }) => source.heardText)
  if (!isCountingByVoice) return null
  return (
    <View>
      <Footnote isCentered>Say “skip” or “more time”</Footnote>
      {heardText !== '' && <Footnote isCentered>{formatHeardText(heardText)}</Footnote>}
    </View>
  )
}

/** Opens the dialog that corrects the set just finished, or goes back to it. */
const FinishedSetButton = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const { sets, currentSetIndex } = useWorkoutState(state => state.session)
  const setIndex = currentSetIndex - 1
  const label = `Set ${setIndex + 1}: ${formatCount(getElementAt(sets, setIndex).actualReps, 'rep')}`
  return (
    <Touchable
      aria-label={`${label}. Change`}
      onPress={() => sendEvent({ type: 'DialogOpened', dialog: { type: 'changeSet', setIndex } })}
      style={styles.finishedSet}
    >
      <Footnote>{label}</Footnote>
      <Icon glyph={Pencil} color="textMuted" size={16} />
    </Touchable>
  )
}

export const RestView = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const { sets, currentSetIndex } = useWorkoutState(state => state.session)
  const nextTarget = getElementAt(formatSetTargets(sets.map(({ targetReps }) => targetReps)), currentSetIndex)
  return (
    <WorkoutStage
      leftButton={<BorderedButton label="Skip" onPress={() => sendEvent({ type: 'SkipPressed' })} />}
      rightButton={
        <BorderedButton
          keepsCase
          label={`+${REST_EXTENSION_SECONDS} s`}
          onPress={() => sendEvent({ type: 'ExtendPressed' })}
        />
      }
    >
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <Countdown />
        <Stack gap="xs" style={styles.details}>
          <Numeral isCentered style={styles.next}>{`Next set: ${nextTarget}`}</Numeral>
          <VoiceHint />
          <FinishedSetButton />
          <RestAlertOffer />
        </Stack>
      </ScrollView>
    </WorkoutStage>
  )
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  countdown: { flexGrow: 1, minHeight: 150 },
  details: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  next: { fontSize: 32, lineHeight: 39 },
  finishedSet: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
})
