import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'

import type { ImportAnswers } from '@/mobile/domain/import/import-source'
import { MutationError } from '@/mobile/ui/components/mutation-error'
import { useToday } from '@/mobile/ui/data/use-today'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Paragraph } from '@/mobile/ui/ds/typography'

import { ChoiceList } from './choice-list'
import { getQuestionContent } from './question-content'
import type { ImportFlow, QuestionStep } from './use-import-flow'

export const QuestionPage = ({ flow, step }: { flow: ImportFlow; step: QuestionStep }): ReactElement => {
  const { title, prompt, role, listOptions } = getQuestionContent()[step.question]
  const [changes, setChanges] = useState<Partial<ImportAnswers> | null>(null)
  const answers = { ...step.answers, ...changes }
  const choices = listOptions(step.source, answers, useToday().computedAt).map(option => ({
    ...option,
    // No radio option is preselected: the default answer is a guess, which one press would confirm.
    isChecked: option.isChecked && (role === 'checkbox' || changes !== null),
    onPress: () => setChanges(option.changes),
  }))
  const isAnswered = choices.some(({ isChecked }) => isChecked)
  return (
    <Page
      footer={
        <FilledButton label={t`Continue`} isDisabled={!isAnswered} onPress={() => flow.submitAnswers(step, answers)} />
      }
    >
      <PageHeader title={title} subtitle={t`Import history`} onBack={flow.closeStep} />
      <MutationError error={flow.error} />
      <Paragraph>{prompt}</Paragraph>
      <ChoiceList label={title} role={role} choices={choices} />
    </Page>
  )
}
