import { plural, t } from '@lingui/core/macro'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { GOAL_REPS, WEEK_COUNT, WEEKS } from '@/mobile/domain/plan/plan'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import type { TimelineDay } from '@/mobile/domain/plan/timeline'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/mobile/theme/tokens'
import { Stack } from '@/mobile/ui/ds/layout'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

import { Disclosure } from './disclosure'
import { WeekCard } from './week-card'

const NODE_SIZE = 16
const HEADING_HEIGHT = 28

type TimelineItemProps = PropsWithChildren<{ status: 'finished' | 'current' | 'upcoming'; isLast?: boolean }>

const TimelineItem = ({ status, isLast, children }: TimelineItemProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <View style={[styles.node, styles[status]]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack gap="sm" style={[styles.content, status === 'finished' && styles.finishedContent]}>
        {children}
      </Stack>
    </View>
  )
}

const formatWeekRange = (firstWeek: number, lastWeek: number): string =>
  firstWeek === lastWeek ? t`Week ${{ week: firstWeek }}` : t`Weeks ${firstWeek}–${lastWeek}`

/** Starts at the current week: the weeks before it are collapsed into one row. */
export const DayTimeline = ({ plan, days }: { plan: PlanState; days: readonly TimelineDay[] }): ReactElement => {
  const { column, isFitted } = plan
  const isTraining = plan.phase === 'training'
  const finishedWeeks = WEEKS.filter(week => !isTraining || week < plan.week)
  const listedWeeks = WEEKS.filter(week => isTraining && (isFitted ? week === plan.week : week >= plan.week))
  const passedCount = days.filter(({ week, status }) => finishedWeeks.includes(week) && status === 'passed').length
  return (
    <View>
      {finishedWeeks.length > 0 && (
        <TimelineItem status="finished" isLast={!isTraining}>
          <Disclosure
            label={formatWeekRange(1, finishedWeeks.length)}
            detail={plural(passedCount, { one: '# day passed', other: '# days passed' })}
          >
            {finishedWeeks.map(week => (
              <WeekCard key={week} week={week} column={column} days={days} color="success" />
            ))}
          </Disclosure>
        </TimelineItem>
      )}
      {listedWeeks.map(week => (
        <TimelineItem key={week} status={week === plan.week ? 'current' : 'upcoming'}>
          <WeekCard week={week} column={column} days={days} color={week === plan.week ? 'accentText' : 'text'} />
        </TimelineItem>
      ))}
      {isTraining && isFitted && plan.week < WEEK_COUNT && (
        <TimelineItem status="upcoming">
          <Heading>{formatWeekRange(plan.week + 1, WEEK_COUNT)}</Heading>
          <Footnote>
            {t`Each workout is fitted to the result of the one before. Week ${WEEK_COUNT} ends with one all-out set.`}
          </Footnote>
        </TimelineItem>
      )}
      {isTraining && (
        <TimelineItem status="upcoming" isLast>
          <Heading>{isFitted ? t`Round ${{ round: plan.round + 1 }}` : t`After that`}</Heading>
          <Footnote>
            {isFitted
              ? t`If you haven’t reached ${GOAL_REPS} by then, a new round starts from your result. Most people need several.`
              : t`Most people need longer than this to reach ${GOAL_REPS}. The plan then carries on with sets fitted to your own results.`}
          </Footnote>
        </TimelineItem>
      )}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, paddingBottom: SPACING.lg },
  finishedContent: { paddingBottom: SPACING.sm },
  rail: { alignItems: 'center', gap: 6 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    marginTop: (HEADING_HEIGHT - NODE_SIZE) / 2,
    borderRadius: RADII.pill,
  },
  finished: { marginTop: (MIN_TARGET_SIZE - NODE_SIZE) / 2, backgroundColor: palette.success },
  current: { borderWidth: 2, borderColor: palette.accentGraphic, backgroundColor: palette.accent },
  upcoming: { backgroundColor: palette.track },
  line: { flex: 1, width: 2, backgroundColor: palette.track },
}))
