import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { Product } from '@/mobile/services/billing/billing'
import { useApi, useApiClient } from '@/mobile/ui/data/api-context'
import { MANUAL_QUERY, NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'

/** Prices come only with a fresh entitlement, so that nobody is offered what they already own. */
export const useProducts = (productIds: readonly ProductId[]): UseQueryResult<Product[]> => {
  const client = useApiClient()
  const refresh = useMutation(useApi().billing.refreshEntitlement.mutationOptions(NO_ERROR_TOAST))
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
