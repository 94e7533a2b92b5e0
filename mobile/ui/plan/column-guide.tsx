import { t } from '@lingui/core/macro'
import { Fragment, type ReactElement } from 'react'

import { COLUMNS, getColumnDays, WEEKS } from '@/mobile/domain/plan/plan'
import type { TimelineDay } from '@/mobile/domain/plan/timeline'
import { formatColumn, formatColumnRange } from '@/mobile/text/plan-text'
import { Stack } from '@/mobile/ui/ds/layout'
import { Divider } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

import { Disclosure } from './disclosure'
import { WeekCard } from './week-card'

const ColumnTable = ({ column }: { column: number }): ReactElement[] => {
  const days = getColumnDays(column).map<TimelineDay>(planDay => ({ ...planDay, status: 'upcoming' }))
  return WEEKS.map(week => <WeekCard key={week} week={week} column={column} days={days} />)
}

export const ColumnGuide = (): ReactElement => (
  <Stack gap="sm">
    <Heading>{t`The standard sets`}</Heading>
    <Footnote>{t`They come in three columns of difficulty, and your test result picks yours. Fitted sets follow your own results instead. You can switch between the two in Settings.`}</Footnote>
    {COLUMNS.map(column => (
      <Fragment key={column}>
        <Divider />
        <Disclosure label={formatColumn(column)} detail={t`Test result ${{ repRange: formatColumnRange(column) }}`}>
          <ColumnTable column={column} />
        </Disclosure>
      </Fragment>
    ))}
  </Stack>
)
