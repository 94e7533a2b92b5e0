import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { InfoBanner, showSuccessToast } from '@/mobile/ui/ds/surfaces'

type PurchaseRestore = { restorePurchases: () => void; isRestoring: boolean; restoreBanner: ReactNode }

export const useRestorePurchases = (): PurchaseRestore => {
  const { mutate, isPending, data, error } = useMutation(
    useApi().billing.restorePurchases.mutationOptions({
      ...NO_ERROR_TOAST,
      onSuccess: ({ isRestored }) => {
        if (isRestored) showSuccessToast('Your purchase is restored. Pro is active.')
      },
    })
  )
  return {
    restorePurchases: () => mutate(),
    isRestoring: isPending,
    restoreBanner:
      data?.isRestored === false ? (
        <InfoBanner message="No active purchase was found for this store account." />
      ) : (
        <MutationError error={error} />
      ),
  }
}
