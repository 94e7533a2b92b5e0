import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  getCurrentSet,
  getRemainingRestSeconds,
  getTotalReps,
  type Rest,
  type Session,
} from '@/mobile/domain/session/session'
import { formatMinutesAndSeconds } from '@/mobile/text/duration-text'
import { describeCurrentSet, formatSessionTitle } from '@/mobile/text/session-text'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { HighlightCard, SegmentBar } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, HeroNumeral, LargeHeading, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { useClockValue } from './use-clock-value'

const RestCountdown = ({ rest }: { rest: Rest }): ReactElement => {
  const secondsLeft = useClockValue(now => getRemainingRestSeconds(rest, now))
  const title =
    secondsLeft > 0
      ? t({ message: 'Rest', context: 'noun', comment: 'Above the countdown between sets.' })
      : t`Your rest is over`
  const label =
    secondsLeft > 0 ? plural(secondsLeft, { one: 'Rest, # second left', other: 'Rest, # seconds left' }) : title
  return (
    <View accessible role="timer" aria-label={label}>
      <Overline>{title}</Overline>
      <HeroNumeral color={secondsLeft > 0 ? 'accentText' : 'success'}>
        {formatMinutesAndSeconds(secondsLeft)}
      </HeroNumeral>
    </View>
  )
}

const describeStop = (session: Session): string =>
  session.sets.length > 1
    ? t`You stopped at set ${{ setNumber: session.currentSetIndex + 1 }}, rep ${{ repNumber: getCurrentSet(session).actualReps }}.`
    : t`You stopped at rep ${{ repNumber: getCurrentSet(session).actualReps }}.`

export const ResumeCard = ({ session }: { session: Session }): ReactElement => {
  const navigation = useRootNavigation()
  const { sets, rest } = session
  return (
    <HighlightCard>
      <Stack gap="xs">
        <Overline color="accentText">{t`Under way`}</Overline>
        <LargeHeading>{formatSessionTitle(session)}</LargeHeading>
      </Stack>
      {sets.length > 1 && <SegmentBar segmentCount={sets.length} filledCount={session.currentSetIndex} />}
      {rest ? (
        <View>
          <RestCountdown rest={rest} />
          <Emphasis>{describeCurrentSet(session)}</Emphasis>
        </View>
      ) : (
        <Paragraph>{describeStop(session)}</Paragraph>
      )}
      <FilledButton label={t`Resume`} onPress={() => navigation.navigate('Workout', { sessionId: session.id })} />
      <Footnote isCentered>
        {plural({ reps: getTotalReps(session) }, { one: '# rep saved', other: '# reps saved' })}
      </Footnote>
    </HighlightCard>
  )
}
