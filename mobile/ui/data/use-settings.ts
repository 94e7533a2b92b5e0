import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import type { ApiOutputs } from '@/mobile/api/app-router'
import type { Settings } from '@/mobile/domain/settings/settings'

import { useApi } from './api-context'

export type StoredSettings = ApiOutputs['settings']['getSettings']

export const useSettingsQuery = (): UseQueryResult<StoredSettings, unknown> =>
  useQuery(useApi().settings.getSettings.queryOptions())

/** The root renders no screen before the settings have loaded. */
export const useSettings = (): StoredSettings => {
  const { data } = useSettingsQuery()
  if (!data) throw new Error('useSettings was called before settings.getSettings resolved')
  return data
}

/** Shows the change at once, so that quick presses build on each other. A failed write is undone by the refetch. */
export const useUpdateSettings = (): ((changes: Partial<Settings>) => void) => {
  const api = useApi()
  const queryClient = useQueryClient()
  const { mutate } = useMutation(api.settings.updateSettings.mutationOptions())
  return changes => {
    const queryKey = api.settings.getSettings.queryKey()
    void queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(queryKey, settings => settings && { ...settings, ...changes })
    mutate(changes)
  }
}
