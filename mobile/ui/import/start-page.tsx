import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MAX_IMPORT_MEGABYTES } from '@/mobile/domain/import/import-error'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { EarlierImports } from './earlier-imports'
import { describeImportError } from './import-text'
import type { ImportFlow } from './use-import-flow'

const getSources = (): { name: string; instructions: string }[] => [
  { name: t`Strong, Hevy or FitNotes`, instructions: t`Export your workouts as CSV in that app’s settings.` },
  { name: 'Loop Habit Tracker', instructions: t`Export as CSV, unzip the file and choose Checkmarks.csv.` },
  { name: t`Your own spreadsheet`, instructions: t`Save it as CSV. It needs dates and numbers of sit-ups.` },
  {
    name: t`Upfold’s own CSV export`,
    instructions: t`It brings only the reps. To move to a new phone, restore a backup.`,
  },
]

export const StartPage = ({ flow }: { flow: ImportFlow }): ReactElement => (
  <Page footer={<FilledButton label={t`Choose a file`} isBusy={flow.isBusy} onPress={flow.pickFile} />}>
    <PageHeader title={t`Import history`} subtitle={t`Every sit-up counts`} onBack={useRootNavigation().goBack} />
    {flow.error ? (
      <ErrorBanner
        title={t`Can’t import this file`}
        message={`${describeImportError(flow.error)} ${t`Nothing was changed.`}`}
      />
    ) : (
      <Paragraph>{t`Bring in the sit-ups and crunches you’ve already done. An import only adds to your history, and you can undo it.`}</Paragraph>
    )}
    <EarlierImports />
    <Card>
      <Overline color="accentText">{t`Where from`}</Overline>
      {getSources().map(({ name, instructions }) => (
        <View key={name}>
          <Emphasis>{name}</Emphasis>
          <Footnote>{instructions}</Footnote>
        </View>
      ))}
    </Card>
    <Footnote>{t`A file can be up to ${MAX_IMPORT_MEGABYTES} MB. It’s read on this phone and sent nowhere.`}</Footnote>
  </Page>
)
