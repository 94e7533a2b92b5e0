import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getTotalReps, hasReachedTarget, isRoundEnd, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatMinutesAndSeconds } from '@/mobile/ui/components/duration-text'
import { getSessionStatus } from '@/mobile/ui/components/session-status'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card, Divider, Statistic } from '@/mobile/ui/ds/surfaces'
import { Heading, HeroNumeral, Overline, Paragraph } from '@/mobile/ui/ds/typography'

import { SetList } from './set-list'

const describeMissedSets = ({ sets }: Session): string =>
  sets
    .flatMap((set, index) =>
      hasReachedTarget(set) ? [] : [`Set ${index + 1}: ${set.actualReps} of ${set.targetReps}.`]
    )
    .join(' ')

export const ResultCard = ({ session }: { session: Session }): ReactElement => {
  const status = getSessionStatus(session)
  const totalReps = getTotalReps(session)
  const { setFormat, isPlanWorkout } = getKindRules(session)
  const totalLabel = setFormat === 'open' ? 'Reps in a row' : 'Total reps'
  const durationSeconds = millisecondsToSeconds(session.activeMs)
  const isFailed = isPlanWorkout && session.status === 'completed' && !session.passed
  return (
    <Card>
      <Heading color={status.color}>{status.label}</Heading>
      {isFailed && (
        <Paragraph>
          {describeMissedSets(session)}{' '}
          {isRoundEnd(session)
            ? 'Your next round starts from this result.'
            : 'Repeating a day is normal, and every rep counts.'}
        </Paragraph>
      )}
      <SpreadRow style={styles.figures}>
        <View accessible role="group" aria-label={`${totalLabel}, ${totalReps}`}>
          <Overline>{totalLabel}</Overline>
          <HeroNumeral>{totalReps}</HeroNumeral>
        </View>
        {/* A typed test result has no duration. */}
        {session.activeMs > 0 && (
          <View>
            <Statistic label="Duration" value={formatMinutesAndSeconds(durationSeconds)} />
          </View>
        )}
      </SpreadRow>
      <Divider />
      <SetList session={session} />
    </Card>
  )
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } })
