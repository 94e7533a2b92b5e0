import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ApiOutputs } from '@/mobile/api/app-router'

import { useApi } from './api-context'

export type TodayOverview = ApiOutputs['today']['getOverview']

export const useTodayQuery = (): UseQueryResult<TodayOverview, unknown> =>
  useQuery(useApi().today.getOverview.queryOptions())

/** The root renders no screen before the overview has loaded. */
export const useToday = (): TodayOverview => {
  const { data } = useTodayQuery()
  if (!data) throw new Error('useToday was called before today.getOverview resolved')
  return data
}
