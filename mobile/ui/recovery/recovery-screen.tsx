import { t } from '@lingui/core/macro'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement, type ReactNode } from 'react'

import { getErrorCode } from '@/mobile/domain/app-error'
import type { DatabaseName } from '@/mobile/services/sql-driver/sql-driver'
import { describeError } from '@/mobile/text/error-text'
import { BackupCard } from '@/mobile/ui/components/backup/backup-card'
import { DeleteAllDialog } from '@/mobile/ui/components/backup/delete-all-dialog'
import { MutationDialog } from '@/mobile/ui/components/mutation-dialog'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useApi } from '@/mobile/ui/data/api-context'
import { MANUAL_QUERY } from '@/mobile/ui/data/query-client'
import { useRestoreFlow } from '@/mobile/ui/data/use-restore-flow'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { ErrorBanner, showErrorToast } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'

export type RecoveryProps = {
  error: unknown
  /** Reads the data again, and shows the app if that succeeds. Resolves to whether it did. */
  reopenData: () => Promise<boolean>
}

const getRestoreLabels = (): Record<DatabaseName, string> => ({
  live: t`Keep this data`,
  latestCopy: t`Use this copy`,
  earlierCopy: t`Use the earlier copy`,
})

const SourceList = ({ isDamaged }: { isDamaged: boolean }): ReactNode => {
  const { previewSource } = useRestoreFlow()
  const query = useQuery(useApi().recovery.listSources.queryOptions(undefined, { ...MANUAL_QUERY, gcTime: 0 }))
  return (
    <QueryGate query={query}>
      {sources => {
        if (sources.length === 0) {
          return (
            <Paragraph>{t`This phone holds no copy to go back to. You can restore a backup or start again.`}</Paragraph>
          )
        }
        return sources.map(({ databaseName, ...summary }, index) => {
          const isRecommended = isDamaged && index === 0
          const Button = isRecommended ? FilledButton : BorderedButton
          return (
            <BackupCard key={databaseName} origin={databaseName} summary={summary} isHighlighted={isRecommended}>
              <Button label={getRestoreLabels()[databaseName]} onPress={() => previewSource({ databaseName })} />
            </BackupCard>
          )
        })
      }}
    </QueryGate>
  )
}

/** With a damaged file the main action is to restore. After any other failure it is Retry, which may be enough. */
export const RecoveryScreen = ({ error, reopenData }: RecoveryProps): ReactElement => {
  const api = useApi()
  const { pickBackup, isPicking } = useRestoreFlow()
  const [openDialog, setOpenDialog] = useState<'startOver' | 'deleteAll' | null>(null)
  const isDamaged = getErrorCode(error) === 'databaseCorrupt'
  const closeDialog = (): void => setOpenDialog(null)
  const retryOpening = async (): Promise<void> => {
    if (!(await reopenData())) showErrorToast(t`Your data still can’t be opened.`)
  }
  return (
    <Page footer={!isDamaged && <FilledButton label={t`Retry`} onPress={retryOpening} />}>
      <PageHeader title={isDamaged ? t`Get your data back` : t`Your data can’t be opened`} subtitle="Upfold" />
      <ErrorBanner title={describeError(error)} message={t`Upfold hasn’t deleted anything.`} />
      <SourceList isDamaged={isDamaged} />
      <SettingsSection title={t`Other options`}>
        <ActionRow
          label={t`Restore a backup`}
          description={t`From a file that you exported`}
          isBusy={isPicking}
          onPress={pickBackup}
        />
        <ActionRow label={t`Start again`} description={t`With no history`} onPress={() => setOpenDialog('startOver')} />
        {isDamaged && (
          <ActionRow label={t`Retry`} description={t`Try to open your data again`} onPress={retryOpening} />
        )}
        <ActionRow label={t`Delete all data`} color="danger" onPress={() => setOpenDialog('deleteAll')} />
      </SettingsSection>
      {openDialog === 'startOver' && (
        <MutationDialog
          title={t`Start again?`}
          confirmLabel={t`Start again`}
          mutationOptions={api.recovery.startOver.mutationOptions()}
          variables={undefined}
          onClose={closeDialog}
          onDone={reopenData}
        >
          <Paragraph>
            {t`You begin with the first test and no history. Pro and your free workouts stay as they are.`}
          </Paragraph>
          <Paragraph>
            {t`Your old data is set aside on this phone. If it has a readable copy, you can still restore that in Settings.`}
          </Paragraph>
        </MutationDialog>
      )}
      {openDialog === 'deleteAll' && <DeleteAllDialog onClose={closeDialog} onDone={reopenData} />}
    </Page>
  )
}
