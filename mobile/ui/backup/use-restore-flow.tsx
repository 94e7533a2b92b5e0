import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { rethrowAs } from '@/mobile/domain/app-error'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { useServices } from '@/mobile/ui/data/services-context'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Dialog } from '@/mobile/ui/ds/modals'
import { Paragraph } from '@/mobile/ui/ds/typography'

import { RestoreDialog } from './restore-dialog'

type RestoreFlow = { pickBackup: () => void; isReading: boolean; restoreDialog: ReactNode }

/** Picks a file and checks it, then asks before restoring it or explains why it cannot be restored. */
export const useRestoreFlow = (): RestoreFlow => {
  const { fileExchange } = useServices()
  const client = useApiClient()
  const { mutate, reset, isPending, data, error } = useMutation({
    ...NO_ERROR_TOAST,
    mutationFn: async () => {
      const file = await fileExchange.pickFile().catch(rethrowAs('fileUnreadable'))
      return file && { file, preview: await client.backup.previewRestore.query(file) }
    },
  })
  return {
    pickBackup: () => mutate(),
    isReading: isPending,
    restoreDialog: error ? (
      <Dialog title="Can’t restore this file" onClose={reset}>
        <MutationError error={error} />
        <Paragraph>Nothing on this phone was changed.</Paragraph>
        <FilledButton label="Close" onPress={reset} />
      </Dialog>
    ) : (
      data && <RestoreDialog {...data} onClose={reset} />
    ),
  }
}
