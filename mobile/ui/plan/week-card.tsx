import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { GOAL_REPS, isGoalDay } from '@/mobile/domain/plan/plan'
import type { DayStatus, TimelineDay } from '@/mobile/domain/plan/timeline'
import { formatColumn, formatSetTargets } from '@/mobile/text/plan-text'
import { formatPlanDay } from '@/mobile/text/session-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Heading, Overline, Paragraph } from '@/mobile/ui/ds/typography'

const getStatusStyles = (): Record<DayStatus, { label: string; textColor: ColorToken; markerColor: ColorToken }> => ({
  passed: { label: t({ message: 'Passed', context: 'plan day' }), textColor: 'success', markerColor: 'success' },
  skipped: {
    label: t({ message: 'Not needed', comment: 'A plan day that the trainee started beyond.' }),
    textColor: 'textMuted',
    markerColor: 'outline',
  },
  current: { label: t`Up next`, textColor: 'onAccent', markerColor: 'accent' },
  upcoming: { label: t`Later`, textColor: 'textMuted', markerColor: 'track' },
})

const listSetTexts = (planDay: TimelineDay): string[] => {
  const { sets, status } = planDay
  if (sets) return sets[0] === GOAL_REPS ? [t`One all-out set, aiming for ${GOAL_REPS}`] : formatSetTargets(sets)
  if (status === 'skipped') return []
  return [isGoalDay(planDay) ? t`One all-out set` : t`Sets follow the workout before`]
}

const DayRow = ({ planDay, column }: { planDay: TimelineDay; column: number }): ReactElement => {
  const styles = useStyles()
  const statusStyles = getStatusStyles()
  const { label, textColor, markerColor } = statusStyles[planDay.status]
  const statusText =
    planDay.column === column ? label : `${statusStyles.passed.label} · ${formatColumn(planDay.column)}`
  const setTexts = listSetTexts(planDay)
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatPlanDay(planDay)}, ${statusText}: ${setTexts.join(', ')}`}
      style={[styles.day, { borderLeftColor: usePalette()[markerColor] }]}
    >
      <SpreadRow>
        <Emphasis>{t`Day ${{ day: planDay.day }}`}</Emphasis>
        {planDay.status !== 'upcoming' && (
          <View style={[styles.status, planDay.status === 'current' && styles.currentStatus]}>
            <Overline color={textColor}>{statusText}</Overline>
          </View>
        )}
      </SpreadRow>
      {setTexts.length > 0 && (
        <Paragraph color={planDay.status === 'current' ? 'text' : 'textMuted'}>{setTexts.join(' · ')}</Paragraph>
      )}
    </View>
  )
}

type WeekCardProps = { week: number; column: number; days: readonly TimelineDay[]; color?: ColorToken }

/** Shows those of `days` that belong to `week`. */
export const WeekCard = ({ week, column, days, color }: WeekCardProps): ReactElement => (
  <Stack gap="sm">
    <Heading color={color}>{t`Week ${week}`}</Heading>
    <Card>
      {days
        .filter(planDay => planDay.week === week)
        .map(planDay => (
          <DayRow key={planDay.day} planDay={planDay} column={column} />
        ))}
    </Card>
  </Stack>
)

const useStyles = createStyleHook(palette => ({
  day: { paddingLeft: SPACING.md, borderLeftWidth: 3 },
  status: { maxWidth: '100%' },
  currentStatus: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.accentGraphic,
    backgroundColor: palette.accent,
  },
}))
