import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'

import { rethrowAs } from '@/mobile/domain/app-error'

import { useServices } from './services-context'

/** The props of a button or row that opens the store's subscription settings. */
export const useManageSubscription = (): { label: string; isBusy: boolean; onPress: () => void } => {
  const { billing } = useServices()
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.openSubscriptionSettings().catch(rethrowAs('billingUnreachable')),
  })
  return { label: t`Manage subscription`, isBusy: isPending, onPress: () => mutate() }
}
