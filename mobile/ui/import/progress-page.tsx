import type { ReactElement } from 'react'

import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, ProgressBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, HeroNumeral } from '@/mobile/ui/ds/typography'

import type { TaskProgress } from './use-task-progress'

const TASK_TEXTS = {
  reading: { label: 'Reading your file', note: 'Nothing is added until you’ve seen the preview.' },
  storing: { label: 'Adding your workouts', note: 'Keep Upfold open. If it closes before the end, nothing is added.' },
}

export const ProgressPage = ({ task, fraction }: TaskProgress): ReactElement => (
  <Page>
    <PageHeader title="Import history" subtitle={TASK_TEXTS[task].label} />
    <Card>
      <HeroNumeral aria-hidden>{Math.floor(fraction * 100)}%</HeroNumeral>
      <ProgressBar fraction={fraction} label={TASK_TEXTS[task].label} />
      <Footnote>{TASK_TEXTS[task].note}</Footnote>
    </Card>
  </Page>
)
