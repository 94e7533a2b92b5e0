import { MutationCache, QueryClient } from '@tanstack/react-query'
import pLimit, { type LimitFunction } from 'p-limit'

import { describeError } from '@/mobile/text/error-text'
import { showErrorToast } from '@/mobile/ui/ds/surfaces'

/** For a mutation whose caller shows the error itself, or whose failure the trainee need not see. */
export const NO_ERROR_TOAST = { meta: { hasNoErrorToast: true } }

/** For a query that a device service answers. It can hang, so no mutation waits for it to be refetched. */
export const DEVICE_QUERY = { meta: { refreshMode: 'background' } }

/** For a query that no mutation affects. Only its `refetch` repeats it. */
export const MANUAL_QUERY = { meta: { refreshMode: 'manual' } }

const refetchQueries = (queryClient: QueryClient): Promise<void> => {
  // A fetch that began before the change would store its result as fresh, and so clear the invalidation.
  void queryClient.cancelQueries({ predicate: query => query.meta?.refreshMode !== 'manual' && !query.isStatic() })
  void queryClient.invalidateQueries({ predicate: query => query.meta?.refreshMode === 'background' })
  return queryClient.invalidateQueries({ predicate: query => query.meta?.refreshMode === undefined })
}

type RefreshQueue = { enqueueRefresh: LimitFunction; queuedRefresh: Promise<void> | null }

/** Each mount has its own client, whose refresh must not be merged with one that an earlier mount queued. */
const refreshQueues = new WeakMap<QueryClient, RefreshQueue>()

/**
 * Resolves once the visible screens hold the database's current state. Calls during a refresh share one further
 * refresh, so a burst of presses cannot fill the database's queue with reads.
 */
export const refreshQueries = (queryClient: QueryClient): Promise<void> => {
  const queue = refreshQueues.get(queryClient) ?? { enqueueRefresh: pLimit(1), queuedRefresh: null }
  refreshQueues.set(queryClient, queue)
  return (queue.queuedRefresh ??= queue.enqueueRefresh(() => {
    queue.queuedRefresh = null
    return refetchQueries(queryClient)
  }))
}

export const createQueryClient = (): QueryClient => {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The API is in-process: it needs no network, and its data changes only through a mutation.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.hasNoErrorToast) showErrorToast(describeError(error))
      },
      onSettled: () => refreshQueries(queryClient),
    }),
  })
  return queryClient
}
