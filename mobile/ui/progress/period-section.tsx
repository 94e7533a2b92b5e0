import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'

import type { PeriodType } from '@/mobile/domain/progress/periods'
import { formatNumber } from '@/mobile/text/locale-format'
import { useApi } from '@/mobile/ui/data/api-context'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { IconButton } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Fill, Row } from '@/mobile/ui/ds/layout'
import { Card, Divider, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote } from '@/mobile/ui/ds/typography'

import { formatPeriodTitle, type PeriodReport } from './period-text'
import { RepsChart } from './reps-chart'

const PERIOD_OPTIONS: { value: PeriodType; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'allTime', label: 'All time' },
]

type PeriodCardProps = { report: PeriodReport; onShowPeriod: (periodsAgo: number) => void }

const PeriodCard = ({ report, onShowPeriod }: PeriodCardProps): ReactElement => {
  const { type, periodsAgo, totals } = report
  const hasSteps = type !== 'allTime'
  return (
    <Card>
      <Row gap="xs">
        {hasSteps && (
          <IconButton
            glyph={ChevronLeft}
            label={`Previous ${type}`}
            isDisabled={!report.hasEarlierPeriod}
            onPress={() => onShowPeriod(periodsAgo + 1)}
          />
        )}
        <Fill>
          <Emphasis isCentered accessibilityLiveRegion="polite">
            {formatPeriodTitle(report)}
          </Emphasis>
        </Fill>
        {hasSteps && (
          <IconButton
            glyph={ChevronRight}
            label={`Next ${type}`}
            isDisabled={periodsAgo === 0}
            onPress={() => onShowPeriod(periodsAgo - 1)}
          />
        )}
      </Row>
      <RepsChart report={report} />
      {totals.totalReps === 0 && (
        <Footnote isCentered>
          {periodsAgo === 0 ? 'No reps yet. Your next session will show here.' : `No reps that ${type}.`}
        </Footnote>
      )}
      <Divider />
      <StatisticGrid>
        <Statistic isHalfWidth label="Total reps" value={formatNumber(totals.totalReps)} color="accentText" />
        <Statistic isHalfWidth label="Sessions" value={formatNumber(totals.sessionCount)} />
        <Statistic isHalfWidth label="Best set" value={formatNumber(totals.bestSetReps)} />
        <Statistic isHalfWidth label="Reps per session" value={formatNumber(totals.averageReps)} />
      </StatisticGrid>
    </Card>
  )
}

export const PeriodSection = (): ReactElement => {
  const [selection, setSelection] = useState<{ type: PeriodType; periodsAgo: number }>({ type: 'week', periodsAgo: 0 })
  const query = useQuery({
    ...useApi().progress.getPeriod.queryOptions(selection),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  })
  return (
    <>
      <RadioGroup
        label="Period"
        options={PERIOD_OPTIONS}
        value={selection.type}
        onChange={type => setSelection({ type, periodsAgo: 0 })}
      />
      <QueryGate query={query}>
        {report => (
          <PeriodCard report={report} onShowPeriod={periodsAgo => setSelection({ ...selection, periodsAgo })} />
        )}
      </QueryGate>
    </>
  )
}
