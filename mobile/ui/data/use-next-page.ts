import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

/**
 * Returns the function that asks `query` for one more page, or retries its failed fetch. A direct `fetchNextPage` would
 * mark invalidated pages as fresh, so the request waits until they have been refetched.
 */
export const useNextPage = (query: UseInfiniteQueryResult<InfiniteData<unknown>, unknown>): (() => void) => {
  const [requestedPageCount, setRequestedPageCount] = useState(0)
  const { data, hasNextPage, isError, isFetching, isStale, fetchNextPage, refetch } = query
  const pageCount = data?.pages.length ?? 0
  const isPageDue = pageCount < requestedPageCount && hasNextPage && !isStale && !isFetching && !isError
  useEffect(() => {
    if (isPageDue) void fetchNextPage({ cancelRefetch: false })
  }, [isPageDue, fetchNextPage])
  return () => {
    setRequestedPageCount(pageCount + 1)
    if (isError) void refetch()
  }
}
