import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { Product } from '@/mobile/services/billing/billing'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { MANUAL_QUERY } from '@/mobile/ui/data/query-client'
import { useEntitlementRefresh } from '@/mobile/ui/data/use-billing'

/** Prices come only with a fresh entitlement, so that nobody is offered what they already own. */
export const useProducts = (productIds: readonly ProductId[]): UseQueryResult<Product[]> => {
  const client = useApiClient()
  const refresh = useEntitlementRefresh()
  return useQuery({
    queryKey: ['products', productIds],
    queryFn: async () => {
      const [products] = await Promise.all([client.billing.listProducts.query(), refresh.mutateAsync()])
      return products.filter(({ id }) => productIds.includes(id))
    },
    gcTime: 0,
    ...MANUAL_QUERY,
  })
}
