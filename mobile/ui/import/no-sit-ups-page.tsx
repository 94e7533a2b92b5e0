import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { ImportSource } from '@/mobile/domain/import/import-source'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'

import { getFormatName } from './import-text'
import type { ImportFlow } from './use-import-flow'

export const NoSitUpsPage = ({ flow, source }: { flow: ImportFlow; source: ImportSource }): ReactElement => {
  const question = source.exercises.length > 0 ? 'exerciseKeys' : 'repColumnIndexes'
  const chooseManually = (): void =>
    flow.openStep({
      name: 'question',
      source,
      answers: source.defaultAnswers,
      question,
      laterQuestions: source.questions,
    })
  return (
    <Page footer={<FilledButton label={t`Choose another file`} isBusy={flow.isBusy} onPress={flow.pickFile} />}>
      <PageHeader title={t`Import history`} subtitle={getFormatName(source)} onBack={flow.closeStep} />
      <ErrorBanner
        title={t`No sit-ups found`}
        message={t`Nothing in this file is named as plain sit-ups or crunches. Nothing was changed.`}
      />
      <Paragraph>{t`If you logged them under another name, you can point them out.`}</Paragraph>
      <BorderedButton label={t`Choose them myself`} onPress={chooseManually} />
    </Page>
  )
}
