import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getDayStatus, type DayStatus } from '@/mobile/domain/plan/day-status'
import { getColumnDays, WEEK_COUNT, type PlanDay, type Position } from '@/mobile/domain/plan/plan'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import { formatPlanDay } from '@/mobile/text/session-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { formatSetTargets } from '@/mobile/ui/components/plan-text'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Heading, Overline, Paragraph } from '@/mobile/ui/ds/typography'

type MarkedDay = PlanDay & { status: DayStatus }

const STATUS_STYLES: Record<DayStatus, { label: string; textColor: ColorToken; markerColor: ColorToken }> = {
  passed: { label: 'Passed', textColor: 'success', markerColor: 'success' },
  skipped: { label: 'Skipped', textColor: 'textMuted', markerColor: 'outline' },
  current: { label: 'Current', textColor: 'accentText', markerColor: 'accentGraphic' },
  ahead: { label: 'Ahead', textColor: 'textMuted', markerColor: 'track' },
}

/** A week takes the first of these that one of its days has. */
const WEEK_STATUS_ORDER: DayStatus[] = ['current', 'ahead', 'passed']

const DayRow = ({ planDay }: { planDay: MarkedDay }): ReactElement => {
  const styles = useStyles()
  const { label, textColor, markerColor } = STATUS_STYLES[planDay.status]
  const targets = formatSetTargets(planDay.sets)
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatPlanDay(planDay)}, ${label}: ${targets.join(', ')}`}
      style={[styles.day, { borderLeftColor: usePalette()[markerColor] }]}
    >
      <SpreadRow>
        <Emphasis>Day {planDay.day}</Emphasis>
        <Overline color={textColor}>{label}</Overline>
      </SpreadRow>
      <Paragraph color={planDay.status === 'current' ? 'text' : 'textMuted'}>
        {targets.length === 1 ? `${targets[0]} in a row` : targets.join(' · ')}
      </Paragraph>
    </View>
  )
}

const WeekSection = ({ week, days }: { week: number; days: MarkedDay[] }): ReactElement => {
  const styles = useStyles()
  const status = WEEK_STATUS_ORDER.find(candidate => days.some(day => day.status === candidate)) ?? 'skipped'
  const { textColor, markerColor } = STATUS_STYLES[status]
  const color = usePalette()[markerColor]
  return (
    <View style={styles.week}>
      <View style={styles.rail}>
        <View style={[styles.node, { borderColor: color }, status !== 'current' && { backgroundColor: color }]} />
        {week < WEEK_COUNT && <View style={[styles.line, status === 'passed' && { backgroundColor: color }]} />}
      </View>
      <Stack gap="sm" style={styles.weekContent}>
        <Heading color={status === 'ahead' ? 'text' : textColor}>Week {week}</Heading>
        <Card>
          {days.map(planDay => (
            <DayRow key={planDay.day} planDay={planDay} />
          ))}
        </Card>
      </Stack>
    </View>
  )
}

type DayTimelineProps = { column: number; plan: PlanState; passedPositions: readonly Position[] }

export const DayTimeline = ({ column, plan, passedPositions }: DayTimelineProps): ReactElement => {
  const days = getColumnDays(column).map(planDay => ({
    ...planDay,
    status: getDayStatus(planDay, plan, passedPositions),
  }))
  return (
    <View>
      {Array.from({ length: WEEK_COUNT }, (_, index) => (
        <WeekSection key={index} week={index + 1} days={days.filter(({ week }) => week === index + 1)} />
      ))}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  week: { flexDirection: 'row', gap: SPACING.md },
  weekContent: { flex: 1, paddingBottom: SPACING.lg },
  rail: { alignItems: 'center', gap: 6, paddingTop: 6 },
  node: { width: 16, height: 16, borderWidth: 3, borderRadius: RADII.pill },
  line: { flex: 1, width: 2, backgroundColor: palette.track },
  day: { paddingLeft: SPACING.md, borderLeftWidth: 3 },
}))
