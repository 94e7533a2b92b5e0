import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { runBestEffort } from '@/mobile/services/best-effort'
import { useApi } from '@/mobile/ui/data/api-context'
import { describeError } from '@/mobile/ui/data/error-text'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'

type HealthOptIn = { enableSync: (sessionId?: string) => void; isPending: boolean; refusalBanner: ReactNode }

export const HealthAccessError = ({ error }: { error: unknown }): ReactNode => {
  const { healthStore } = useServices()
  const settingsAction = { label: 'Open settings', onPress: () => runBestEffort(healthStore.openSettings) }
  return Boolean(error) && <ErrorBanner message={describeError(error)} action={settingsAction} />
}

export const useHealthOptIn = (): HealthOptIn => {
  const { mutate, isPending, error } = useMutation(useApi().health.enableSync.mutationOptions(NO_ERROR_TOAST))
  return {
    enableSync: sessionId => mutate({ sessionId }),
    isPending,
    refusalBanner: <HealthAccessError error={error} />,
  }
}
