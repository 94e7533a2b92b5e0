import { t } from '@lingui/core/macro'
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query'

import { rethrowAs } from '@/mobile/domain/app-error'
import { EMPTY_BILLING_STATUS, type BillingStatus } from '@/mobile/services/billing/billing'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'

import { useApi } from './api-context'
import { DEVICE_QUERY, NO_ERROR_TOAST } from './query-client'
import { useServices } from './services-context'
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

export const useBillingStatus = (): BillingStatus => {
  const { billing } = useServices()
  const { data } = useQuery({ queryKey: ['billingStatus'], queryFn: billing.getStatus, gcTime: 0, ...DEVICE_QUERY })
  return data ?? EMPTY_BILLING_STATUS
}

/** The props of a button or row that opens the billing service's subscription settings. */
export const useManageSubscription = (): { label: string; isBusy: boolean; onPress: () => void } => {
  const { billing } = useServices()
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.openSubscriptionSettings().catch(rethrowAs('billingUnreachable')),
  })
  return { label: t`Manage subscription`, isBusy: isPending, onPress: () => mutate() }
}

/** Checks the entitlement with the billing service. A failure shows no toast. */
export const useEntitlementRefresh = (): UseMutationResult<unknown, unknown, void> =>
  useMutation(useApi().billing.refreshEntitlement.mutationOptions(NO_ERROR_TOAST))
