import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { MutationDialog } from '@/mobile/ui/components/mutation-dialog'
import { useApi } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useEntitlementRefresh } from '@/mobile/ui/data/use-billing'
import { Paragraph } from '@/mobile/ui/ds/typography'

export const DeleteAllDialog = (callbacks: { onClose: () => void; onDone?: () => void }): ReactElement => {
  const api = useApi()
  const { displayName } = useServices().healthStore
  const entitlement = useEntitlementRefresh()
  return (
    <MutationDialog
      title={t`Delete all data?`}
      confirmLabel={t`Delete all data`}
      mutationOptions={api.lifecycle.deleteAllData.mutationOptions({ onSuccess: () => entitlement.mutate() })}
      variables={undefined}
      {...callbacks}
    >
      <Paragraph>{t`Every session, badge and setting is erased from this phone, along with the copies that Upfold keeps. This can’t be undone without a backup file.`}</Paragraph>
      <Paragraph>{t`A subscription is not cancelled, and workouts already in ${displayName} stay there.`}</Paragraph>
    </MutationDialog>
  )
}
