import { t } from '@lingui/core/macro'

import { showSuccessToast } from '@/mobile/ui/ds/surfaces'

import { useApi } from './api-context'
import { useInlineMutation } from './use-inline-mutation'
import { useToday } from './use-today'

export type RestoreResult = { isPurchaseMissing: boolean; error: unknown }

type PurchaseRestore = { restorePurchases: () => void; isRestoring: boolean; restoreResult: RestoreResult }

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
    restoreResult: { isPurchaseMissing: data?.isRestored === false, error },
  }
}
