import { plural, t } from '@lingui/core/macro'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { getSetTargets } from '@/mobile/domain/session/session'
import { REST_EXTENSION_SECONDS } from '@/mobile/domain/session/session.commands'
import { formatMinutesAndSeconds } from '@/mobile/text/duration-text'
import { formatSetTargets } from '@/mobile/text/plan-text'
import { formatRecognizedText, getActiveCommandWords } from '@/mobile/text/voice-text'
import { CONTENT_COLUMN_STYLE } from '@/mobile/theme/shared-styles'
import { DURATIONS_MS, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { BorderedButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { Celebration, FadeIn, Pulse } from '@/mobile/ui/ds/motion'
import { FillBar, HeroCard } from '@/mobile/ui/ds/surfaces'
import { FittedNumeral, Footnote, Icon, Numeral } from '@/mobile/ui/ds/typography'
import { selectCountMode } from '@/mobile/workout/workout-state'

import { RestAlertOffer } from './rest-alert-offer'
import { useWorkout, useWorkoutState } from './workout-context'
import { WorkoutStage } from './workout-stage'

/** The timer pulses on each of a rest's last seconds. */
const PULSED_SECOND_COUNT = 3

const Countdown = (): ReactElement | null => {
  const secondsLeft = useWorkoutState(state => state.restSecondsLeft)
  const rest = useWorkoutState(({ session }) => session.rest)
  if (secondsLeft === null || !rest) return null
  const timeText = formatMinutesAndSeconds(secondsLeft)
  return (
    <View style={styles.countdown}>
      <Pulse trigger={Math.min(secondsLeft, PULSED_SECOND_COUNT + 1)} peakScale={1.08} style={styles.fill}>
        <FittedNumeral
          role="timer"
          aria-label={plural(secondsLeft, { one: 'Rest, # second left', other: 'Rest, # seconds left' })}
          pattern={timeText}
          color="accentText"
        >
          {timeText}
        </FittedNumeral>
      </Pulse>
      <FillBar
        fraction={(secondsLeft * 1000) / (rest.endsAt - rest.startedAt)}
        durationMs={DURATIONS_MS.enter}
        height={12}
      />
    </View>
  )
}

const VoiceHint = (): ReactElement | null => {
  const isCountingByVoice = useWorkoutState(state => selectCountMode(state) === 'voice')
  const recognizedText = useWorkoutState(({ source }) => source.recognizedText)
  if (!isCountingByVoice) return null
  const { skip, moreTime } = getActiveCommandWords()
  return (
    <View>
      <Footnote isCentered>{t`Say “${skip}” or “${moreTime}”`}</Footnote>
      {recognizedText !== '' && <Footnote isCentered>{formatRecognizedText(recognizedText)}</Footnote>}
    </View>
  )
}

/** Opens the dialog that corrects the set just finished, or goes back to it. */
const FinishedSetButton = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const { sets, currentSetIndex } = useWorkoutState(state => state.session)
  const setIndex = currentSetIndex - 1
  const { actualReps } = getElementAt(sets, setIndex)
  const label = t`Set ${{ setNumber: setIndex + 1 }}: ${plural(actualReps, { one: '# rep', other: '# reps' })}`
  return (
    <Touchable
      aria-label={t`${{ setResult: label }}. Change`}
      onPress={() => sendEvent({ type: 'DialogOpened', dialog: { type: 'changeSet', setIndex } })}
      style={styles.finishedSet}
    >
      <Celebration radius={28}>
        <Icon glyph={CircleCheck} color="success" />
      </Celebration>
      <Footnote>{label}</Footnote>
      <Icon glyph={Pencil} color="textMuted" size={16} />
    </Touchable>
  )
}

export const RestView = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const session = useWorkoutState(state => state.session)
  const nextTarget = getElementAt(formatSetTargets(getSetTargets(session)), session.currentSetIndex)
  return (
    <WorkoutStage
      leftButton={
        <BorderedButton
          isCondensed
          label={t({ message: 'Skip', comment: 'Button that ends a rest early. At most 12 characters.' })}
          onPress={() => sendEvent({ type: 'SkipPressed' })}
        />
      }
      rightButton={
        <BorderedButton
          isCondensed
          keepsCase
          label={t`+${{ seconds: REST_EXTENSION_SECONDS }} s`}
          onPress={() => sendEvent({ type: 'ExtendPressed' })}
        />
      }
    >
      <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
        <FadeIn style={styles.timerCard}>
          <HeroCard style={styles.timerCard}>
            <Countdown />
            <Numeral isCentered isScaleCapped style={styles.next}>{t`Next set: ${nextTarget}`}</Numeral>
          </HeroCard>
        </FadeIn>
        <Stack gap="xs" style={styles.details}>
          <VoiceHint />
          <FinishedSetButton />
          <RestAlertOffer />
        </Stack>
      </ScrollView>
    </WorkoutStage>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  timerCard: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xl },
  countdown: { flexGrow: 1, minHeight: 130 },
  details: CONTENT_COLUMN_STYLE,
  next: TEXT_SIZES.large,
  finishedSet: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
})
