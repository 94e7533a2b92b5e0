import { plural, t } from '@lingui/core/macro'
import { skipToken, useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useStore } from 'zustand'

import type { ApiOutputs } from '@/mobile/api/app-router'
import type { RestoreSource } from '@/mobile/api/recovery/restore-source'
import { describeError } from '@/mobile/text/error-text'
import { BackupCard } from '@/mobile/ui/components/backup/backup-card'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { MANUAL_QUERY } from '@/mobile/ui/data/query-client'
import { restoreSelectionStore, useRestoreFlow } from '@/mobile/ui/data/use-restore-flow'
import { DangerButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { ErrorBanner, showSuccessToast, Spinner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { ReplacedDataCard } from './replaced-data-card'

export type RestoreRequest = { source: RestoreSource; preview: ApiOutputs['backup']['previewRestore'] }

type RestorePageProps = {
  /** Says what becomes of the data that is replaced. */
  safetyNote: string
  restoreSource: (source: RestoreSource) => Promise<void>
  /** Called once the screens hold the restored data. */
  onRestored?: (request: RestoreRequest) => void
}

/** Shows what the selected source holds and would replace, then restores it or explains why it cannot. */
export const RestorePage = ({ safetyNote, restoreSource, onRestored }: RestorePageProps): ReactElement => {
  const client = useApiClient()
  const navigation = useRootNavigation()
  const { pickBackup, isPicking } = useRestoreFlow()
  const { source, selectionNumber } = useStore(restoreSelectionStore)
  // Releases the parsed file.
  useEffect(() => () => restoreSelectionStore.setState({ source: null }), [])

  const { data: preview, error } = useQuery({
    queryKey: ['restorePreview', selectionNumber],
    queryFn: source ? () => client.backup.previewRestore.query(source) : skipToken,
    ...MANUAL_QUERY,
    gcTime: 0,
  })
  const restore = useMutation({
    gcTime: 0,
    mutationFn: (request: RestoreRequest) => restoreSource(request.source),
    onSuccess: (_, request) =>
      showSuccessToast(
        plural(
          { sessionCount: request.preview.sessionCount },
          { one: 'Backup restored: # session.', other: 'Backup restored: # sessions.' }
        )
      ),
  })

  const renderPage = (content: ReactNode, footer?: ReactNode): ReactElement => (
    <Page footer={footer}>
      <PageHeader title={t`Restore`} subtitle={t`Your data`} onBack={navigation.goBack} />
      {content}
    </Page>
  )

  if (!source) {
    return renderPage(
      <Paragraph>{t`Choose a backup that you exported. Its name starts with “upfold-backup”.`}</Paragraph>,
      <FilledButton label={t`Choose a file`} isBusy={isPicking} onPress={pickBackup} />
    )
  }
  if (error) {
    return renderPage(
      <>
        <ErrorBanner title={t`This can’t be restored`} message={describeError(error)} />
        <Paragraph>{t`Nothing on this phone was changed.`}</Paragraph>
      </>,
      <FilledButton label={t`Choose another file`} isBusy={isPicking} onPress={pickBackup} />
    )
  }
  if (!preview) return renderPage(<Spinner label={t`Reading the backup`} />)

  const request = { source, preview }
  const ConfirmButton = preview.changes?.lostSessionCount ? DangerButton : FilledButton
  return renderPage(
    <>
      <BackupCard origin={'databaseName' in source ? source.databaseName : 'file'} summary={preview} />
      <ReplacedDataCard changes={preview.changes} />
      {preview.changes?.localSessionCount !== 0 && <Footnote>{safetyNote}</Footnote>}
    </>,
    <ConfirmButton
      label={t`Restore`}
      isBusy={restore.isPending}
      onPress={() => restore.mutate(request, { onSuccess: () => onRestored?.(request) })}
    />
  )
}
