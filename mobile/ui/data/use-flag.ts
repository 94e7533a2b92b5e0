import { useQuery, useQueryClient } from '@tanstack/react-query'

import { runBestEffort } from '@/mobile/services/best-effort'
import type { FlagName } from '@/mobile/services/flag-storage/flag-storage'

import { DEVICE_QUERY } from './query-client'
import { useServices } from './services-context'

/** `isSet` is undefined until the flag has loaded. A flag that fails to be stored only shows its prompt again. */
export const useFlag = (name: FlagName): { isSet: boolean | undefined; setFlag: () => void } => {
  const { flagStorage } = useServices()
  const queryClient = useQueryClient()
  const queryKey = ['flag', name]
  const { data } = useQuery({ queryKey, queryFn: () => flagStorage.getFlag(name), gcTime: 0, ...DEVICE_QUERY })
  return {
    isSet: data,
    setFlag: () => {
      queryClient.setQueryData(queryKey, true)
      runBestEffort(() => flagStorage.setFlag(name))
    },
  }
}
