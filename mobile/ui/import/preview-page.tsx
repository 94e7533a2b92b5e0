import { plural, t } from '@lingui/core/macro'
import { useMemo, useState, type ReactElement } from 'react'

import { isFaultReason } from '@/mobile/domain/import/extract-workouts'
import { summarizeWorkouts } from '@/mobile/domain/import/file-workout'
import { OVERLAP_CHOICES, type OverlapChoice } from '@/mobile/domain/import/match-workouts'
import { MutationError } from '@/mobile/ui/components/mutation-error'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader, Stack } from '@/mobile/ui/ds/layout'
import { ErrorBanner, InfoBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'

import { ChoiceList } from './choice-list'
import { getFormatName } from './import-text'
import { AnswersCard, SkippedRowsCard, type PreviewProps } from './preview-details'
import { SummaryCard } from './summary-card'

const getOverlapTexts = (): Record<OverlapChoice, { label: string; describeReps: (reps: number) => string }> => ({
  same: {
    label: t`The same workouts`,
    describeReps: reps =>
      plural(reps, { one: 'Add only what’s missing: # rep', other: 'Add only what’s missing: # reps' }),
  },
  separate: {
    label: t`Separate workouts`,
    describeReps: reps => plural(reps, { one: 'Add them in full: # rep', other: 'Add them in full: # reps' }),
  },
})

export const PreviewPage = ({ flow, step }: PreviewProps): ReactElement => {
  const { duplicateCount, overlapCount, additions } = step.comparison
  const [overlapChoice, setOverlapChoice] = useState<OverlapChoice | null>(overlapCount > 0 ? null : 'same')
  const fileSummary = useMemo(() => summarizeWorkouts(step.workouts), [step.workouts])
  const faultCount = useMemo(() => step.skippedRows.filter(({ reason }) => isFaultReason(reason)).length, [step])

  const renderFooter = (): ReactElement => {
    if (overlapChoice === null) return <FilledButton label={t`Choose same or separate`} isDisabled onPress={() => {}} />
    const { sessionCount } = additions[overlapChoice]
    return sessionCount === 0 ? (
      <FilledButton label={t`Choose another file`} isBusy={flow.isBusy} onPress={flow.pickFile} />
    ) : (
      <FilledButton
        label={plural(sessionCount, { one: 'Import # workout', other: 'Import # workouts' })}
        onPress={() => flow.saveWorkouts(step, overlapChoice)}
      />
    )
  }

  return (
    <Page footer={renderFooter()}>
      <PageHeader title={t`Preview`} subtitle={getFormatName(step.source)} onBack={flow.closeStep} />
      <MutationError error={flow.error} />
      {fileSummary.sessionCount === 0 ? (
        <ErrorBanner
          title={t`No workouts found`}
          message={t`No row has both a date and reps. The reasons are below.`}
        />
      ) : (
        <SummaryCard label={t`Reps found`} summary={fileSummary} />
      )}
      {faultCount > 0 && fileSummary.sessionCount > 0 && (
        <ErrorBanner
          message={plural(faultCount, {
            one: 'Upfold couldn’t use # value. Check “Left out” below.',
            other: 'Upfold couldn’t use # values. Check “Left out” below.',
          })}
        />
      )}
      {duplicateCount > 0 && (
        <InfoBanner
          title={duplicateCount === fileSummary.sessionCount ? t`Nothing new to import` : undefined}
          message={plural(duplicateCount, {
            one: 'Already in your history: # workout. Nothing is added twice.',
            other: 'Already in your history: # workouts. Nothing is added twice.',
          })}
        />
      )}
      {overlapCount > 0 && (
        <Stack gap="sm">
          <Heading>{t`Same or separate?`}</Heading>
          <Paragraph>
            {plural(overlapCount, {
              one: 'For # workout in this file, your history has a different number of reps on the same day.',
              other: 'For # workouts in this file, your history has a different number of reps on the same day.',
            })}
          </Paragraph>
          <ChoiceList
            label={t`Same or separate?`}
            role="radio"
            choices={OVERLAP_CHOICES.map(choice => ({
              label: getOverlapTexts()[choice].label,
              description: getOverlapTexts()[choice].describeReps(additions[choice].totalReps),
              isChecked: choice === overlapChoice,
              onPress: () => setOverlapChoice(choice),
            }))}
          />
        </Stack>
      )}
      <AnswersCard flow={flow} step={step} />
      <SkippedRowsCard flow={flow} step={step} />
      <Footnote>{t`Imported workouts count for your totals, charts and level. Your plan, streak and best set stay as they are.`}</Footnote>
    </Page>
  )
}
