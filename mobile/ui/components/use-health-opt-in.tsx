import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'

import { runBestEffort } from '@/mobile/services/best-effort'
import { useApi } from '@/mobile/ui/data/api-context'
import { describeError } from '@/mobile/ui/data/error-text'
import { useServices } from '@/mobile/ui/data/services-context'
import { useInlineMutation } from '@/mobile/ui/data/use-inline-mutation'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'

type HealthOptIn = { enableSync: (sessionId?: string) => void; isPending: boolean; rejectionBanner: ReactNode }

export const HealthAccessError = ({ error }: { error: unknown }): ReactNode => {
  const { healthStore } = useServices()
  const settingsAction = { label: t`Open settings`, onPress: () => runBestEffort(healthStore.openSettings) }
  return Boolean(error) && <ErrorBanner message={describeError(error)} action={settingsAction} />
}

export const useHealthOptIn = (): HealthOptIn => {
  const { mutate, isPending, error } = useInlineMutation(useApi().health.enableSync.mutationOptions())
  return {
    enableSync: sessionId => mutate({ sessionId }),
    isPending,
    rejectionBanner: <HealthAccessError error={error} />,
  }
}
