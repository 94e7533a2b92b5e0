import { t } from '@lingui/core/macro'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { CalendarPeriodType, PeriodType } from '@/mobile/domain/progress/periods'
import { MIN_TARGET_SIZE, SPACING } from '@/mobile/theme/tokens'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { IconButton } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { Card, Divider } from '@/mobile/ui/ds/surfaces'
import { Heading } from '@/mobile/ui/ds/typography'

import { formatPeriodTitle, type PeriodReport } from './period-text'
import { PeriodTotals } from './period-totals'
import { RepsChart } from './reps-chart'
import type { PeriodState } from './use-period-report'

const getPeriodOptions = (): { value: PeriodType; label: string }[] => [
  { value: 'week', label: t`Week` },
  { value: 'month', label: t`Month` },
  { value: 'year', label: t`Year` },
  {
    value: 'allTime',
    label: t({ message: 'All time', comment: 'A period beside Week, Month and Year. At most 10 characters.' }),
  },
]

const getStepLabels = (): Record<CalendarPeriodType, { previous: string; next: string }> => ({
  week: { previous: t`Previous week`, next: t`Next week` },
  month: { previous: t`Previous month`, next: t`Next month` },
  year: { previous: t`Previous year`, next: t`Next year` },
})

type PeriodCardProps = { report: PeriodReport; onShowPeriod: (periodsAgo: number) => void }

const PeriodCard = ({ report, onShowPeriod }: PeriodCardProps): ReactElement => {
  const { type, periodsAgo } = report
  const stepLabels = type === 'allTime' ? null : getStepLabels()[type]
  return (
    <Card>
      <SpreadRow style={styles.header}>
        <Heading aria-live="polite">{formatPeriodTitle(report)}</Heading>
        {stepLabels && (
          <Row gap="xs" style={styles.steps}>
            <IconButton
              glyph={ChevronLeft}
              label={stepLabels.previous}
              isDisabled={!report.hasEarlierPeriod}
              onPress={() => onShowPeriod(periodsAgo + 1)}
            />
            <IconButton
              glyph={ChevronRight}
              label={stepLabels.next}
              isDisabled={periodsAgo === 0}
              onPress={() => onShowPeriod(periodsAgo - 1)}
            />
          </Row>
        )}
      </SpreadRow>
      <RepsChart key={`${type}-${report.startDate}`} report={report} />
      <Divider />
      <PeriodTotals report={report} />
    </Card>
  )
}

export const PeriodSection = ({ selection, setSelection, query }: PeriodState): ReactElement => (
  <>
    <RadioGroup
      label={t`Period`}
      options={getPeriodOptions()}
      value={selection.type}
      onChange={type => setSelection({ type, periodsAgo: 0 })}
    />
    <QueryGate query={query}>
      {report => <PeriodCard report={report} onShowPeriod={periodsAgo => setSelection({ ...selection, periodsAgo })} />}
    </QueryGate>
  </>
)

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', marginTop: -SPACING.sm },
  steps: { marginLeft: 'auto', marginRight: -SPACING.md },
})
