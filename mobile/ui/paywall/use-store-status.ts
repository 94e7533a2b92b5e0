import { useQuery } from '@tanstack/react-query'

import { EMPTY_STORE_STATUS, type StoreStatus } from '@/mobile/services/billing/billing'
import { DEVICE_QUERY } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'

export const useStoreStatus = (): StoreStatus => {
  const { billing } = useServices()
  const { data } = useQuery({ queryKey: ['storeStatus'], queryFn: billing.getStatus, gcTime: 0, ...DEVICE_QUERY })
  return data ?? EMPTY_STORE_STATUS
}
