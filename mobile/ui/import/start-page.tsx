import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MAX_IMPORT_MEGABYTES } from '@/mobile/domain/import/import-refusal'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { EarlierImports } from './earlier-imports'
import { describeImportError } from './import-text'
import type { ImportFlow } from './use-import-flow'

const SOURCES = [
  { name: 'Strong, Hevy or FitNotes', instructions: 'Export your workouts as CSV in that app’s settings.' },
  { name: 'Loop Habit Tracker', instructions: 'Export as CSV, unzip the file and choose Checkmarks.csv.' },
  { name: 'Your own spreadsheet', instructions: 'Save it as CSV. It needs dates and numbers of sit-ups.' },
  {
    name: 'Upfold’s own CSV export',
    instructions: 'It brings only the reps. To move to a new phone, restore a backup.',
  },
]

export const StartPage = ({ flow }: { flow: ImportFlow }): ReactElement => (
  <Page footer={<FilledButton label="Choose a file" isBusy={flow.isBusy} onPress={flow.pickFile} />}>
    <PageHeader title="Import history" subtitle="Every sit-up counts" onBack={useRootNavigation().goBack} />
    {flow.error ? (
      <ErrorBanner title="Can’t import this file" message={`${describeImportError(flow.error)} Nothing was changed.`} />
    ) : (
      <Paragraph>
        Bring in the sit-ups and crunches you’ve already done. An import only adds to your history, and you can undo it.
      </Paragraph>
    )}
    <EarlierImports />
    <Card>
      <Overline color="accentText">Where from</Overline>
      {SOURCES.map(({ name, instructions }) => (
        <View key={name}>
          <Emphasis>{name}</Emphasis>
          <Footnote>{instructions}</Footnote>
        </View>
      ))}
    </Card>
    <Footnote>A file can be up to {MAX_IMPORT_MEGABYTES} MB. It’s read on this phone and sent nowhere.</Footnote>
  </Page>
)
