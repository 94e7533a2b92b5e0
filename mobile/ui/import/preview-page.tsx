import { useMemo, useState, type ReactElement } from 'react'

import { isFaultReason } from '@/mobile/domain/import/extract-workouts'
import { summarizeWorkouts } from '@/mobile/domain/import/file-workout'
import { OVERLAP_CHOICES, type OverlapChoice } from '@/mobile/domain/import/match-workouts'
import { formatCount } from '@/mobile/text/locale-format'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader, Stack } from '@/mobile/ui/ds/layout'
import { ErrorBanner, InfoBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'

import { ChoiceList } from './choice-list'
import { FORMAT_NAMES } from './import-text'
import { LeftOutCard, TakenCard, type PreviewProps } from './preview-details'
import { SummaryCard } from './summary-card'

const OVERLAP_TITLE = 'Same or separate?'

const OVERLAP_TEXTS: Record<OverlapChoice, { label: string; describeReps: (repsText: string) => string }> = {
  same: { label: 'The same workouts', describeReps: repsText => `Add only what’s missing: ${repsText}` },
  separate: { label: 'Separate workouts', describeReps: repsText => `Add them in full: ${repsText}` },
}

export const PreviewPage = ({ flow, step }: PreviewProps): ReactElement => {
  const { duplicateCount, overlapCount, additions } = step.comparison
  const [overlapChoice, setOverlapChoice] = useState<OverlapChoice | null>(overlapCount > 0 ? null : 'same')
  const fileSummary = useMemo(() => summarizeWorkouts(step.workouts), [step.workouts])
  const faultCount = useMemo(() => step.skippedRows.filter(({ reason }) => isFaultReason(reason)).length, [step])

  const renderFooter = (): ReactElement => {
    if (overlapChoice === null) return <FilledButton label="Choose same or separate" isDisabled onPress={() => {}} />
    const { sessionCount } = additions[overlapChoice]
    return sessionCount === 0 ? (
      <FilledButton label="Choose another file" isBusy={flow.isBusy} onPress={flow.pickFile} />
    ) : (
      <FilledButton
        label={`Import ${formatCount(sessionCount, 'workout')}`}
        onPress={() => flow.storeWorkouts(step, overlapChoice)}
      />
    )
  }

  return (
    <Page footer={renderFooter()}>
      <PageHeader title="Preview" subtitle={FORMAT_NAMES[step.source.layout.format.name]} onBack={flow.closeStep} />
      <MutationError error={flow.error} />
      {fileSummary.sessionCount === 0 ? (
        <ErrorBanner title="No workouts found" message="No row has both a date and reps. The reasons are below." />
      ) : (
        <SummaryCard label="Reps found" summary={fileSummary} />
      )}
      {faultCount > 0 && fileSummary.sessionCount > 0 && (
        <ErrorBanner message={`Upfold couldn’t use ${formatCount(faultCount, 'value')}. Check “Left out” below.`} />
      )}
      {duplicateCount > 0 && (
        <InfoBanner
          title={duplicateCount === fileSummary.sessionCount ? 'Nothing new to import' : undefined}
          message={`Already in your history: ${formatCount(duplicateCount, 'workout')}. Nothing is added twice.`}
        />
      )}
      {overlapCount > 0 && (
        <Stack gap="sm">
          <Heading>{OVERLAP_TITLE}</Heading>
          <Paragraph>
            For {formatCount(overlapCount, 'workout')} in this file, your history has a different number of reps on the
            same day.
          </Paragraph>
          <ChoiceList
            label={OVERLAP_TITLE}
            role="radio"
            choices={OVERLAP_CHOICES.map(choice => ({
              label: OVERLAP_TEXTS[choice].label,
              description: OVERLAP_TEXTS[choice].describeReps(formatCount(additions[choice].totalReps, 'rep')),
              isChecked: choice === overlapChoice,
              onPress: () => setOverlapChoice(choice),
            }))}
          />
        </Stack>
      )}
      <TakenCard flow={flow} step={step} />
      <LeftOutCard flow={flow} step={step} />
      <Footnote>
        Imported workouts count for your totals, charts and level. Your plan, streak and best set stay as they are.
      </Footnote>
    </Page>
  )
}
