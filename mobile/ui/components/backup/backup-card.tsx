import { t } from '@lingui/core/macro'
import type { PropsWithChildren, ReactElement } from 'react'

import type { BackupSummary } from '@/mobile/domain/backup/backup-summary'
import type { DatabaseName } from '@/mobile/services/sql-driver/sql-driver'
import { formatDate, formatNumber, formatTime } from '@/mobile/text/locale-format'
import { formatPlanSource, formatPlanTitle } from '@/mobile/text/plan-text'
import { Stack } from '@/mobile/ui/ds/layout'
import { Card, HighlightCard, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Heading, Overline, Paragraph } from '@/mobile/ui/ds/typography'

type BackupOrigin = DatabaseName | 'file'

const getOriginNames = (): Record<BackupOrigin, string> => ({
  file: t`Backup file`,
  latestCopy: t`Automatic copy`,
  earlierCopy: t`Earlier copy`,
  live: t`Data on this phone`,
})

type BackupCardProps = PropsWithChildren<{ origin: BackupOrigin; summary: BackupSummary; isHighlighted?: boolean }>

export const BackupCard = ({ origin, summary, isHighlighted, children }: BackupCardProps): ReactElement => {
  const { exportedAt, plan } = summary
  const Surface = isHighlighted ? HighlightCard : Card
  return (
    <Surface>
      <Stack gap="xs">
        <Overline color="accentText">{getOriginNames()[origin]}</Overline>
        <Heading>
          {origin === 'live' ? t`What can still be read` : `${formatDate(exportedAt)} · ${formatTime(exportedAt)}`}
        </Heading>
        <Paragraph>
          {formatPlanSource(plan)} · {formatPlanTitle(plan)}
        </Paragraph>
      </Stack>
      <StatisticGrid>
        <Statistic label={t`Sessions`} value={formatNumber(summary.sessionCount)} />
        <Statistic label={t`Reps`} value={formatNumber(summary.totalReps)} />
        <Statistic label={t`Badges`} value={formatNumber(summary.badgeCount)} />
      </StatisticGrid>
      {children}
    </Surface>
  )
}
