import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { useServices } from '@/mobile/ui/data/services-context'
import { DestructiveDialog } from '@/mobile/ui/ds/modals'
import { Paragraph } from '@/mobile/ui/ds/typography'

export const DeleteAllDialog = ({ onClose }: { onClose: () => void }): ReactElement => {
  const api = useApi()
  const { displayName } = useServices().healthStore
  const entitlement = useMutation(api.billing.refreshEntitlement.mutationOptions(NO_ERROR_TOAST))
  const deletion = useMutation(
    api.lifecycle.deleteAllData.mutationOptions({ ...NO_ERROR_TOAST, onSuccess: () => entitlement.mutate() })
  )
  return (
    <DestructiveDialog
      title="Delete all data?"
      confirmLabel="Delete all data"
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    >
      <Paragraph>
        Every session, badge and setting is erased from this phone. This can’t be undone without a backup.
      </Paragraph>
      <Paragraph>A subscription is not cancelled, and workouts already in {displayName} stay there.</Paragraph>
      <MutationError error={deletion.error} />
    </DestructiveDialog>
  )
}
