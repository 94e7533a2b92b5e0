import { plural, t } from '@lingui/core/macro'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { RepairCounts } from '@/mobile/api/use-cases/load-backup'
import { formatDate } from '@/mobile/text/locale-format'
import { useApi } from '@/mobile/ui/data/api-context'
import { DEVICE_QUERY } from '@/mobile/ui/data/query-client'
import { useRestoreFlow } from '@/mobile/ui/data/use-restore-flow'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { ErrorBanner, InfoBanner, showErrorToast } from '@/mobile/ui/ds/surfaces'

type ExportRowProps = { label: string; description: string; exportFile: () => Promise<RepairCounts> }

const describeOmission = (omittedCount: number): string =>
  plural(omittedCount, {
    one: 'The file leaves out # damaged item. Everything else is in it.',
    other: 'The file leaves out # damaged items. Everything else is in it.',
  })

/** Says afterwards whether the file lacks anything, or holds anything that had to be rebuilt. */
export const ExportRow = ({ exportFile, ...text }: ExportRowProps): ReactElement => {
  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: () => exportFile(),
    // The banner can be scrolled out of view.
    onSuccess: ({ omittedCount }) => omittedCount > 0 && showErrorToast(describeOmission(omittedCount)),
  })
  return (
    <>
      <ActionRow {...text} isBusy={isPending} onPress={mutate} />
      {data && data.omittedCount > 0 && <ErrorBanner message={describeOmission(data.omittedCount)} onDismiss={reset} />}
      {data && data.repairedCount > 0 && (
        <InfoBanner
          message={plural(
            { sessionCount: data.repairedCount },
            {
              one: 'Upfold rebuilt # damaged session for this file. Targets and rest times there may differ.',
              other: 'Upfold rebuilt # damaged sessions for this file. Targets and rest times there may differ.',
            }
          )}
          onDismiss={reset}
        />
      )}
    </>
  )
}

export const RestoreRows = (): ReactElement => {
  const { previewSource, pickBackup, isPicking } = useRestoreFlow()
  const { data: copyTime } = useQuery(useApi().backup.getEarlierCopyTime.queryOptions(undefined, DEVICE_QUERY))
  return (
    <>
      <ActionRow label={t`Restore a backup`} isBusy={isPicking} onPress={pickBackup} />
      {typeof copyTime === 'number' && (
        <ActionRow
          label={t`Restore the earlier copy`}
          description={t`Your data as it was on ${{ date: formatDate(copyTime) }}, before you last restored, updated or started again`}
          onPress={() => previewSource({ databaseName: 'earlierCopy' })}
        />
      )}
    </>
  )
}
