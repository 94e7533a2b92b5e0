import { useQuery } from '@tanstack/react-query'

import { EMPTY_BILLING_STATUS, type BillingStatus } from '@/mobile/services/billing/billing'

import { DEVICE_QUERY } from './query-client'
import { useServices } from './services-context'

export const useBillingStatus = (): BillingStatus => {
  const { billing } = useServices()
  const { data } = useQuery({ queryKey: ['storeStatus'], queryFn: billing.getStatus, gcTime: 0, ...DEVICE_QUERY })
  return data ?? EMPTY_BILLING_STATUS
}
