import { plural, t } from '@lingui/core/macro'
import { useMemo, type ReactElement } from 'react'

import { groupItems } from '@/mobile/domain/import/collections'
import { isFaultReason, SKIP_REASONS } from '@/mobile/domain/import/extract-workouts'
import { listEditableQuestions } from '@/mobile/domain/import/import-source'
import { useToday } from '@/mobile/ui/data/use-today'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Footnote, Overline } from '@/mobile/ui/ds/typography'

import { getSkipReasonNames } from './import-text'
import { getQuestionContent } from './question-content'
import type { ImportFlow, PreviewStep } from './use-import-flow'

export type PreviewProps = { flow: ImportFlow; step: PreviewStep }

export const AnswersCard = ({ flow, step: { source, answers } }: PreviewProps): ReactElement => {
  const now = useToday().computedAt
  return (
    <Card>
      <Overline color="accentText">{t`How it was read`}</Overline>
      {listEditableQuestions(source, answers).map(question => {
        const { answerLabel, listOptions } = getQuestionContent()[question]
        const checkedOptions = listOptions(source, answers, now).filter(({ isChecked }) => isChecked)
        return (
          <ActionRow
            key={question}
            label={answerLabel}
            description={checkedOptions.map(({ label }) => label).join(' · ')}
            onPress={() => flow.openStep({ name: 'question', source, answers, question, laterQuestions: [] })}
          />
        )
      })}
    </Card>
  )
}

export const SkippedRowsCard = ({ flow, step }: PreviewProps): ReactElement => {
  const rowsByReason = useMemo(() => groupItems(step.skippedRows, ({ reason }) => reason), [step.skippedRows])
  const { isTransposed } = step.source.table
  return (
    <Card>
      <Overline color="accentText">{t`Left out`}</Overline>
      {rowsByReason.size === 0 && <Footnote>{t`Nothing was left out.`}</Footnote>}
      {SKIP_REASONS.map(reason => {
        const rows = rowsByReason.get(reason)
        return (
          rows && (
            <ActionRow
              key={reason}
              label={getSkipReasonNames()[reason]}
              description={
                isTransposed
                  ? plural({ columnCount: rows.length }, { one: '# column', other: '# columns' })
                  : plural({ rowCount: rows.length }, { one: '# row', other: '# rows' })
              }
              color={isFaultReason(reason) ? 'danger' : 'text'}
              onPress={() => flow.openStep({ name: 'skippedRows', preview: step, reason })}
            />
          )
        )
      })}
    </Card>
  )
}
