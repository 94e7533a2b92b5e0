import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { REST_EXTENSION_SECONDS } from '@/mobile/domain/session/session.commands'
import { formatCount } from '@/mobile/text/locale-format'
import { MAX_CONTENT_WIDTH, SPACING } from '@/mobile/theme/tokens'
import { formatMinutesAndSeconds } from '@/mobile/ui/components/duration-text'
import { formatSetTargets } from '@/mobile/ui/components/plan-text'
import { BorderedButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Divider, FillBar } from '@/mobile/ui/ds/surfaces'
import { Emphasis, FittedNumeral, Numeral } from '@/mobile/ui/ds/typography'

import { useWorkoutController, useWorkoutState } from './controller-context'
import { RestAlertOffer } from './rest-alert-offer'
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

type RestViewProps = { onCorrectSet: (setIndex: number) => void }

const FinishedSet = ({ onCorrectSet }: RestViewProps): ReactElement => {
  const { reopenSet } = useWorkoutController()
  const session = useWorkoutState(state => state.session)
  const setIndex = session.currentSetIndex - 1
  const { actualReps, targetReps } = getElementAt(session.sets, setIndex)
  return (
    <View>
      <Emphasis isCentered>{`Set ${setIndex + 1} done: ${actualReps} of ${targetReps}`}</Emphasis>
      <SpreadRow style={styles.links}>
        <LinkButton label="Back to set" onPress={reopenSet} />
        <LinkButton label="Correct count" onPress={() => onCorrectSet(setIndex)} />
      </SpreadRow>
    </View>
  )
}

export const RestView = ({ onCorrectSet }: RestViewProps): ReactElement => {
  const { skipRest, extendRest } = useWorkoutController()
  const { sets, currentSetIndex } = useWorkoutState(state => state.session)
  const nextTarget = getElementAt(formatSetTargets(sets.map(({ targetReps }) => targetReps)), currentSetIndex)
  return (
    <WorkoutStage
      leftButton={<BorderedButton label="Skip" onPress={skipRest} />}
      rightButton={<BorderedButton label={`+${REST_EXTENSION_SECONDS} s`} keepsCase onPress={extendRest} />}
    >
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <Countdown />
        <Stack style={styles.details}>
          <Numeral isCentered style={styles.next}>{`Next set: ${nextTarget}`}</Numeral>
          <Divider />
          <FinishedSet onCorrectSet={onCorrectSet} />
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
  links: { justifyContent: 'space-evenly' },
})
