import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'

import type { PeriodType } from '@/mobile/domain/progress/periods'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { IconButton } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Fill, Row } from '@/mobile/ui/ds/layout'
import { Card, Divider } from '@/mobile/ui/ds/surfaces'
import { Emphasis } from '@/mobile/ui/ds/typography'

import { formatPeriodTitle, type PeriodReport } from './period-text'
import { PeriodTotals } from './period-totals'
import { RepsChart } from './reps-chart'
import type { PeriodState } from './use-period-report'

const PERIOD_OPTIONS: { value: PeriodType; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'allTime', label: 'All time' },
]

type PeriodCardProps = { report: PeriodReport; onShowPeriod: (periodsAgo: number) => void }

const PeriodCard = ({ report, onShowPeriod }: PeriodCardProps): ReactElement => {
  const { type, periodsAgo } = report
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
      <RepsChart key={`${type}-${report.startDate}`} report={report} />
      <Divider />
      <PeriodTotals report={report} />
    </Card>
  )
}

export const PeriodSection = ({ selection, setSelection, query }: PeriodState): ReactElement => (
  <>
    <RadioGroup
      label="Period"
      options={PERIOD_OPTIONS}
      value={selection.type}
      onChange={type => setSelection({ type, periodsAgo: 0 })}
    />
    <QueryGate query={query}>
      {report => <PeriodCard report={report} onShowPeriod={periodsAgo => setSelection({ ...selection, periodsAgo })} />}
    </QueryGate>
  </>
)
