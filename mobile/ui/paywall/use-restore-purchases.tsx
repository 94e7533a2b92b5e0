import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'

import { useApi } from '@/mobile/ui/data/api-context'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { useInlineMutation } from '@/mobile/ui/data/use-inline-mutation'
import { useToday } from '@/mobile/ui/data/use-today'
import { InfoBanner, showSuccessToast } from '@/mobile/ui/ds/surfaces'

type PurchaseRestore = { restorePurchases: () => void; isRestoring: boolean; restoreBanner: ReactNode }

export const useRestorePurchases = (): PurchaseRestore => {
  const { proStatus } = useToday().access
  const { mutate, isPending, data, error } = useInlineMutation(
    useApi().billing.restorePurchases.mutationOptions({
      onSuccess: ({ isRestored }) => {
        if (isRestored) showSuccessToast(t`Your purchase is restored. Pro is active.`)
      },
    }),
    proStatus
  )
  return {
    restorePurchases: () => mutate(),
    isRestoring: isPending,
    restoreBanner:
      data?.isRestored === false ? (
        <InfoBanner message={t`No active purchase was found for this store account.`} />
      ) : (
        <MutationError error={error} />
      ),
  }
}
