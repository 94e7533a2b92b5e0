import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useStore } from 'zustand'

import type { Api } from '@/mobile/api/open-api'
import type { Settings } from '@/mobile/domain/settings/settings'
import { useSettingsQuery } from '@/mobile/ui/data/use-settings'
import { useTodayQuery } from '@/mobile/ui/data/use-today'
import type { RecoveryProps } from '@/mobile/ui/recovery/recovery-screen'

type DataStatus = RecoveryProps & { isLoaded: boolean; theme: Settings['theme'] }

/** Loads what every screen needs. `error` is the failure of that load, or damage that was found at any later time. */
export const useDataStatus = (damageStore: Api['damageStore']): DataStatus => {
  const queryClient = useQueryClient()
  const settings = useSettingsQuery()
  const today = useTodayQuery()
  const damageError = useStore(damageStore).error
  const isLoaded = Boolean(settings.data && today.data)

  // A query without data drops its error during a refetch, which would unmount the recovery screens.
  const currentLoadError = settings.error ?? today.error
  const [lastLoadError, setLastLoadError] = useState(currentLoadError)
  if (currentLoadError && currentLoadError !== lastLoadError) setLastLoadError(currentLoadError)

  const reopenData = async (): Promise<boolean> => {
    const results = await Promise.all([settings.refetch(), today.refetch()])
    if (results.some(({ isError }) => isError)) return false
    queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 })
    damageStore.setState({ error: null })
    return true
  }

  return {
    isLoaded,
    theme: settings.data?.theme ?? 'system',
    error: damageError ?? (isLoaded ? null : lastLoadError),
    reopenData,
  }
}
