import { t } from '@lingui/core/macro'
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'
import Timer from 'lucide-react-native/icons/timer'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  getTotalReps,
  hasReachedTarget,
  isCompletedPlanSession,
  isRoundEnd,
  type Session,
} from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatMinutesAndSeconds } from '@/mobile/text/duration-text'
import { getSessionStatus } from '@/mobile/text/session-status'
import type { SessionReport } from '@/mobile/ui/data/use-session-report'
import { Row, SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Celebration, CountUp } from '@/mobile/ui/ds/motion'
import { Card, Divider, HeroCard } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Heading, Icon, Overline, Paragraph } from '@/mobile/ui/ds/typography'

import { describeHighlight, GoalArt, HighlightArt, HighlightList, LeadHighlight } from './highlights'
import { RepChange } from './rep-change'
import { ResultCorrectionButton, SetList } from './set-list'

type ReportProps = { report: SessionReport }

const describeMissedSets = ({ sets }: Session): string =>
  sets
    .flatMap((set, index) =>
      hasReachedTarget(set)
        ? []
        : [t`Set ${{ setNumber: index + 1 }}: ${{ reps: set.actualReps }} of ${{ targetReps: set.targetReps }}.`]
    )
    .join(' ')

/** Renders nothing for a typed result, which has no duration. */
const Duration = ({ session }: { session: Session }): ReactElement | null => {
  if (session.activeMs === 0) return null
  const durationText = formatMinutesAndSeconds(millisecondsToSeconds(session.activeMs))
  return (
    <Row accessible role="group" aria-label={t`Duration, ${durationText}`} gap="xs">
      <Icon glyph={Timer} color="textMuted" size={18} />
      <Emphasis color="textMuted">{durationText}</Emphasis>
    </Row>
  )
}

/** The total, which counts up from the previous one, and the change between them. */
const TotalRow = ({ report, label }: ReportProps & { label: string }): ReactElement => {
  const { session, repChange } = report
  const totalReps = getTotalReps(session)
  return (
    <SpreadRow>
      <Row
        accessible
        role="group"
        aria-label={`${label}, ${totalReps}`}
        gap="sm"
        style={[styles.wrappingRow, styles.total]}
      >
        <CountUp value={totalReps} initialValue={totalReps - Math.max(0, repChange ?? totalReps)} />
        <Overline>{label}</Overline>
      </Row>
      <RepChange report={report} />
    </SpreadRow>
  )
}

const WorkoutResultCard = ({ report }: ReportProps): ReactElement => {
  const { session } = report
  const status = getSessionStatus(session)
  const isFailed = isCompletedPlanSession(session) && !session.passed
  return (
    <Card>
      <Stack gap="xs">
        <SpreadRow>
          <Heading color={status.color}>{status.label}</Heading>
          <Duration session={session} />
        </SpreadRow>
        <TotalRow report={report} label={t`Total reps`} />
        <SetList session={session} />
      </Stack>
      {isFailed && (
        <Paragraph>
          {describeMissedSets(session)}{' '}
          {isRoundEnd(session)
            ? t`Your next round starts from this result.`
            : t`Repeating a day is normal, and every rep counts.`}
        </Paragraph>
      )}
    </Card>
  )
}

/** A test or an extra set. Its total is also its only set and its record, so the number appears once. */
const SingleSetResult = ({ report }: ReportProps): ReactElement => {
  const { session, highlights } = report
  const record = highlights.find(({ type }) => type === 'bestSet')
  const recordText = record && describeHighlight(record)
  const isPlacement = getKindRules(session).testEffect === 'place' && session.status === 'completed'
  const status = getSessionStatus(session)
  return (
    <Stack gap="xs">
      {record && <GoalArt highlight={record} />}
      <SpreadRow>
        <Row gap="sm" style={styles.wrappingRow}>
          {record && (
            <Celebration radius={64}>
              <HighlightArt highlight={record} size={40} />
            </Celebration>
          )}
          <Heading color={record || isPlacement ? 'accentText' : status.color}>
            {recordText?.label ?? (isPlacement ? t`Your starting point` : status.label)}
          </Heading>
        </Row>
        <Row gap="xs">
          <Duration session={session} />
          <ResultCorrectionButton session={session} />
        </Row>
      </SpreadRow>
      <TotalRow report={report} label={t`Reps in a row`} />
    </Stack>
  )
}

/** A session's result, best first. `children` go in the hero card, which a workout without highlights lacks. */
export const ResultCards = ({ report, children }: PropsWithChildren<ReportProps>): ReactElement => {
  if (getKindRules(report.session).setFormat === 'open') {
    return (
      <HeroCard>
        <View>
          <SingleSetResult report={report} />
          {children}
        </View>
      </HeroCard>
    )
  }
  const [leadHighlight, ...otherHighlights] = report.highlights
  return (
    <>
      {leadHighlight && (
        <HeroCard>
          <LeadHighlight highlight={leadHighlight} />
          {children}
          {otherHighlights.length > 0 && <Divider />}
          {otherHighlights.length > 0 && <HighlightList highlights={otherHighlights} />}
        </HeroCard>
      )}
      <WorkoutResultCard report={report} />
    </>
  )
}

/** The badges and level of a test or an extra set. They have a card of their own, so that an offer can precede it. */
export const SingleSetAwardsCard = ({ report }: ReportProps): ReactElement | null => {
  const awards = report.highlights.filter(({ type }) => type !== 'bestSet')
  if (getKindRules(report.session).setFormat !== 'open' || awards.length === 0) return null
  return (
    <Card>
      <HighlightList highlights={awards} />
    </Card>
  )
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap', maxWidth: '100%' },
  total: { alignItems: 'baseline' },
})
