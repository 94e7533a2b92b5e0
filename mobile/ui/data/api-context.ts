import { createTRPCContext } from '@trpc/tanstack-react-query'

import type { AppRouter } from '@/mobile/api/app-router'

export const {
  TRPCProvider: ApiProvider,
  useTRPC: useApi,
  useTRPCClient: useApiClient,
} = createTRPCContext<AppRouter>()
