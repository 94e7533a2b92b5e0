import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ApiOutputs } from '@/mobile/api/app-router'

import { useApi } from './api-context'

export type SessionReport = ApiOutputs['history']['getReport']

const HEALTH_POLL_INTERVAL_MS = 400

/** The health write finishes in the background, so the report is polled while it is pending. */
export const useSessionReport = (sessionId: string): UseQueryResult<SessionReport, unknown> =>
  useQuery(
    useApi().history.getReport.queryOptions(
      { sessionId },
      {
        gcTime: 0,
        refetchInterval: ({ state }) => state.data?.session.health.state === 'pending' && HEALTH_POLL_INTERVAL_MS,
      }
    )
  )
