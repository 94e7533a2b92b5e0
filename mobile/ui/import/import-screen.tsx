import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { match } from 'ts-pattern'

import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { DonePage } from './done-page'
import { NoSitUpsPage } from './no-sit-ups-page'
import { PreviewPage } from './preview-page'
import { ProgressPage } from './progress-page'
import { QuestionPage } from './question-page'
import { SkippedRowsPage } from './skipped-rows-page'
import { StartPage } from './start-page'
import { useImportFlow } from './use-import-flow'

export const ImportScreen = ({ navigation }: RootScreenProps<'Import'>): ReactElement => {
  const flow = useImportFlow()
  const { step, progress } = flow
  const hasEarlierStep = step !== undefined && step.name !== 'done'
  usePreventRemove(hasEarlierStep, () => {
    if (!flow.isBusy) flow.closeStep()
  })

  // Reading a file can stall, as on a cloud drive. Before the first step, leaving loses nothing.
  if (progress) return <ProgressPage {...progress} onBack={step ? undefined : navigation.goBack} />
  if (!step) return <StartPage flow={flow} />
  return match(step)
    .with({ name: 'noSitUps' }, ({ source }) => <NoSitUpsPage flow={flow} source={source} />)
    .with({ name: 'question' }, question => <QuestionPage key={question.question} flow={flow} step={question} />)
    .with({ name: 'preview' }, preview => <PreviewPage flow={flow} step={preview} />)
    .with({ name: 'skippedRows' }, skipped => <SkippedRowsPage {...skipped} onBack={flow.closeStep} />)
    .with({ name: 'done' }, ({ storedImport }) => <DonePage storedImport={storedImport} onUndone={flow.closeStep} />)
    .exhaustive()
}
