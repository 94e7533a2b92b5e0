import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, ProgressBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, HeroNumeral } from '@/mobile/ui/ds/typography'

import type { TaskProgress } from './use-task-progress'

const getTaskTexts = (): Record<TaskProgress['task'], { label: string; note: string }> => ({
  reading: { label: t`Reading your file`, note: t`Nothing is added until you’ve seen the preview.` },
  storing: {
    label: t`Adding your workouts`,
    note: t`Keep Upfold open. If it closes before the end, nothing is added.`,
  },
})

export const ProgressPage = ({ task, fraction, onBack }: TaskProgress & { onBack?: () => void }): ReactElement => {
  const { label, note } = getTaskTexts()[task]
  return (
    <Page>
      <PageHeader title={t`Import history`} subtitle={label} onBack={onBack} />
      <Card>
        <HeroNumeral aria-hidden>{Math.floor(fraction * 100)}%</HeroNumeral>
        <ProgressBar fraction={fraction} label={label} />
        <Footnote>{note}</Footnote>
      </Card>
    </Page>
  )
}
