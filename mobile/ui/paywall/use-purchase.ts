import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query'
import { useState } from 'react'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { PurchaseResult } from '@/mobile/services/billing/billing'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'

export type PurchaseAttempt = MutationState<PurchaseResult['status'], unknown, { productId: ProductId }>

type Purchase = {
  /** The purchase under way, even if an earlier screen began it, or the last one that ended while this was mounted. */
  attempt: PurchaseAttempt | undefined
  dismissAttempt: () => void
  buyProduct: (productId: ProductId) => void
}

export const usePurchase = (): Purchase => {
  const { purchaseProduct } = useApi().billing
  const { mutate } = useMutation(purchaseProduct.mutationOptions(NO_ERROR_TOAST))
  const latest = useMutationState<PurchaseAttempt>({ filters: { mutationKey: purchaseProduct.mutationKey() } }).at(-1)
  const [dismissedTime, setDismissedTime] = useState(latest?.status === 'pending' ? undefined : latest?.submittedAt)
  return {
    attempt: latest?.submittedAt === dismissedTime ? undefined : latest,
    dismissAttempt: () => setDismissedTime(latest?.submittedAt),
    buyProduct: productId => mutate({ productId }),
  }
}
