import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DAYS_PER_WEEK, getColumnDays, WEEK_COUNT } from '@/mobile/domain/plan/plan'
import { countFinishedDays, type PlanState } from '@/mobile/domain/plan/plan-state'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { SPACING } from '@/mobile/theme/tokens'
import { Row, SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Card, Divider, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { HeroNumeral, LargeHeading, Numeral, Overline } from '@/mobile/ui/ds/typography'

const SQUARES_PER_ROW = 12

export const PlanOverviewCard = ({ plan }: { plan: PlanState }): ReactElement => {
  const styles = useStyles()
  const dayCount = getColumnDays(plan.column).length
  const finishedCount = countFinishedDays(plan)
  const percent = Math.round((finishedCount / dayCount) * 100)
  const squares = Array.from({ length: dayCount }, (_, index) => (
    <View
      key={index}
      style={[
        styles.square,
        index < finishedCount && styles.finishedSquare,
        index === finishedCount && styles.currentSquare,
      ]}
    />
  ))
  return (
    <Card>
      <SpreadRow>
        <Stack gap="xs">
          <Overline color="success">{plan.phase === 'training' ? 'Your plan' : 'Plan complete'}</Overline>
          <LargeHeading>Column {plan.column}</LargeHeading>
        </Stack>
        <HeroNumeral>
          {percent}
          <Numeral color="textMuted">%</Numeral>
        </HeroNumeral>
      </SpreadRow>
      <Divider />
      {plan.phase === 'training' && (
        <StatisticGrid>
          <Statistic label="Week" value={`${plan.week} of ${WEEK_COUNT}`} color="accentText" />
          <Statistic label="Day" value={`${plan.day} of ${DAYS_PER_WEEK}`} />
          <Statistic label="Sessions left" value={String(dayCount - finishedCount)} />
        </StatisticGrid>
      )}
      <Stack gap="xs" accessible role="img" aria-label={`${finishedCount} of ${dayCount} plan days behind you`}>
        <Row gap="xs">{squares.slice(0, SQUARES_PER_ROW)}</Row>
        <Row gap="xs">{squares.slice(SQUARES_PER_ROW)}</Row>
      </Stack>
    </Card>
  )
}

const useStyles = createStyleHook(palette => ({
  square: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: SPACING.xs,
    borderWidth: 2,
    borderColor: palette.track,
    backgroundColor: palette.track,
  },
  finishedSquare: { borderColor: palette.accentGraphic, backgroundColor: palette.accentGraphic },
  currentSquare: { borderColor: palette.accentGraphic, backgroundColor: palette.card },
}))
